import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BiometricsSwitch, MessagesSwitch } from '@/components/settings/SettingSwitches';
import { ScrollBody } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Caption, Text } from '@/components/ui/Text';
import { languageSchema } from '@/domain/schemas/primitives';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { useLanguage } from '@/hooks/useTheme';
import { openAccountApp } from '@/services/account-app';
import { APPEARANCES, changeLanguage, usePreferences } from '@/stores/preferences';
import { signOut } from '@/stores/session';

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.stack}>
      <Text variant="chip" tone="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      <Card holdsRows>{children}</Card>
    </View>
  );
}

export default function AppSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const appearance = usePreferences((state) => state.appearance);
  const showOptions = useOptionSheet();
  const languageOptions = languageSchema.options.map((option) => ({
    label: t(`settings.languages.${option}`),
    onSelect: () => void changeLanguage(option),
  }));
  const appearanceOptions = APPEARANCES.map((option) => ({
    label: t(`settings.appearances.${option}`),
    onSelect: () => usePreferences.setState({ appearance: option }),
  }));
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SettingsGroup title={t('settings.display')}>
          <LinkRow
            icon="globe-outline"
            title={t('settings.language')}
            subtitle={t(`settings.languages.${language}`)}
            onPress={() => showOptions(t('settings.language'), languageOptions)}
          />
          <LinkRow
            icon="contrast-outline"
            title={t('settings.appearance')}
            subtitle={t(`settings.appearances.${appearance}`)}
            onPress={() => showOptions(t('settings.appearance'), appearanceOptions)}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.securityAndMessages')}>
          <BiometricsSwitch />
          <MessagesSwitch />
        </SettingsGroup>
        <SettingsGroup title={t('common.account')}>
          <LinkRow
            icon="open-outline"
            title={t('settings.accountApp')}
            subtitle={t('settings.accountAppDetail')}
            onPress={() => void openAccountApp()}
          />
        </SettingsGroup>
        <Button
          variant="outlined"
          tone="loss"
          label={t('settings.signOut')}
          onPress={() => void signOut()}
        />
        <Caption align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Caption>
      </ScrollBody>
    </Screen>
  );
}
