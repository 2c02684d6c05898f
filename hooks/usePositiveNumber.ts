import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/money/decimal';
import { parseNumberInput } from '@/domain/money/number-input';

/** Parses a field's text. Empty text gives neither a value nor an error. */
export function usePositiveNumber(text: string): { value?: Decimal; error?: string } {
  const { t } = useTranslation();
  const parsed = parseNumberInput(text);
  if (!parsed.ok)
    return parsed.reason === 'empty' ? {} : { error: t(`numberInput.${parsed.reason}`) };
  return parsed.value === '0' ? { error: t('orderIssue.notPositive') } : { value: parsed.value };
}
