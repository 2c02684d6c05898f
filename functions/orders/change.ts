import type { ChangeResult } from '@/domain/contracts/app-operations';
import type { BankReply } from '@/domain/contracts/bank-operations';
import { findChangeRefusal } from '@/domain/orders/status';
import { orderTermsSchema } from '@/domain/schemas/order';
import { recordAudit } from '../audit';
import type { Backend } from '../backend';
import { assertAccountAccess, type Handler } from '../callables/context';
import { getOrderRef, ingestReport } from './ingest';
import { findOrderIssues } from './ticket';

async function storeChangeReply(
  backend: Backend,
  { refusal, report }: BankReply<'cancelOrder'>,
): Promise<ChangeResult> {
  const order = await ingestReport(backend, report);
  return refusal ? { outcome: 'refused', reason: refusal, order } : { outcome: 'requested', order };
}

/** The stored status can lag behind the bank's, so only the bank may refuse a cancellation. */
export const cancelOrder: Handler<'cancelOrder'> = async (context, { orderId }) => {
  const { trading, customerId } = context;
  await recordAudit(context, { action: 'cancelOrder', userId: customerId, details: { orderId } });
  const stored = (await getOrderRef(context, customerId, orderId).get()).data();
  if (stored) assertAccountAccess(context, stored.accountId);
  return storeChangeReply(context, await trading.cancelOrder({ customerId, orderId }));
};

export const modifyOrder: Handler<'modifyOrder'> = async (context, { orderId, changes }) => {
  const { trading, customerId } = context;
  await recordAudit(context, {
    action: 'modifyOrder',
    userId: customerId,
    details: { orderId, changes },
  });
  const order = await ingestReport(context, await trading.getOrder({ customerId, orderId }));
  const reason = findChangeRefusal(order, 'modify');
  if (reason) return { outcome: 'refused', reason, order };

  const terms = orderTermsSchema.parse({ ...order, ...changes, amount: null });
  const issues = await findOrderIssues(context, terms, order);
  if (issues.length > 0) return { outcome: 'invalid', issues };
  return storeChangeReply(context, await trading.modifyOrder({ customerId, orderId, changes }));
};
