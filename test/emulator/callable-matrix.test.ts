import { flattenObject, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { describe, expect, vi } from 'vitest';
import {
  appOperations,
  publicOperations,
  sessionOperations,
} from '@/domain/contracts/app-operations';
import { CALLS_PER_MINUTE, MAX_REQUEST_BYTES } from '@/domain/limits';
import { createLocalServer } from '../support/local-server';
import { EMULATOR_TEST_PORTS } from '../support/ports';
import { test } from './support/fixtures';
import { prepareValidRequests } from '../support/valid-requests';

const shared = createLocalServer(EMULATOR_TEST_PORTS);
const expired = await shared.signInCustomer();
shared.runControl('advanceClock', { minutes: 16 });
const [owner, other, revoked] = [
  await shared.signInCustomer(),
  await shared.signInCustomer(),
  await shared.signInCustomer(),
];
await revoked.callOperation('signOut');
const requests = await prepareValidRequests(shared, owner);

const getErrorCode = (call) =>
  call.then(
    () => null,
    (error) => error.details.code,
  );
const listFields = (operation) => Object.keys(flattenObject(requests[operation]));
const replaceField = (operation, field, value) =>
  set(structuredClone(requests[operation]), field, value);
const operationNames = Object.keys(sessionOperations);

test('the valid request of every operation succeeds', async ({ server, customer }) => {
  const errorCodes = {};
  for (const [operation, request] of Object.entries(await prepareValidRequests(server, customer))) {
    errorCodes[operation] = await getErrorCode(customer.callOperation(operation, request));
  }
  expect(errorCodes).toEqual(
    Object.fromEntries(operationNames.map((operation) => [operation, null])),
  );
});

describe.each(operationNames)('%s', (operation) => {
  test.each([
    ['no token', {}],
    ['a token without a session', { userId: owner.customerId }],
    ['an expired session', expired.session],
    ['a revoked session', revoked.session],
    ["another customer's session", { ...other.session, userId: owner.customerId }],
    ['a session id with a slash', { ...owner.session, sessionId: 'a/b/c' }],
  ])('refuses %s', async (_title, token) => {
    expect(await getErrorCode(shared.callOperation(token, operation, requests[operation]))).toBe(
      'sessionExpired',
    );
  });

  // sizeOrder takes no quantity, and ignores one.
  test.each(
    listFields(operation).filter(
      (field) => operation !== 'sizeOrder' || field !== 'terms.quantity',
    ),
  )('refuses a malformed %s', async (field) => {
    expect(
      await getErrorCode(
        owner.callOperation(operation, replaceField(operation, field, { unexpected: true })),
      ),
    ).toBe('invalidInput');
  });

  test.each(listFields(operation).filter((field) => /Id$|Ids|Key$/.test(field)))(
    'refuses a slash in %s',
    async (field) => {
      expect(
        await getErrorCode(
          owner.callOperation(operation, replaceField(operation, field, '../users/other')),
        ),
      ).toBe('invalidInput');
    },
  );
});

const ownedOperations = operationNames.filter((operation) =>
  listFields(operation).some((field) => /(account|order|portfolio)Id$/.test(field)),
);

test.each(ownedOperations.filter((operation) => operation !== 'deleteVirtualPortfolio'))(
  "%s refuses another customer's account, order or portfolio",
  async (operation) => {
    expect(await getErrorCode(other.callOperation(operation, requests[operation]))).toMatch(
      /^(forbidden|notFound)$/,
    );
  },
);

test("deleteVirtualPortfolio leaves another customer's portfolio", async () => {
  await other.callOperation('deleteVirtualPortfolio', requests.deleteVirtualPortfolio);
  expect(await shared.readCollection(`users/${owner.customerId}/virtualPortfolios`)).toHaveLength(
    1,
  );
});

test.each(Object.keys(appOperations))('%s refuses an oversized request', async (operation) => {
  expect(
    await getErrorCode(
      owner.callOperation(operation, {
        ...requests[operation],
        padding: 'x'.repeat(MAX_REQUEST_BYTES),
      }),
    ),
  ).toBe('tooLarge');
});

test.each(Object.keys(publicOperations))('%s refuses an empty request', async (operation) => {
  expect(await getErrorCode(shared.callOperation({}, operation, {}))).toBe('invalidInput');
});

test.each([[null], ['text'], [{ operation: 'constructor' }], [{ operation: 'signIn' }]])(
  'the market callable refuses the body %j',
  async (data) => {
    expect(
      await getErrorCode(shared.dispatchCall({ callable: 'market', data, ...owner.session })),
    ).toBe('invalidInput');
  },
);

test('an unexpected error reveals only a request id', async ({ server, customer }) => {
  vi.spyOn(server.bankClient, 'getFundCategories').mockRejectedValue(
    new Error('connection string'),
  );
  const error = await customer.callOperation('getFundCategories').catch((failure) => failure);
  expect(error.toJSON()).toEqual({
    status: 'INTERNAL',
    message: 'internal',
    details: { code: 'internal', requestId: server.logs.at(-1).requestId },
  });
});

describe('past the rate limit for commands', () => {
  const exhaustLimit = (customer, operation) =>
    Promise.all(
      range(CALLS_PER_MINUTE.command).map(() => getErrorCode(customer.callOperation(operation))),
    );

  test('an order is refused', async ({ customer }) => {
    await exhaustLimit(customer, 'submitOrder');
    expect(await getErrorCode(customer.submitOrder())).toBe('rateLimited');
  });

  test('a cancellation still goes through', async ({ server, customer }) => {
    const { cancelOrder } = await prepareValidRequests(server, customer);
    await Promise.all(
      ['submitOrder', 'cancelOrder'].map((operation) => exhaustLimit(customer, operation)),
    );
    expect((await customer.callOperation('cancelOrder', cancelOrder)).outcome).toBe('requested');
  });
});
