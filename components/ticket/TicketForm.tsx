import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ORDER_TYPE_FIELDS } from '@/domain/orders/validate';
import { sideSchema, type Side } from '@/domain/schemas/primitives';
import { useFieldMessage } from '@/hooks/useFieldMessage';
import { useFormat } from '@/hooks/useFormat';
import { useTicket, type Ticket, type TicketSubject } from '@/hooks/useTicket';
import { useTicketConfirmation } from '@/hooks/useTicketConfirmation';
import { AccountSelector } from '../portfolio/AccountSelector';
import { SecurityRow } from '../security/SecurityRow';
import { FormBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chips';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { RetryNotice } from '../ui/ResourceView';
import { Caption } from '../ui/Text';
import { NumberField } from '../ui/TextField';
import { EstimateCard, EstimateFooter } from './EstimateCard';
import { PriceField } from './PriceField';
import { SizeField } from './SizeField';
import { ValidityField } from './ValidityField';

function SideAndType({
  ticket: { instrument, side, draft, updateDraft },
  onSideChange,
}: {
  ticket: Ticket;
  onSideChange: (side: Side) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isFund = instrument.listing.type === 'fund';
  const { cutOffAt } = instrument.keyData;
  return (
    <View style={layout.tight}>
      <ChipGroup
        label={t('ticket.side')}
        options={sideSchema.options}
        selected={side}
        onSelect={onSideChange}
        getLabel={(option) => t(isFund && option === 'sell' ? 'ticket.redeem' : `side.${option}`)}
      />
      {!isFund && (
        <ChipGroup
          label={t('ticket.type')}
          options={instrument.rules.orderTypes}
          selected={draft.type}
          onSelect={(type) => updateDraft({ type })}
          getLabel={(type) => t(`orderType.${type}`)}
        />
      )}
      <Caption>
        {cutOffAt
          ? t('orderTypeHelp.fund', { time: formatDate(cutOffAt, 'dateTime') })
          : t(`orderTypeHelp.${draft.type}`)}
      </Caption>
    </View>
  );
}

/** Without `onSideChange` the side and type are fixed, as they are when modifying an order. */
export function TicketForm({
  onSideChange,
  ...subject
}: TicketSubject & { onSideChange?: (side: Side) => void }): ReactNode {
  const { t } = useTranslation();
  const ticket = useTicket(subject);
  const confirmTicket = useTicketConfirmation(ticket);
  const visibleQtyMessage = useFieldMessage(ticket, 'visibleQty');
  const { listing } = subject.instrument;
  const fields = ORDER_TYPE_FIELDS[ticket.draft.type];

  const footer = (
    <>
      <RetryNotice resource={ticket.sizing} />
      <EstimateFooter
        check={{ ...ticket, issues: ticket.issues.filter(({ field }) => field === 'order') }}
        listing={listing}
        side={subject.side}
      />
      <Button
        label={t('ticket.confirm')}
        disabled={!ticket.canSend}
        onPress={() => void confirmTicket()}
      />
    </>
  );
  return (
    <>
      <View style={layout.centre}>
        <AccountSelector accountId={subject.accountId} isFixed={!onSideChange} />
      </View>
      <FormBody footer={footer}>
        <View>
          <SecurityRow listing={listing} onPress={undefined} hasDivider={false} />
          {onSideChange ? (
            <SideAndType ticket={ticket} onSideChange={onSideChange} />
          ) : (
            <Notice tone="primary" message={t('ticket.priorityLost')} />
          )}
        </View>
        <SizeField ticket={ticket} />
        {fields.triggerPrice && <PriceField ticket={ticket} field="triggerPrice" />}
        {fields.visibleQty && (
          <NumberField
            label={t('ticket.visibleQty')}
            value={ticket.draft.visibleQty}
            onChangeText={(visibleQty) => ticket.updateDraft({ visibleQty })}
            {...visibleQtyMessage}
          />
        )}
        {fields.limitPrice && <PriceField ticket={ticket} field="limitPrice" />}
        {listing.type !== 'fund' && <ValidityField ticket={ticket} />}
        <EstimateCard check={ticket} listing={listing} />
      </FormBody>
    </>
  );
}
