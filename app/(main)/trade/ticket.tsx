import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketForm } from '@/components/ticket/TicketForm';
import { MessageState } from '@/components/ui/MessageState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useSecurity } from '@/hooks/useSecurity';
import { useAccountId } from '@/hooks/useSession';

export default function OrderTicketScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ securityId: string; side?: string }>();
  const side = params.side === 'sell' ? 'sell' : 'buy';
  const accountId = useAccountId();
  const security = useSecurity(params.securityId);
  return (
    <Screen showsPrices title={t(`ticket.title.${side}`)}>
      <ResourceView resource={security}>
        {({ instrument }) =>
          instrument.rules.orderTypes.length === 0 ? (
            <MessageState icon="ban-outline" tone="pending" title={t('errors.notTradable')} />
          ) : (
            <TicketForm
              instrument={instrument}
              accountId={accountId}
              side={side}
              onSideChange={(option) => router.setParams({ side: option })}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
