import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderSummary } from '@/components/ticket/OrderSummary';
import { Screen } from '@/components/ui/Screen';
import { useReviewStore } from '@/stores/drafts';

export default function OrderSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const storedReview = useReviewStore((state) => state.review);
  // Sending clears the store; the screen keeps its copy while it animates out.
  const [review] = useState(storedReview);
  if (!review) return <Redirect href="/orders" />;
  return (
    <Screen showsPrices title={t('ticket.summary')}>
      <OrderSummary review={review} />
    </Screen>
  );
}
