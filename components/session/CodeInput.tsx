import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { RADIUS, SPACE } from '@/constants/theme';
import { ONE_TIME_CODE_LENGTH } from '@/domain/limits';
import { useTextStyle } from '@/hooks/useTextStyle';
import { usePalette } from '@/hooks/useTheme';
import { DirectionView } from '../ui/DirectionView';

/** Long enough for a whole pasted message, from which the digits are taken. */
const MAX_PASTE_LENGTH = 200;

export function CodeInput({ onChange }: { onChange: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { card, outline, primary } = usePalette();
  const digitStyle = useTextStyle('title');
  const inputRef = useRef<OtpInputRef>(null);
  return (
    <DirectionView direction="ltr">
      <OtpInput
        ref={inputRef}
        numberOfDigits={ONE_TIME_CODE_LENGTH}
        onTextChange={onChange}
        focusColor={primary}
        hideStick
        textInputProps={{
          'aria-label': t('signIn.code'),
          maxLength: MAX_PASTE_LENGTH,
          onChangeText: (text) => inputRef.current?.setValue(text.replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: { gap: SPACE.sm },
          pinCodeContainerStyle: {
            flex: 1,
            height: 56,
            borderRadius: RADIUS.control,
            backgroundColor: card,
            borderColor: outline,
          },
          pinCodeTextStyle: digitStyle,
        }}
      />
    </DirectionView>
  );
}
