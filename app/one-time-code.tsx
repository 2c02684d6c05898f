import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeInput } from '@/components/session/CodeInput';
import { FormBody } from '@/components/ui/Body';
import { Button, TextButton } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { CODE_RESEND_INTERVAL_MS, ONE_TIME_CODE_LENGTH, SECOND_MS } from '@/domain/limits';
import { useNow } from '@/hooks/useNow';
import { useSignInStep } from '@/hooks/useSignIn';
import { useLanguage } from '@/hooks/useTheme';
import { callOperation } from '@/services/callable';

export default function OneTimeCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  const { runStep, isPending, errorMessage } = useSignInStep();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const [code, setCode] = useState('');
  const seconds = Math.ceil((sentAt + CODE_RESEND_INTERVAL_MS - now) / SECOND_MS);

  function resendCode(): void {
    runStep(async () => {
      const reply = await callOperation('resendCode', { challengeId, language });
      setSentAt(Date.now());
      return reply;
    });
  }

  const footer = (
    <Button
      label={t('signIn.verify')}
      disabled={code.length < ONE_TIME_CODE_LENGTH}
      isBusy={isPending}
      onPress={() => runStep(() => callOperation('verifyCode', { challengeId, code }))}
    />
  );
  return (
    <Screen title={t('signIn.code')}>
      <FormBody footer={footer}>
        <MessageState
          icon="chatbubble-ellipses-outline"
          title={t('signIn.codeTitle')}
          message={t('signIn.codeMessage')}
        />
        <CodeInput onChange={setCode} />
        {errorMessage ? <Notice tone="loss" message={errorMessage} /> : null}
        <TextButton
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0 || isPending}
          onPress={resendCode}
        />
      </FormBody>
    </Screen>
  );
}
