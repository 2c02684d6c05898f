import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ActionProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  tone?: Tone;
}

interface ButtonProps extends ActionProps {
  variant?: 'filled' | 'outlined';
  isBusy?: boolean;
  /** Shares a ButtonRow's width equally. */
  isInRow?: boolean;
}

export function Button({
  label,
  onPress,
  disabled,
  tone = 'primary',
  variant = 'filled',
  isBusy = false,
  isInRow = false,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const labelTone = variant === 'filled' ? 'onPrimary' : tone;
  const colors = {
    borderColor: palette[tone],
    backgroundColor: variant === 'filled' ? palette[tone] : undefined,
  };
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, isInRow && styles.inRow, colors]}
    >
      {isBusy && <ActivityIndicator color={palette[labelTone]} aria-hidden />}
      <Text variant="button" tone={labelTone} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function TextButton({
  label,
  onPress,
  disabled,
  tone = 'primary',
  icon,
}: ActionProps & { icon?: IconName }): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.textButton}>
      <Text variant="value" tone={tone} align="center" style={layout.shrink}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} tone={tone} />}
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  disabled,
  tone,
  icon,
}: ActionProps & { icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={layout.centre}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  inRow: { flexGrow: 1, flexBasis: '45%' },
  row: { flexDirection: 'row', gap: SPACE.md },
  textButton: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
