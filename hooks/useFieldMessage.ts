import { useTranslation } from 'react-i18next';
import type { DraftField } from '@/domain/orders/draft';
import { useOrderText } from './useOrderText';
import type { Ticket } from './useTicket';

/** A field that is merely still empty gets a hint; anything else that is wrong gets an error. */
export function useFieldMessage(
  { inputErrors, issues, instrument }: Ticket,
  field: DraftField,
): { error?: string; hint?: string } {
  const { t } = useTranslation();
  const { describeIssue } = useOrderText(instrument.listing);
  const inputError = inputErrors[field];
  if (inputError) return { error: t(`numberInput.${inputError}`) };

  const issue = issues.find(
    (candidate) => candidate.field === (field === 'amount' ? 'quantity' : field),
  );
  if (!issue) return {};
  if (field === 'amount' && issue.code === 'notPositive')
    return { error: t('orderIssue.amountTooSmall') };
  return issue.code === 'required'
    ? { hint: describeIssue(issue) }
    : { error: describeIssue(issue) };
}
