import { isEqual, noop } from 'es-toolkit';
import type { SignInReply } from '@/domain/contracts/app-operations';
import type { Customer } from '@/domain/schemas/account';
import { recordAudit } from '../audit';
import type { CallContext, Handler } from '../callables/context';
import { clearAttempts, releaseAttempt, reserveAttempt } from './attempts';
import { consumeCode, findChallenge, sendCode } from './challenges';
import { applyCustomerAccess } from './customer-access';
import { computeKeyedHash } from './keyed-hash';
import { extendSession, openSession, revokeSession } from './sessions';

type AttemptResult = { customer: Customer } | { failure: SignInReply };

/** Case, spacing and pasted direction marks must not give one ID several attempt counters. */
function normaliseLoginId(loginId: string): string {
  return loginId
    .normalize('NFKC')
    .replace(/[\s\p{C}]/gu, '')
    .toLowerCase();
}

/** Runs `verify` under the lockout counter. An error, such as a bank outage, is not counted. */
async function runAttempt(
  context: CallContext,
  action: 'signIn' | 'verifyCode',
  loginHash: string,
  verify: () => Promise<Customer | null>,
): Promise<AttemptResult> {
  const { isGranted, lockedUntil } = await reserveAttempt(context, loginHash);
  let customer: Customer | null = null;
  try {
    if (isGranted) customer = await verify();
  } catch (error) {
    await releaseAttempt(context, loginHash);
    throw error;
  }
  const failure: SignInReply = lockedUntil
    ? { outcome: 'locked', lockedUntil }
    : { outcome: 'incorrect' };
  const outcome = customer ? 'accepted' : failure.outcome;
  await recordAudit(context, {
    action,
    userId: customer?.customerId ?? null,
    details: { loginHash, outcome },
  });
  return customer ? { customer } : { failure };
}

async function completeSignIn(
  context: CallContext,
  customer: Customer,
  loginHash: string,
): Promise<SignInReply> {
  const [session] = await Promise.all([
    openSession(context, customer),
    applyCustomerAccess(context, customer),
    clearAttempts(context, loginHash),
  ]);
  const customToken = await context.auth.createCustomToken(session.userId, {
    sessionId: session.sessionId,
  });
  return { outcome: 'signedIn', customToken, session };
}

export const signIn: Handler<'signIn'> = async (context, { password, language, ...request }) => {
  const loginId = normaliseLoginId(request.loginId);
  const loginHash = computeKeyedHash(context, loginId);
  const result = await runAttempt(context, 'signIn', loginHash, () =>
    context.identity.verifyPassword({ loginId, password }),
  );
  if ('failure' in result) return result.failure;

  const { customer } = result;
  if (!customer.requiresCode) return completeSignIn(context, customer, loginHash);
  // Earlier failures stay counted, or repeating the password would reset the limit on codes.
  await releaseAttempt(context, loginHash);
  return {
    outcome: 'codeRequired',
    challengeId: await sendCode(context, { customerId: customer.customerId, loginHash }, language),
  };
};

export const verifyCode: Handler<'verifyCode'> = async (context, { challengeId, code }) => {
  const challenge = await findChallenge(context, challengeId);
  if (!challenge) return { outcome: 'codeExpired' };

  const result = await runAttempt(context, 'verifyCode', challenge.loginHash, async () => {
    // The bank is asked first, so that an outage does not use up the code.
    const customer = await context.identity.getCustomer({ customerId: challenge.customerId });
    return (await consumeCode(context, challenge, code)) ? customer : null;
  });
  return 'failure' in result
    ? result.failure
    : completeSignIn(context, result.customer, challenge.loginHash);
};

export const resendCode: Handler<'resendCode'> = async (context, { challengeId, language }) => {
  const challenge = await findChallenge(context, challengeId);
  if (!challenge) return { outcome: 'codeExpired' };
  return { outcome: 'codeRequired', challengeId: await sendCode(context, challenge, language) };
};

export const reportActivity: Handler<'reportActivity'> = async (context, { idleMs }) => {
  const { customerId, sessionId, session, accountIds, delayed } = context;
  const expiresAt = await extendSession(context, sessionId, session, idleMs);
  // Repairs a dropped "customer" event. During a bank outage the next report does it.
  const customer = await context.identity.getCustomer({ customerId }).catch(noop);
  if (customer && !isEqual([customer.accountIds, customer.realtimeQuotes], [accountIds, !delayed]))
    await applyCustomerAccess(context, customer);
  return { expiresAt };
};

export const signOut: Handler<'signOut'> = async (context) => {
  await revokeSession(context, context.sessionId);
  await recordAudit(context, { action: 'signOut', userId: context.customerId, details: {} });
  return {};
};
