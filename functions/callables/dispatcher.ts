import { randomUUID } from 'node:crypto';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as z from 'zod';
import {
  appOperations,
  publicOperations,
  type CallableName,
  type OperationName,
} from '@/domain/contracts/app-operations';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/contracts/errors';
import { MAX_REQUEST_BYTES } from '@/domain/limits';
import { idSchema } from '@/domain/schemas/primitives';
import type { Backend } from '../backend';
import { requireLiveSession } from '../session/sessions';
import type { CallContext, SessionContext } from './context';
import { handlers } from './handlers';
import { createRateLimiter, type RateLimiter } from './rate-limits';

export interface IncomingCall {
  callable: CallableName;
  data: unknown;
  /** From the verified ID token; undefined without one. */
  userId: string | undefined;
  sessionId: unknown;
  ipAddress: string;
}

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  sessionExpired: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  tooLarge: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  bankUnavailable: 'unavailable',
  internal: 'internal',
};

const envelopeSchema = z.object({ operation: z.string().optional() });
const tokenSchema = z.object({ userId: idSchema, sessionId: idSchema });

function isOperationName(name: string): name is OperationName {
  return Object.hasOwn(appOperations, name);
}

/** A callable that has the name of its only operation needs no `operation` field. */
function getOperationName({ callable, data }: IncomingCall): OperationName {
  const name = envelopeSchema.safeParse(data).data?.operation ?? callable;
  if (!isOperationName(name) || appOperations[name].callable !== callable)
    throw new AppError('invalidInput');
  return name;
}

async function authoriseCall(
  context: CallContext,
  call: IncomingCall,
  name: OperationName,
  consumeRate: RateLimiter,
): Promise<CallContext | SessionContext> {
  const { rateClass } = appOperations[name];
  if (name in publicOperations) {
    await consumeRate(rateClass, call.ipAddress);
    return context;
  }
  const token = tokenSchema.safeParse(call).data;
  if (!token) throw new AppError('sessionExpired');
  await consumeRate(rateClass, `${token.userId}:${call.callable}`);
  const session = await requireLiveSession(context, token.userId, token.sessionId);
  return {
    ...context,
    sessionId: token.sessionId,
    session,
    customerId: token.userId,
    accountIds: session.accountIds,
    delayed: !session.realtimeQuotes,
  };
}

/** Returns the pipeline that every callable runs: size, rate, session, schema, handler, log. */
export function createDispatcher(
  backend: Backend,
  consumeRate: RateLimiter = createRateLimiter(),
): (call: IncomingCall) => Promise<unknown> {
  return async (call) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    let operation: OperationName | undefined;
    const getLogFields = (): object => ({
      requestId,
      operation,
      userId: call.userId,
      durationMs: Math.round(performance.now() - startedAt),
    });

    try {
      if (Buffer.byteLength(JSON.stringify(call.data ?? null)) > MAX_REQUEST_BYTES)
        throw new AppError('tooLarge');
      operation = getOperationName(call);
      const context = await authoriseCall(
        { ...backend, requestId, ipAddress: call.ipAddress },
        call,
        operation,
        consumeRate,
      );
      const request = appOperations[operation].request.safeParse(call.data);
      if (!request.success) throw new AppError('invalidInput');

      const runHandler = handlers[operation] as (
        context: CallContext,
        request: unknown,
      ) => Promise<unknown>;
      const reply = await runHandler(context, request.data);
      backend.logger.info('Call succeeded', getLogFields());
      return reply;
    } catch (error) {
      const code = getErrorCode(error);
      const { message, stack } = error as Error;
      if (code === 'internal') backend.logger.error('Call failed', { ...getLogFields(), stack });
      else backend.logger.warn('Call refused', { ...getLogFields(), code, reason: message });
      throw new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', code, {
        code,
        requestId,
      });
    }
  };
}
