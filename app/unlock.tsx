import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Welcome } from '@/components/session/Welcome';
import { Footer, ScrollBody } from '@/components/ui/Body';
import { Button, TextButton } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Screen';
import { expireSession, unlockSession } from '@/stores/session';

export default function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const requestUnlock = useCallback(
    () => void unlockSession(t('unlock.prompt'), t('common.cancel')),
    [t],
  );
  useEffect(requestUnlock, [requestUnlock]);
  return (
    <Page>
      <ScrollBody>
        <View style={layout.nextSection}>
          <Welcome title={t('unlock.title')} message={t('unlock.message')} />
        </View>
      </ScrollBody>
      <Footer>
        <Button label={t('unlock.submit')} onPress={requestUnlock} />
        <TextButton label={t('unlock.usePassword')} onPress={expireSession} />
      </Footer>
    </Page>
  );
}
