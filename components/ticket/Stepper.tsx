import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/money/decimal';
import { IconButton } from '../ui/Button';

interface StepperProps {
  fieldName: string;
  /** Null disables that direction. */
  previous: Decimal | null;
  next: Decimal | null;
  onStep: (value: Decimal) => void;
}

export function Stepper({ fieldName, previous, next, onStep }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="remove"
        tone="primary"
        label={t('ticket.decrease', { field: fieldName })}
        disabled={!previous}
        onPress={() => previous && onStep(previous)}
      />
      <IconButton
        icon="add"
        tone="primary"
        label={t('ticket.increase', { field: fieldName })}
        disabled={!next}
        onPress={() => next && onStep(next)}
      />
    </>
  );
}
