import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useDirection } from '@/hooks/useTheme';
import { recordActivity } from '@/stores/activity';

/** Phones take the layout direction from a style; react-native-web takes it from a `dir` prop. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: 'ltr' | 'rtl' }): ReactNode {
  const directionProps =
    Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...props} {...directionProps} />;
}

function observeTouch(): boolean {
  recordActivity();
  return false;
}

/** The root of the app or of a modal: it sets the direction and counts touches as activity. */
export function WindowRoot(props: ViewProps): ReactNode {
  const direction = useDirection();
  return (
    <DirectionView
      {...props}
      direction={direction}
      onStartShouldSetResponderCapture={observeTouch}
    />
  );
}
