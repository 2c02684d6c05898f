import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { orderChangesSchema } from '@/domain/schemas/order';
import { callOperation } from '@/services/callable';
import { discardDraft, getDraftKey, useReviewStore, type OrderReview } from '@/stores/drafts';
import { showToast } from '@/stores/overlays';
import { submitReviewedOrder } from '@/stores/submission';
import { useCommand } from './useCommand';
import { cacheOrder } from './useOrders';
import { useOrderText } from './useOrderText';
import { useSession } from './useSession';

/** Sends a reviewed order, or the reviewed changes to an existing one. */
export function useOrderSending({ terms, instrument, original }: OrderReview): {
  sendOrder: () => void;
  isSending: boolean;
} {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { describeIssue } = useOrderText(instrument.listing);

  const modification = useCommand(async (orderId: string) => {
    const result = await callOperation('modifyOrder', {
      orderId,
      changes: orderChangesSchema.parse(terms),
    });
    if (result.outcome === 'invalid')
      return showToast({ tone: 'loss', title: result.issues.map(describeIssue).join(' ') });
    if (result.outcome === 'refused')
      showToast({ tone: 'loss', title: t(`changeRefusal.${result.reason}`) });
    else discardDraft(getDraftKey(terms.securityId, original));
    useReviewStore.setState({ review: null });
    cacheOrder(result.order);
    router.dismissTo(`/order/${orderId}`);
  });

  function sendOrder(): void {
    if (original) return modification.mutate(original.id);
    if (!useReviewStore.getState().review) return;
    void submitReviewedOrder(userId);
    // Replacing the whole trade stack leaves no ticket or summary behind the result.
    // It is deferred so that the result screen renders while the request is already in flight.
    setTimeout(() => router.replace('/order-result'), 0);
  }
  return { sendOrder, isSending: modification.isPending };
}
