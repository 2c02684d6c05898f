import { randomUUID } from 'node:crypto';
import { AsyncLocalStorage } from 'node:async_hooks';
import { AppError } from '@/domain/contracts/errors';

const ORDER_OPERATIONS = [
  'quoteOrder',
  'placeOrder',
  'closeOrderKey',
  'getOrder',
  'cancelOrder',
  'modifyOrder',
];
const BANK_FAULT_RATE = 0.03;

/** A submission has four effects (claim, quote, place, store) and can crash before or after each. */
export const CRASH_POINT_COUNT = 8;

/** Injects bank faults and process crashes into a local server. */
export function injectFaults({ backend, bankClient }, getRandom, countFault) {
  const crashPlans = new AsyncLocalStorage();
  const lateRequests = [];
  let isEnabled = true;

  // A crashed process runs no catch block, so its call is left pending forever.
  async function passCrashPoint() {
    const plan = crashPlans.getStore();
    if (!plan || plan.pointsLeft-- > 0) return;
    plan.reportCrash();
    await new Promise(() => undefined);
  }

  async function runEffect(applyEffect) {
    await passCrashPoint();
    const result = await applyEffect();
    await passCrashPoint();
    return result;
  }

  const bankFaults = {
    'bank error': () => undefined,
    'lost bank reply': (callBank) => callBank(),
    'bank timeout with late arrival': (callBank) => lateRequests.push(callBank),
  };

  async function callUnreliableBank(callBank) {
    const fault = isEnabled && Object.keys(bankFaults)[Math.floor(getRandom() / BANK_FAULT_RATE)];
    if (!fault) return callBank();
    countFault(fault);
    await bankFaults[fault](callBank);
    throw new AppError('bankUnavailable');
  }

  for (const name of ORDER_OPERATIONS) {
    const callBank = bankClient[name];
    bankClient[name] = (request) => runEffect(() => callUnreliableBank(() => callBank(request)));
  }

  const createBatch = backend.db.batch.bind(backend.db);
  backend.db.batch = () => {
    const batch = createBatch();
    const commitBatch = batch.commit.bind(batch);
    return Object.assign(batch, { commit: () => runEffect(commitBatch) });
  };

  return {
    runWithCrash: (pointIndex, runCall) =>
      new Promise((resolve, reject) => {
        function reportCrash() {
          countFault(`crash at point ${pointIndex}`);
          reject(new Error('Process crashed'));
        }
        crashPlans.run({ pointsLeft: pointIndex, reportCrash }, runCall).then(resolve, reject);
      }),
    deliverLateRequests: () => Promise.all(lateRequests.splice(0).map((callBank) => callBank())),
    disableFaults: () => (isEnabled = false),
  };
}

/** Makes the server's key claim always succeed and the bank see a new key each time. */
export function removeDeduplication({ backend, bankClient }) {
  const createBatch = backend.db.batch.bind(backend.db);
  backend.db.batch = () => {
    const batch = createBatch();
    const createDocument = batch.create.bind(batch);
    return Object.assign(batch, {
      create: (reference, data) =>
        reference.parent.id === 'orderKeys'
          ? batch.set(reference, data)
          : createDocument(reference, data),
    });
  };
  const { placeOrder } = bankClient;
  const seenKeys = new Set();
  bankClient.placeOrder = (request) => {
    const clientOrderKey = seenKeys.has(request.clientOrderKey)
      ? randomUUID()
      : request.clientOrderKey;
    seenKeys.add(clientOrderKey);
    return placeOrder({ ...request, clientOrderKey });
  };
}
