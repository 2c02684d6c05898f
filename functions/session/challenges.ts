import { randomInt, randomUUID } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/contracts/errors';
import {
  CODE_RESEND_INTERVAL_MS,
  MAX_CODE_SENDS,
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_TTL_MS,
} from '@/domain/limits';
import type { Language } from '@/domain/schemas/primitives';
import type { Backend } from '../backend';
import { addFormatVersion, CONTENDED_TRANSACTION, getDeletionTime, privatePaths } from '../storage';
import { computeKeyedHash } from './keyed-hash';

/** One document per customer, so that signing in again cannot bypass the send limit. */
export interface Challenge {
  challengeId: string;
  customerId: string;
  loginHash: string;
  codeHash: string;
  sentAtMs: number;
  sendCount: number;
}

function getChallengeRef({ db }: Backend, customerId: string): DocumentReference<Challenge> {
  return db.collection(privatePaths.codeChallenges).doc(customerId) as DocumentReference<Challenge>;
}

function discardIfExpired(
  { clock }: Backend,
  challenge: Challenge | undefined,
): Challenge | undefined {
  return challenge && clock.now() < challenge.sentAtMs + ONE_TIME_CODE_TTL_MS
    ? challenge
    : undefined;
}

async function readChallenge(
  backend: Backend,
  transaction: Transaction,
  customerId: string,
): Promise<Challenge | undefined> {
  return discardIfExpired(
    backend,
    (await transaction.get(getChallengeRef(backend, customerId))).data(),
  );
}

export async function findChallenge(
  backend: Backend,
  challengeId: string,
): Promise<Challenge | undefined> {
  const matches = await backend.db
    .collection(privatePaths.codeChallenges)
    .where('challengeId', '==', challengeId)
    .get();
  return discardIfExpired(backend, matches.docs[0]?.data() as Challenge | undefined);
}

/** Sends a new code, which replaces the previous one. With `challengeId`, this is a resend. */
export async function sendCode(
  backend: Backend,
  recipient: Pick<Challenge, 'customerId' | 'loginHash'> & { challengeId?: string },
  language: Language,
): Promise<string> {
  const { customerId, loginHash, challengeId = randomUUID() } = recipient;
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');

  await backend.db.runTransaction(async (transaction) => {
    const sentAtMs = backend.clock.now();
    const previous = await readChallenge(backend, transaction, customerId);
    const sendCount = (previous?.sendCount ?? 0) + 1;
    const isEarlyResend =
      previous?.challengeId === challengeId &&
      sentAtMs < previous.sentAtMs + CODE_RESEND_INTERVAL_MS;
    if (sendCount > MAX_CODE_SENDS || isEarlyResend) throw new AppError('rateLimited');

    const codeHash = computeKeyedHash(backend, challengeId, code);
    const deleteAt = getDeletionTime(sentAtMs, 1);
    transaction.set(
      getChallengeRef(backend, customerId),
      addFormatVersion({
        challengeId,
        customerId,
        loginHash,
        codeHash,
        sentAtMs,
        sendCount,
        deleteAt,
      }),
    );
  }, CONTENDED_TRANSACTION);

  await backend.messages.sendOneTimeCode({ customerId, code, language });
  return challengeId;
}

/** Deletes the challenge when `code` matches, so that a code works once. */
export function consumeCode(
  backend: Backend,
  { challengeId, customerId }: Challenge,
  code: string,
): Promise<boolean> {
  return backend.db.runTransaction(async (transaction) => {
    const challenge = await readChallenge(backend, transaction, customerId);
    const isMatch = challenge?.codeHash === computeKeyedHash(backend, challengeId, code);
    if (isMatch) transaction.delete(getChallengeRef(backend, customerId));
    return isMatch;
  }, CONTENDED_TRANSACTION);
}
