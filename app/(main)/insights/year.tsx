import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { YearReport } from '@/components/insights/YearReport';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useYearSummary } from '@/hooks/usePortfolio';

export default function YearScreen(): ReactNode {
  const { t } = useTranslation();
  const summary = useYearSummary();
  return (
    <Screen title={t('year.title')}>
      <ResourceView resource={summary}>{(data) => <YearReport summary={data} />}</ResourceView>
    </Screen>
  );
}
