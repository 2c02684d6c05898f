import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';

export function AlertsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="alarm-outline"
      label={t('alerts.title')}
      onPress={() => router.navigate('/alerts')}
    />
  );
}
