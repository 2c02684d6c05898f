import { useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { floorToStep, toDecimal, type Decimal } from '@/domain/money/decimal';
import {
  createDraft,
  createDraftFromOrder,
  parseDraft,
  type OrderDraft,
  type ParsedDraft,
} from '@/domain/orders/draft';
import { orderTermsSchema, type Order, type OrderTerms } from '@/domain/schemas/order';
import type { Side } from '@/domain/schemas/primitives';
import type { Instrument, Listing } from '@/domain/schemas/security';
import { createDebouncedQueryFn } from '@/services/debounced-query';
import { getDraftKey, updateDraft, useDraftStore } from '@/stores/drafts';
import type { Resource } from './useLiveResource';
import { useOrderCheck, type OrderCheck } from './useOrderCheck';
import { useLastPrice } from './useQuotes';

export interface TicketSubject {
  instrument: Instrument;
  accountId: string;
  side: Side;
  original?: Order;
}

export interface Ticket extends TicketSubject, OrderCheck {
  draft: OrderDraft;
  updateDraft: (changes: Partial<OrderDraft>) => void;
  canSizeByAmount: boolean;
  inputErrors: ParsedDraft['errors'];
  /** Null until the size is known and every field is readable. */
  terms: OrderTerms | null;
  sizing: Resource<unknown>;
}

function allowsAmount({ type }: Listing, side: Side): boolean {
  return type === 'fund' || (side === 'buy' && type !== 'option' && type !== 'future');
}

/** Returns the typed quantity, or the quantity that the typed amount buys. */
function useQuantity(
  { terms, size }: ParsedDraft,
  draft: OrderDraft,
  { rules }: Instrument,
): { quantity: Decimal | null; sizing: Resource<unknown> } {
  const lastPrice = useLastPrice(terms.securityId);
  const isBudget = draft.sizeBy === 'amount' && terms.amount === null;
  const request =
    isBudget && size !== null && orderTermsSchema.safeParse({ ...terms, quantity: size }).success
      ? { terms, budget: size }
      : null;
  const sizing = useQuery({
    queryKey: ['orderSize', request],
    queryFn: createDebouncedQueryFn('sizeOrder', request),
    gcTime: 0,
  });

  if (request) return { quantity: sizing.data?.quantity ?? null, sizing };
  // An unusable budget or price falls through to the validator, which names the field.
  if (terms.amount === null || lastPrice === null) return { quantity: size, sizing };
  return {
    quantity: toDecimal(floorToStep(Big(terms.amount).div(lastPrice), rules.quantityStep)),
    sizing,
  };
}

export function useTicket(subject: TicketSubject): Ticket {
  const { instrument, accountId, side, original } = subject;
  const draftKey = getDraftKey(instrument.listing.id, original);
  const edits = useDraftStore(({ drafts }) => drafts[draftKey]);
  const storedDraft = {
    ...(original ? createDraftFromOrder(original) : createDraft(instrument)),
    ...edits,
  };
  const canSizeByAmount = !original && allowsAmount(instrument.listing, side);
  const draft: OrderDraft = canSizeByAmount ? storedDraft : { ...storedDraft, sizeBy: 'quantity' };

  const parsed = parseDraft(draft, instrument.listing, accountId, side);
  const { quantity, sizing } = useQuantity(parsed, draft, instrument);
  const terms =
    quantity !== null && Object.keys(parsed.errors).length === 0
      ? { ...parsed.terms, quantity }
      : null;
  return {
    ...subject,
    ...useOrderCheck(terms, instrument, original),
    draft,
    updateDraft: (changes) => updateDraft(draftKey, changes),
    canSizeByAmount,
    inputErrors: parsed.errors,
    terms,
    sizing,
  };
}
