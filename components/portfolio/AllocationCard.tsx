import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/domain/money/format';
import { computeAllocation, type AllocationDimension } from '@/domain/portfolio/allocation';
import type { Holding } from '@/domain/schemas/account';
import { DonutChart } from '../charts/DonutChart';
import { Card, Section } from '../ui/Card';

interface AllocationCardProps {
  holdings: readonly Holding[];
  dimension: AllocationDimension;
  action?: ReactNode;
}

export function AllocationCard({ holdings, dimension, action }: AllocationCardProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`allocation.${dimension}`);
  const slices = computeAllocation(holdings, dimension).map(({ group, value, percent }) => ({
    label: t(`groups.${group}`),
    value: Number(value),
    valueText: formatPercent(percent, { minDigits: 1 }),
  }));
  if (slices.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <Card>
        <DonutChart title={title} slices={slices} />
      </Card>
    </Section>
  );
}
