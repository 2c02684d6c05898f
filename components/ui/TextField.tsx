import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useDirection, usePalette } from '@/hooks/useTheme';
import { recordActivity } from '@/stores/activity';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Replaces the visible label, which then serves as the placeholder. */
  icon?: IconName;
  error?: string | null;
  hint?: string | null;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  trailing,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const { color, fontFamily, fontSize, writingDirection } = useTextStyle('input');
  // Unlike Text, TextInput does not mirror its alignment in a right-to-left layout.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const outlineColor = isFocused ? palette.primary : palette.outline;
  useAnnouncement(error);

  function changeText(text: string): void {
    recordActivity();
    onChangeText(text);
  }

  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="chip" tone="muted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: isFocused ? palette.page : palette.card,
            borderColor: error ? palette.loss : outlineColor,
          },
        ]}
      >
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <TextInput
          aria-label={label}
          placeholder={icon && label}
          placeholderTextColor={palette.muted}
          autoCorrect={false}
          {...inputProps}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            icon && styles.besideIcon,
            { color, fontFamily, fontSize, textAlign },
            inputProps.value === '' && { writingDirection },
            inputProps.style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <Caption role="alert" tone="loss">
          {error}
        </Caption>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="decimal" autoComplete="off" style={styles.number} {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingStart: 14,
    paddingEnd: SPACE.xs,
  },
  input: { flex: 1, minWidth: 0, minHeight: 50, outlineWidth: 0, outlineStyle: 'solid' },
  // In a right-to-left paragraph, "12." would be drawn as ".12" while it is being typed.
  number: { writingDirection: 'ltr', ...(Platform.OS === 'android' && { direction: 'ltr' }) },
  besideIcon: { marginHorizontal: SPACE.sm },
});
