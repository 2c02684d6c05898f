import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NotFoundState />
    </Screen>
  );
}
