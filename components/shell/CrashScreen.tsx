import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/services/crash-reports';
import { queryClient } from '@/services/query-client';
import { clearQuotes } from '@/stores/quotes';
import { MessageState } from '../ui/MessageState';
import { Page } from '../ui/Screen';
import { AppProviders } from './AppProviders';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    reportError(error);
    void hideAsync();
  }, [error]);

  /** Cached data may be what failed to render, so it is dropped and fetched again. */
  function restartApp(): void {
    queryClient.clear();
    clearQuotes();
    void retry();
  }

  return (
    <AppProviders>
      <Page>
        <MessageState
          icon="construct-outline"
          tone="loss"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.restart'), onPress: restartApp }}
        />
      </Page>
    </AppProviders>
  );
}
