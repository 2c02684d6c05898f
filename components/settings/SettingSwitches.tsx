import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline } from '@/hooks/useConnection';
import { saveInboxSettings, useInboxSettings } from '@/hooks/useInbox';
import { useSession } from '@/hooks/useSession';
import { useLanguage } from '@/hooks/useTheme';
import { getServices } from '@/services/app-services';
import { useUserSettings } from '@/stores/user-settings';
import { SwitchRow } from '../ui/SwitchRow';

export function BiometricsSwitch(): ReactNode {
  const { t } = useTranslation();
  const { device } = getServices();
  const usesBiometrics = useUserSettings((state) => state.usesBiometrics);
  const { data: isAvailable = true } = useQuery({
    queryKey: ['biometrics'],
    queryFn: device.hasBiometrics,
    networkMode: 'always',
    staleTime: 0,
  });
  const change = useCommand(async (isOn: boolean) => {
    if (!isOn || (await device.authenticateUser(t('settings.biometrics'), t('common.cancel'))))
      useUserSettings.setState({ usesBiometrics: isOn });
  });
  return (
    <SwitchRow
      icon="finger-print"
      title={t('settings.biometrics')}
      subtitle={t(isAvailable ? 'settings.biometricsDetail' : 'settings.biometricsUnavailable')}
      isOn={usesBiometrics}
      disabled={!isAvailable && !usesBiometrics}
      onChange={change.mutate}
    />
  );
}

export function MessagesSwitch(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const settings = useInboxSettings().data;
  const change = useCommand((isOn: boolean) =>
    saveInboxSettings(userId, { messageLanguage: isOn ? language : null }),
  );
  return (
    <SwitchRow
      icon="chatbubble-outline"
      title={t('settings.messages')}
      subtitle={t('settings.messagesDetail')}
      isOn={Boolean(settings?.messageLanguage)}
      disabled={!isOnline || settings === undefined}
      onChange={change.mutate}
    />
  );
}
