import { range } from 'es-toolkit';
import { describe, expect, vi } from 'vitest';
import { AppError } from '@/domain/contracts/errors';
import { test } from './support/fixtures';

const signIn = (server, login) =>
  server.callOperation({}, 'signIn', { language: 'en', password: 'wrong', ...login });

async function listOutcomes(attemptCount, runAttempt) {
  const outcomes = [];
  for (const index of range(attemptCount)) outcomes.push((await runAttempt(index)).outcome);
  return outcomes;
}

const LOCKOUT_SEQUENCE = ['incorrect', 'incorrect', 'incorrect', 'incorrect', 'locked'];

test('of 50 parallel wrong passwords, exactly five reach the bank', async ({ server }) => {
  const { loginId } = server.runControl('createCustomer');
  const verifyPassword = vi.spyOn(server.bankClient, 'verifyPassword');
  await Promise.all(range(50).map(() => signIn(server, { loginId })));
  expect(verifyPassword).toHaveBeenCalledTimes(5);
});

test("changing an unknown ID's case or spacing gains no attempts", async ({ server }) => {
  const variants = ['nobody', 'NOBODY', ' no body ', '\u200fNobody', 'ｎｏｂｏｄｙ'];
  expect(await listOutcomes(5, (index) => signIn(server, { loginId: variants[index] }))).toEqual(
    LOCKOUT_SEQUENCE,
  );
});

test('a lockout refuses the right password for 30 minutes', async ({ server }) => {
  const login = server.runControl('createCustomer');
  await listOutcomes(5, () => signIn(server, { loginId: login.loginId }));
  server.runControl('advanceClock', { minutes: 29 });
  expect(await signIn(server, login)).toEqual({
    outcome: 'locked',
    lockedUntil: '2027-01-07T10:30:00.000Z',
  });
  server.runControl('advanceClock', { minutes: 1 });
  expect((await signIn(server, login)).outcome).toBe('signedIn');
});

test('a successful sign-in resets the count', async ({ server }) => {
  const login = server.runControl('createCustomer');
  await listOutcomes(4, () => signIn(server, { loginId: login.loginId }));
  await signIn(server, login);
  expect(await listOutcomes(5, () => signIn(server, { loginId: login.loginId }))).toEqual(
    LOCKOUT_SEQUENCE,
  );
});

test('a bank outage is not counted as a wrong password', async ({ server }) => {
  vi.spyOn(server.bankClient, 'verifyPassword').mockRejectedValueOnce(
    new AppError('bankUnavailable'),
  );
  await expect(signIn(server, { loginId: 'nobody' })).rejects.toThrow('bankUnavailable');
  expect(await listOutcomes(5, () => signIn(server, { loginId: 'nobody' }))).toEqual(
    LOCKOUT_SEQUENCE,
  );
});

describe('a one-time code', () => {
  async function startChallenge(
    server,
    login = server.runControl('createCustomer', { requiresCode: true }),
  ) {
    const { challengeId } = await signIn(server, login);
    const getSentCode = () => server.bank.outbox.at(-1).text.slice(-6);
    return {
      login,
      getSentCode,
      verifyCode: (code = getSentCode()) =>
        server.callOperation({}, 'verifyCode', { challengeId, code }),
      resendCode: () => server.callOperation({}, 'resendCode', { challengeId, language: 'en' }),
    };
  }

  test('works once', async ({ server }) => {
    const { verifyCode } = await startChallenge(server);
    const replies = await Promise.all(range(3).map(() => verifyCode()));
    expect(replies.filter(({ outcome }) => outcome === 'signedIn')).toHaveLength(1);
  });

  test('expires after five minutes', async ({ server }) => {
    const { verifyCode } = await startChallenge(server);
    server.runControl('advanceClock', { minutes: 5 });
    expect((await verifyCode()).outcome).toBe('codeExpired');
  });

  test('counts wrong guesses across a repeated password', async ({ server }) => {
    const first = await startChallenge(server);
    const earlierOutcomes = await listOutcomes(3, () => first.verifyCode('wrong!'));
    const second = await startChallenge(server, first.login);
    expect([
      ...earlierOutcomes,
      ...(await listOutcomes(2, () => second.verifyCode('wrong!'))),
    ]).toEqual(LOCKOUT_SEQUENCE);
  });

  test('cannot be resent within 30 seconds', async ({ server }) => {
    const { resendCode } = await startChallenge(server);
    await expect(resendCode()).rejects.toThrow('rateLimited');
  });

  test('is sent at most three times in a row', async ({ server }) => {
    const { login } = await startChallenge(server);
    await listOutcomes(2, () => signIn(server, login));
    await expect(signIn(server, login)).rejects.toThrow('rateLimited');
  });

  test('is replaced by a resent one', async ({ server }) => {
    const { verifyCode, resendCode, getSentCode } = await startChallenge(server);
    const firstCode = getSentCode();
    server.runControl('advanceClock', { minutes: 1 });
    await resendCode();
    expect([(await verifyCode(firstCode)).outcome, (await verifyCode()).outcome]).toEqual([
      'incorrect',
      'signedIn',
    ]);
  });

  test('is in no document or log, and nor are the login and password', async ({ server }) => {
    const { login, getSentCode } = await startChallenge(server);
    const stored = JSON.stringify([
      server.logs,
      await Promise.all(
        ['codeChallenges', 'signInAttempts', 'auditLog'].map(server.readCollection),
      ),
    ]);
    expect(stored).toContain('codeHash');
    expect(stored).not.toMatch(
      new RegExp(`\\b(${getSentCode()}|${login.loginId}|${login.password})\\b`),
    );
  });
});
