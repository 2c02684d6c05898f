import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMarketStatus } from '@/domain/market/clock';
import { useNow } from '@/hooks/useNow';
import { useOrderCheck } from '@/hooks/useOrderCheck';
import { useOrderSending } from '@/hooks/useOrderSending';
import { useOrderText } from '@/hooks/useOrderText';
import type { OrderReview } from '@/stores/drafts';
import { TermRows } from '../orders/TermRows';
import { SecurityRow } from '../security/SecurityRow';
import { Footer, ScrollBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { EstimateCard, EstimateFooter } from './EstimateCard';

export function OrderSummary({ review }: { review: OrderReview }): ReactNode {
  const { t } = useTranslation();
  const { terms, instrument, original } = review;
  const { listing, calendar } = instrument;
  const { describeTerms, describeNote } = useOrderText(listing);
  const check = useOrderCheck(terms, instrument, original);
  const { sendOrder, isSending } = useOrderSending(review);
  const { phase, session } = getMarketStatus(calendar, useNow());
  return (
    <>
      <ScrollBody>
        <View style={layout.form}>
          <Text variant="header">{describeTerms(terms)}</Text>
          {original && <Notice tone="primary" message={t('ticket.priorityLost')} />}
          {!original && phase === 'closed' && session && (
            <Notice
              tone="pending"
              message={describeNote({ code: 'outsideHours', until: session.preOpensAt })}
            />
          )}
          <Card holdsRows>
            <SecurityRow listing={listing} onPress={undefined} hasDivider={false} />
          </Card>
          <Card>
            <TermRows terms={terms} listing={listing} />
          </Card>
          <EstimateCard check={check} listing={listing} />
        </View>
      </ScrollBody>
      <Footer>
        <EstimateFooter check={check} listing={listing} side={terms.side} />
        <Button
          label={t(original ? 'ticket.sendChanges' : 'ticket.send')}
          disabled={!check.canSend}
          isBusy={isSending}
          onPress={sendOrder}
        />
      </Footer>
    </>
  );
}
