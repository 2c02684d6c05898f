import Big from 'big.js';
import type { BankReply } from '@/domain/contracts/bank-operations';
import { AppError } from '@/domain/contracts/errors';
import { toDecimal, type Decimal } from '@/domain/money/decimal';
import { estimateOrder, findAffordableQuantity, getEstimatePrice } from '@/domain/orders/estimate';
import { validateOrder } from '@/domain/orders/validate';
import type { Order, OrderIssue, OrderTerms } from '@/domain/schemas/order';
import { positiveDecimalSchema } from '@/domain/schemas/primitives';
import { assertAccountAccess, type Handler, type SessionContext } from '../callables/context';

async function fetchOrderQuote(
  context: SessionContext,
  terms: OrderTerms,
  orderId: string | null = null,
): Promise<BankReply<'quoteOrder'>> {
  assertAccountAccess(context, terms.accountId);
  const { trading, customerId, delayed } = context;
  return trading.quoteOrder({ customerId, terms, orderId, delayed });
}

/** Validates against the bank's price on the session's feed, so an issue cannot leak a real-time price. */
export async function findOrderIssues(
  context: SessionContext,
  terms: OrderTerms,
  original?: Order,
): Promise<OrderIssue[]> {
  const { instrument, quote } = await fetchOrderQuote(context, terms, original?.id);
  return validateOrder(
    terms,
    { instrument, lastPrice: quote.lastPrice, nowMs: context.clock.now(), original },
    quote,
  );
}

export const quoteOrder: Handler<'quoteOrder'> = async (context, { terms, orderId }) =>
  (await fetchOrderQuote(context, terms, orderId)).quote;

export const sizeOrder: Handler<'sizeOrder'> = async (context, { terms, budget }) => {
  const { instrument, quote } = await fetchOrderQuote(context, { ...terms, quantity: '1' });
  const price = getEstimatePrice(terms, quote.lastPrice);
  if (price === null || quote.rate === null) throw new AppError('priceUnknown');

  async function getCost(quantity: Decimal): Promise<Decimal> {
    if (!positiveDecimalSchema.safeParse(quantity).success) throw new AppError('tooLarge');
    const candidate = { ...terms, amount: null, quantity };
    const { fee } = (await fetchOrderQuote(context, candidate)).quote;
    const estimate = estimateOrder(candidate, instrument.listing.type, { ...quote, fee });
    if (!estimate) throw new AppError('priceUnknown');
    return estimate.totalIls;
  }

  const unitPrice = toDecimal(Big(price).times(quote.rate));
  return {
    quantity: await findAffordableQuantity({
      budget,
      unitPrice,
      quantityStep: instrument.rules.quantityStep,
      getCost,
    }),
  };
};
