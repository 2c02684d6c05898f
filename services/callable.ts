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

export async function callOperation<Name extends OperationName>(
  operation: Name,
  request: OperationRequest<Name>,
): Promise<OperationReply<Name>> {
  const scope = currentScope;
  const callFunction = httpsCallable<object, OperationReply<Name>>(
    getServices().firebase.functions,
    appOperations[operation].callable,
  );
  const { data } = await enforceTimeout(
    callFunction({ operation, ...request }).catch((error: FunctionsError) => {
      const appError = toAppError(error);
      if (appError.code === 'sessionExpired' && scope === currentScope) scope?.onSessionExpired();
      throw appError;
    }),
  );
  if (scope !== currentScope) throw new AppError('sessionExpired');
  return data;
}
