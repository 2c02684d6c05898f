import { noop } from 'es-toolkit';
import type { SubmissionResult } from '@/domain/contracts/app-operations';
import type { Order, OrderReport } from '@/domain/schemas/order';
import type { Backend } from '../backend';
import { assertAccountAccess, type Handler } from '../callables/context';
import { getOrderRef, ingestReport } from './ingest';
import { claimKey, getKeyRef, markNotPlaced, type KeyRecord, type OrderKey } from './order-keys';
import { findOrderIssues } from './ticket';

async function readOutcome(backend: Backend, record: KeyRecord): Promise<SubmissionResult> {
  if (record.state !== 'placed')
    return { outcome: record.state === 'sending' ? 'unknown' : 'notPlaced' };
  const snapshot = await getOrderRef(backend, record.customerId, record.orderId).get();
  return { outcome: 'placed', order: snapshot.data() as Order };
}

/** `report` is the bank's definite answer for the key: its order, or null for a closed key. */
async function storeOutcome(
  backend: Backend,
  key: OrderKey,
  report: OrderReport | null,
): Promise<SubmissionResult> {
  if (report)
    return { outcome: 'placed', order: await ingestReport(backend, report, { isNew: true }) };
  await markNotPlaced(backend, key);
  return { outcome: 'notPlaced' };
}

/** After this, a request that is still on its way to the bank can no longer place the order. */
export async function closeKey(
  backend: Backend,
  { customerId, clientOrderKey }: OrderKey,
): Promise<SubmissionResult> {
  const key = { customerId, clientOrderKey };
  return storeOutcome(backend, key, await backend.trading.closeOrderKey(key));
}

/** Only the call that claims the key sends the order; every other call reports that one's outcome. */
export const submitOrder: Handler<'submitOrder'> = async (context, { clientOrderKey, terms }) => {
  assertAccountAccess(context, terms.accountId);
  const key = { customerId: context.customerId, clientOrderKey };
  // Validation changes nothing at the bank, so it runs while the key is being claimed.
  const validation = findOrderIssues(context, terms);
  validation.catch(noop);
  const earlierClaim = await claimKey(context, key, terms);
  if (earlierClaim) return readOutcome(context, earlierClaim);

  const issues = await validation.catch(async (error: unknown) => {
    await markNotPlaced(context, key);
    throw error;
  });
  if (issues.length > 0) {
    await markNotPlaced(context, key);
    return { outcome: 'invalid', issues };
  }

  try {
    return await storeOutcome(context, key, await context.trading.placeOrder({ ...key, terms }));
  } catch (error) {
    context.logger.warn('Order outcome unknown', {
      requestId: context.requestId,
      ...key,
      reason: String(error),
    });
    return { outcome: 'unknown' };
  }
};

export const resolveOrder: Handler<'resolveOrder'> = async (context, { clientOrderKey }) => {
  const key = { customerId: context.customerId, clientOrderKey };
  const record = (await getKeyRef(context, key).get()).data();
  return record && record.state !== 'sending'
    ? readOutcome(context, record)
    : closeKey(context, key);
};
