import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { BankIdentity, BankTrading, MessageSender } from '@/domain/contracts/bank-operations';

/** What an entry point hands to createFunctions. */
export interface Dependencies {
  identity: BankIdentity;
  trading: BankTrading;
  messages: MessageSender;
  clock: { now: () => number };
  getFeedSecret: () => string;
  getHashKey: () => string;
}

type Logger = Record<'info' | 'warn' | 'error', (message: string, fields: object) => void>;

export interface Backend extends Dependencies {
  db: Firestore;
  auth: Pick<Auth, 'createCustomToken'>;
  logger: Logger;
}
