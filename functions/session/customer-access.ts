import type { Customer } from '@/domain/schemas/account';
import { updateAlertChannels } from '../alerts/armed-alerts';
import type { Backend } from '../backend';
import { addFormatVersion, privatePaths } from '../storage';
import { updateSessionAccess } from './sessions';

/** Applies the bank's record of accounts and entitlements to live sessions and armed alerts. */
export async function applyCustomerAccess(backend: Backend, customer: Customer): Promise<void> {
  const { customerId, accountIds, realtimeQuotes } = customer;
  await backend.db
    .collection(privatePaths.users)
    .doc(customerId)
    .set(addFormatVersion({ accountIds, realtimeQuotes }));
  await Promise.all([
    updateSessionAccess(backend, customer),
    updateAlertChannels(backend, customer),
  ]);
}
