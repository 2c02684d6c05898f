import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SecuritySearch } from '@/components/research/SecuritySearch';
import { openSecurity } from '@/components/security/SecurityRow';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

const ENTRY_POINTS = [
  { area: 'funds', icon: 'layers-outline' },
  { area: 'derivatives', icon: 'git-branch-outline' },
  { area: 'recommendations', icon: 'ribbon-outline' },
] as const;

export default function SearchTab(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab showsPrices title={t('tabs.search')}>
      <SecuritySearch onSelect={openSecurity}>
        <View style={layout.stack}>
          {ENTRY_POINTS.map(({ area, icon }) => (
            <Card key={area} holdsRows>
              <LinkRow
                icon={icon}
                title={t(`${area}.title`)}
                subtitle={t(`${area}.subtitle`)}
                onPress={() => router.navigate(`/${area}`)}
              />
            </Card>
          ))}
        </View>
      </SecuritySearch>
    </Screen>
  );
}
