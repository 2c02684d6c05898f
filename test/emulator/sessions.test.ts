import { expect } from 'vitest';
import { test } from './support/fixtures';

test('reads do not extend a session', async ({ server, customer }) => {
  server.runControl('advanceClock', { minutes: 14 });
  await customer.callOperation('getFundCategories');
  server.runControl('advanceClock', { minutes: 1 });
  await expect(customer.callOperation('getFundCategories')).rejects.toThrow('sessionExpired');
});

test('reported activity extends a session from the time of the touch', async ({
  server,
  customer,
}) => {
  server.runControl('advanceClock', { minutes: 10 });
  expect(await customer.callOperation('reportActivity', { idleMs: 60_000 })).toEqual({
    expiresAt: '2027-01-07T10:24:00.000Z',
  });
});

test('an active session ends after 12 hours', async ({ server, customer }) => {
  for (let elapsedMinutes = 0; elapsedMinutes < 12 * 60; elapsedMinutes += 12) {
    await customer.callOperation('reportActivity', { idleMs: 0 });
    server.runControl('advanceClock', { minutes: 12 });
  }
  await expect(customer.callOperation('getFundCategories')).rejects.toThrow('sessionExpired');
});
