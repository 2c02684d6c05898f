import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { answerConfirmation, useOverlayStore } from '@/stores/overlays';
import { Button, ButtonRow } from './Button';
import { WindowRoot } from './DirectionView';
import { IconTile } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface DialogProps {
  title: string;
  icon?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, icon, onClose, children }: DialogProps): ReactNode {
  const { page, scrim } = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <WindowRoot style={[layout.fill, { backgroundColor: scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.centre, styles.scrollContent]}
          >
            <View style={[styles.dialog, { backgroundColor: page }]}>
              {icon && <View style={layout.centre}>{icon}</View>}
              <Text variant="section" align="center" role="heading">
                {title}
              </Text>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </WindowRoot>
    </Modal>
  );
}

export function ConfirmationHost(): ReactNode {
  const confirmation = useOverlayStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, tone, cancelLabel, confirmLabel } = confirmation;
  return (
    <Dialog
      title={title}
      icon={<IconTile name="alert-circle-outline" size={56} tone={tone} />}
      onClose={() => answerConfirmation(false)}
    >
      <Text tone="muted" align="center">
        {message}
      </Text>
      <ButtonRow>
        <Button
          isInRow
          variant="outlined"
          label={cancelLabel}
          onPress={() => answerConfirmation(false)}
        />
        <Button
          isInRow
          tone={tone === 'loss' ? 'loss' : 'primary'}
          label={confirmLabel}
          onPress={() => answerConfirmation(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, paddingVertical: SPACE.gutter, paddingHorizontal: SPACE.xs },
  dialog: {
    width: '100%',
    maxWidth: 330,
    borderRadius: RADIUS.dialog,
    padding: SPACE.gutter,
    gap: SPACE.lg,
  },
});
