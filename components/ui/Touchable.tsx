import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { recordActivity } from '@/stores/activity';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44-point target, and pressed and disabled feedback. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  // A screen reader's click bypasses the touch responder that records other activity.
  function handlePress(event: GestureResponderEvent): void {
    recordActivity();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
