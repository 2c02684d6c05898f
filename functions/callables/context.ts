import type {
  OperationName,
  OperationReply,
  OperationRequest,
  PublicOperationName,
} from '@/domain/contracts/app-operations';
import { AppError } from '@/domain/contracts/errors';
import type { Backend } from '../backend';
import type { SessionDocument } from '../session/sessions';

export interface CallContext extends Backend {
  requestId: string;
  ipAddress: string;
}

export interface SessionContext extends CallContext {
  sessionId: string;
  session: SessionDocument;
  customerId: string;
  accountIds: string[];
  /** True without the real-time entitlement. Every price request to the bank passes it on. */
  delayed: boolean;
}

export type Handler<Name extends OperationName> = (
  context: Name extends PublicOperationName ? CallContext : SessionContext,
  request: OperationRequest<Name>,
) => Promise<OperationReply<Name>>;

export function assertAccountAccess({ accountIds }: SessionContext, accountId: string): void {
  if (!accountIds.includes(accountId)) throw new AppError('forbidden');
}
