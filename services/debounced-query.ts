import { skipToken, type QueryFunction, type SkipToken } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import type {
  OperationName,
  OperationReply,
  OperationRequest,
} from '@/domain/contracts/app-operations';
import { callOperation } from './callable';

const TYPING_DEBOUNCE_MS = 120;

/** The query waits before it calls, and the next keystroke aborts the wait. A null `request` skips it. */
export function createDebouncedQueryFn<Name extends OperationName>(
  operation: Name,
  request: OperationRequest<Name> | null,
): QueryFunction<OperationReply<Name>> | SkipToken {
  if (!request) return skipToken;
  return ({ signal }) =>
    delay(TYPING_DEBOUNCE_MS, { signal }).then(() => callOperation(operation, request));
}
