import { renewAlertLeases } from './alerts/armed-alerts';
import type { Backend } from './backend';
import { reconcileOrders, resolveAbandonedKeys } from './orders/reconcile';
import { revokeExpiredSessions } from './session/sessions';

const JOBS = [revokeExpiredSessions, reconcileOrders, resolveAbandonedKeys, renewAlertLeases];

/** Runs every minute. One job's failure does not stop the others. */
export async function runMaintenance(backend: Backend): Promise<void> {
  const results = await Promise.allSettled(JOBS.map((runJob) => runJob(backend)));
  const errors = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0)
    throw new AggregateError(errors, `Maintenance failed: ${errors.join('; ')}`);
}
