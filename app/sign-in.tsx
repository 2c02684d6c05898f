import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Welcome } from '@/components/session/Welcome';
import { FormBody } from '@/components/ui/Body';
import { Button, IconButton, TextButton } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Screen';
import { StatusBanners } from '@/components/ui/StatusBanners';
import { TextField } from '@/components/ui/TextField';
import { useSignInStep } from '@/hooks/useSignIn';
import { useLanguage } from '@/hooks/useTheme';
import { openAccountApp } from '@/services/account-app';
import { callOperation } from '@/services/callable';
import { changeLanguage } from '@/stores/preferences';
import { useAccessStore } from '@/stores/session';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherLanguage = language === 'he' ? 'en' : 'he';
  const hasExpired = useAccessStore(({ status }) => status === 'expired');
  const { runStep, isPending, errorMessage } = useSignInStep();
  const [loginId, setLoginId] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const passwordRef = useRef<TextInput>(null);
  const isComplete = loginId.trim() !== '' && password !== '';

  function submitCredentials(): void {
    if (isComplete && !isPending)
      runStep(() => callOperation('signIn', { loginId, password, language }));
  }

  const footer = (
    <>
      {errorMessage ? <Notice tone="loss" message={errorMessage} /> : null}
      <Button
        label={t('signIn.submit')}
        disabled={!isComplete}
        isBusy={isPending}
        onPress={submitCredentials}
      />
    </>
  );
  return (
    <Page>
      <View style={[layout.gutter, layout.trailing]}>
        <TextButton
          icon="globe-outline"
          label={t(`settings.languages.${otherLanguage}`)}
          onPress={() => void changeLanguage(otherLanguage)}
        />
      </View>
      <StatusBanners showsPrices={false} />
      <FormBody footer={footer}>
        <Welcome title={t('signIn.title')} message={t('signIn.subtitle')} />
        {hasExpired && <Notice tone="pending" message={t('errors.sessionExpired')} />}
        <TextField
          label={t('signIn.loginId')}
          value={loginId}
          onChangeText={setLoginId}
          autoCapitalize="none"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <TextField
          ref={passwordRef}
          label={t('signIn.password')}
          value={password}
          onChangeText={setPassword}
          secureTextEntry={!isPasswordShown}
          autoCapitalize="none"
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={submitCredentials}
          trailing={
            <IconButton
              icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
              tone="muted"
              label={t(isPasswordShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
        <TextButton
          icon="open-outline"
          label={t('signIn.accountApp')}
          onPress={() => void openAccountApp()}
        />
      </FormBody>
    </Page>
  );
}
