import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { listPriceWarnings, listRepeatWarnings } from '@/domain/orders/warnings';
import { useReviewStore } from '@/stores/drafts';
import { requestConfirmation } from '@/stores/overlays';
import { useRepeatableOrders } from './useOrders';
import { useOrderText } from './useOrderText';
import { useLastPrice } from './useQuotes';
import type { Ticket } from './useTicket';

/** Returns the Confirm handler: it asks about likely mistakes, then opens the summary. */
export function useTicketConfirmation({
  terms,
  instrument,
  original,
}: Ticket): () => Promise<void> {
  const { t } = useTranslation();
  const { listing } = instrument;
  const { describeWarning } = useOrderText(listing);
  const lastPrice = useLastPrice(listing.id);
  const repeatableOrders = useRepeatableOrders();

  return async () => {
    if (!terms || !lastPrice) return;
    Keyboard.dismiss();
    const warnings = [
      ...listPriceWarnings(terms, listing.type, lastPrice),
      ...listRepeatWarnings(terms, original ? [] : repeatableOrders, Date.now()),
    ];
    const isConfirmed =
      warnings.length === 0 ||
      (await requestConfirmation({
        tone: 'pending',
        title: t('orderWarning.title'),
        message: warnings.map(describeWarning).join('\n'),
        confirmLabel: t('orderWarning.proceed'),
        cancelLabel: t('orderWarning.edit'),
      }));
    if (!isConfirmed) return;
    useReviewStore.setState({ review: { terms, instrument, original } });
    router.navigate('/trade/summary');
  };
}
