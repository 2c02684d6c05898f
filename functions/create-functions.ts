import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import type { CallableName } from '@/domain/contracts/app-operations';
import { FUNCTIONS_REGION } from '@/domain/contracts/firestore-paths';
import { syncArmedAlert } from './alerts/armed-alerts';
import type { Backend, Dependencies } from './backend';
import { cacheReferenceData } from './bank/reference-cache';
import { createDispatcher } from './callables/dispatcher';
import { handleFeedMessage } from './feed/handler';
import { SIGNATURE_HEADER, TIMESTAMP_HEADER } from './feed/signature';
import { runMaintenance } from './maintenance';

type FunctionName = CallableName | 'bankFeed' | 'alertWritten' | 'maintenance';

export function createFunctions(
  dependencies: Dependencies,
  deployOptions: Pick<HttpsOptions, 'secrets'> = {},
): Record<FunctionName, object> {
  const app = initializeApp();
  const backend: Backend = {
    ...dependencies,
    trading: cacheReferenceData(dependencies.trading),
    db: getFirestore(app),
    auth: getAuth(app),
    logger,
  };
  const options = { region: FUNCTIONS_REGION, ...deployOptions };
  const dispatchCall = createDispatcher(backend);

  const createCallable = (callable: CallableName): HttpsFunction =>
    onCall<unknown>(options, ({ data, auth, rawRequest }) =>
      dispatchCall({
        callable,
        data,
        userId: auth?.uid,
        sessionId: auth?.token.sessionId,
        ipAddress: rawRequest.ip ?? 'unknown',
      }),
    );

  return {
    session: createCallable('session'),
    portfolio: createCallable('portfolio'),
    market: createCallable('market'),
    ticket: createCallable('ticket'),
    submitOrder: createCallable('submitOrder'),
    cancelOrder: createCallable('cancelOrder'),
    modifyOrder: createCallable('modifyOrder'),
    virtual: createCallable('virtual'),
    bankFeed: onRequest(options, async (request, response) => {
      const { status, body } = await handleFeedMessage(backend, {
        rawBody: request.rawBody ?? Buffer.alloc(0),
        timestamp: request.get(TIMESTAMP_HEADER) ?? '',
        signature: request.get(SIGNATURE_HEADER) ?? '',
      });
      response.status(status).json(body);
    }),
    alertWritten: onDocumentWritten(
      { ...options, document: 'users/{userId}/alerts/{slot}', retry: true },
      ({ params }) => syncArmedAlert(backend, params.userId, params.slot),
    ),
    maintenance: onSchedule({ ...options, schedule: 'every 1 minutes' }, () =>
      runMaintenance(backend),
    ),
  };
}
