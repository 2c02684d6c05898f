import { httpsCallable, type FunctionsError } from 'firebase/functions';
import {
  appOperations,
  type OperationName,
  type OperationReply,
  type OperationRequest,
} from '@/domain/contracts/app-operations';
import { AppError, errorCodeSchema } from '@/domain/contracts/errors';
import { getServices } from './app-services';
import { enforceTimeout } from './timeout';

interface CallScope {
  onSessionExpired: () => void;
}

let currentScope: CallScope | null = null;

/** Ties calls to one session: a reply that arrives after the scope changed is discarded. */
export function setCallScope(scope: CallScope | null): void {
  currentScope = scope;
}

/** The SDK reports a network failure as "internal"; only our own errors carry a code in `details`. */
function toAppError(error: FunctionsError): AppError {
  return new AppError(
    errorCodeSchema.safeParse((error.details as { code?: unknown } | undefined)?.code).data ??
      'unreachable',
  );
}

async function sendRequest(operation: OperationName, request: object): Promise<unknown> {
  const { auth, functions } = getServices().firebase;
  // After a failed token refresh the SDK would call without a token, which ends a valid session.
  if (currentScope) await auth.authStateReady().then(() => auth.currentUser?.getIdToken());
  return (
    await httpsCallable(functions, appOperations[operation].callable)({ operation, ...request })
  ).data;
}

export async function callOperation<Name extends OperationName>(
  operation: Name,
  request: OperationRequest<Name>,
): Promise<OperationReply<Name>> {
  const scope = currentScope;
  const reply = await enforceTimeout(
    sendRequest(operation, request).catch((error: FunctionsError) => {
      const appError = toAppError(error);
      if (appError.code === 'sessionExpired' && scope === currentScope) scope?.onSessionExpired();
      throw appError;
    }),
  );
  if (scope !== currentScope) throw new AppError('sessionExpired');
  return reply as OperationReply<Name>;
}
