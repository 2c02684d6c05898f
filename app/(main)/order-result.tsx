import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmissionOutcome } from '@/components/ticket/SubmissionOutcome';
import { Footer, ScrollBody } from '@/components/ui/Body';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { getCachedOrder } from '@/hooks/useOrders';
import { goBack } from '@/services/navigation';
import { useSubmissionStore } from '@/stores/submission';

export default function OrderResultScreen(): ReactNode {
  const { t } = useTranslation();
  const submission = useSubmissionStore((state) => state.submission);
  if (!submission) return <Redirect href="/orders" />;
  const { result } = submission;

  /** Opens the filter that holds the order now, since it may have filled already. */
  function openOrders(): void {
    const order =
      result?.outcome === 'placed' ? (getCachedOrder(result.order.id) ?? result.order) : undefined;
    router.dismissTo({ pathname: '/orders', params: { filter: order?.filters[0] ?? 'open' } });
  }

  return (
    <Screen title={t('result.title')}>
      <ScrollBody>
        <SubmissionOutcome submission={submission} />
      </ScrollBody>
      <Footer>
        <ButtonRow>
          <Button
            isInRow
            variant="outlined"
            label={t('common.done')}
            disabled={!result}
            onPress={goBack}
          />
          <Button isInRow label={t('result.viewOrders')} disabled={!result} onPress={openOrders} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
