import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { layout } from './layout';

/** Room under a focused field for its error message. */
const FIELD_CLEARANCE = 48;

export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[layout.content, layout.sections]}>
      {children}
    </ScrollView>
  );
}

export function Footer(props: ViewProps): ReactNode {
  const { page, border } = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  return (
    <View
      {...props}
      style={[styles.footer, { backgroundColor: page, borderTopColor: border, paddingBottom }]}
    />
  );
}

/** The footer moves up with the keyboard, and the focused field scrolls clear of both. */
export function FormBody({
  children,
  footer,
}: {
  children: ReactNode;
  footer: ReactNode;
}): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={[layout.content, layout.form]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    gap: SPACE.sm,
  },
});
