import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { DEV_SECRETS } from '@/dev/environment';
import { createEmulatorBackend } from '@/dev/functions/emulator-backend';
import { appOperations } from '@/domain/contracts/app-operations';
import { bankOperations } from '@/domain/contracts/bank-operations';
import { createDispatcher } from '@/functions/callables/dispatcher';
import { handleFeedMessage } from '@/functions/feed/handler';
import { signFeedBody } from '@/functions/feed/signature';
import { buildTerms } from './builders';
import { createLocalBank } from './local-bank';

export function signFeedMessage(body, timeMs) {
  const [rawBody, timestamp] = [Buffer.from(JSON.stringify(body)), String(timeMs)];
  return {
    rawBody,
    timestamp,
    signature: signFeedBody(DEV_SECRETS.feedSecret, timestamp, rawBody),
  };
}

/**
 * Runs the real function handlers in this process, on an empty project of the Firestore
 * emulator and an in-process bank. The handlers share the bank's clock.
 */
export function createLocalServer(ports, { consumeRate } = {}) {
  const localBank = createLocalBank();
  const { bank, runControl } = localBank;
  const bankClient = mapValues(
    localBank.gateway,
    (runOperation, name) => async (request) =>
      bankOperations[name].reply.parse(runOperation(bankOperations[name].request.parse(request))),
  );
  const logs = [];
  const writeLog = (message, fields) => logs.push({ message, ...fields });
  const backend = {
    ...createEmulatorBackend(ports, bankClient, `demo-${randomUUID().slice(0, 8)}`),
    clock: bank,
    logger: { info: writeLog, warn: writeLog, error: writeLog },
  };
  const dispatchCall = createDispatcher(backend, consumeRate);

  async function callOperation({ userId, sessionId }, operation, request = {}) {
    const { callable, reply } = appOperations[operation];
    return reply.parse(
      await dispatchCall({
        callable,
        data: { operation, ...request },
        userId,
        sessionId,
        ipAddress: '127.0.0.1',
      }),
    );
  }

  async function signInCustomer(customerOptions = {}) {
    const customer = runControl('createCustomer', customerOptions);
    const { session } = await callOperation({}, 'signIn', { ...customer, language: 'en' });
    const callAsCustomer = (operation, request) => callOperation(session, operation, request);
    return {
      ...customer,
      session,
      callOperation: callAsCustomer,
      submitOrder: (terms = {}, clientOrderKey = randomUUID()) =>
        callAsCustomer('submitOrder', {
          clientOrderKey,
          terms: buildTerms({ accountId: customer.accountId, ...terms }),
        }),
      createVirtualPortfolio: (settings = {}) =>
        callAsCustomer('createVirtualPortfolio', {
          portfolioId: randomUUID(),
          name: 'Test',
          baseCurrency: 'ILS',
          startCash: '100000',
          accountId: null,
          ...settings,
        }),
    };
  }

  return {
    ...localBank,
    backend,
    bankClient,
    logs,
    dispatchCall,
    callOperation,
    signInCustomer,
    sendEvents: (events) => handleFeedMessage(backend, signFeedMessage({ events }, bank.now())),
    readCollection: async (path) =>
      (await backend.db.collection(path).get()).docs.map((document) => document.data()),
  };
}
