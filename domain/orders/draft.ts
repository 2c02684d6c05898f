import * as z from 'zod';
import type { Decimal } from '../money/decimal';
import { parseNumberInput, type NumberInputError } from '../money/number-input';
import { toQuotedPrice, toStoredPrice } from '../money/quote-unit';
import type { Order, OrderTerms } from '../schemas/order';
import { dateSchema, orderTypeSchema, type Side } from '../schemas/primitives';
import type { Instrument, Listing } from '../schemas/security';
import { ORDER_TYPE_FIELDS, type TypeField } from './validate';

export type DraftField = 'quantity' | 'amount' | TypeField;

/** The ticket exactly as typed; prices are in the listing's quote unit. */
export const orderDraftSchema = z.object({
  type: orderTypeSchema,
  sizeBy: z.enum(['quantity', 'amount']),
  quantity: z.string(),
  amount: z.string(),
  limitPrice: z.string(),
  triggerPrice: z.string(),
  visibleQty: z.string(),
  validUntil: dateSchema.nullable(),
});
export type OrderDraft = z.infer<typeof orderDraftSchema>;

export interface ParsedDraft {
  terms: Omit<OrderTerms, 'quantity'>;
  /** The quantity or the amount, according to `sizeBy`; null while empty or unreadable. */
  size: Decimal | null;
  errors: Partial<Record<DraftField, NumberInputError>>;
}

export function createDraft({ rules }: Instrument): OrderDraft {
  return {
    type: rules.orderTypes.includes('limit') ? 'limit' : 'market',
    sizeBy: 'quantity',
    quantity: '',
    amount: '',
    limitPrice: '',
    triggerPrice: '',
    visibleQty: '',
    validUntil: null,
  };
}

export function createDraftFromOrder(order: Order): OrderDraft {
  const toText = (price: Decimal | null): string =>
    price === null ? '' : toQuotedPrice(price, order.security.quoteUnit);
  return {
    type: order.type,
    sizeBy: 'quantity',
    quantity: order.quantity,
    amount: '',
    limitPrice: toText(order.limitPrice),
    triggerPrice: toText(order.triggerPrice),
    visibleQty: order.visibleQty ?? '',
    validUntil: order.validUntil,
  };
}

/** Reads only the fields that the draft's order type uses, so hidden text has no effect. */
export function parseDraft(
  draft: OrderDraft,
  listing: Listing,
  accountId: string,
  side: Side,
): ParsedDraft {
  const errors: ParsedDraft['errors'] = {};

  function readNumber(field: DraftField): Decimal | null {
    const parsed = parseNumberInput(draft[field]);
    if (parsed.ok) return parsed.value;
    if (parsed.reason !== 'empty') errors[field] = parsed.reason;
    return null;
  }

  function readTypeField(field: TypeField): Decimal | null {
    const value = ORDER_TYPE_FIELDS[draft.type][field] ? readNumber(field) : null;
    return value === null || field === 'visibleQty'
      ? value
      : toStoredPrice(value, listing.quoteUnit);
  }

  const size = readNumber(draft.sizeBy);
  const terms: ParsedDraft['terms'] = {
    accountId,
    securityId: listing.id,
    side,
    type: draft.type,
    amount: listing.type === 'fund' && draft.sizeBy === 'amount' ? size : null,
    limitPrice: readTypeField('limitPrice'),
    triggerPrice: readTypeField('triggerPrice'),
    visibleQty: readTypeField('visibleQty'),
    validity: draft.validUntil === null ? 'day' : 'gtd',
    validUntil: draft.validUntil,
  };
  return { terms, size, errors };
}
