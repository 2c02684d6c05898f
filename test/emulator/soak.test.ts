import { expect, test } from 'vitest';
import { runSoak } from '../soak/soak';
import { EMULATOR_TEST_PORTS } from '../support/ports';

const runShortSoak = (settings) =>
  runSoak(EMULATOR_TEST_PORTS, { orderCount: 120, customerCount: 20, seed: 1, ...settings });

test('a short soak loses, doubles and mismatches nothing', async () => {
  const result = await runShortSoak({ orderCount: 300 });
  expect(result).toMatchObject({ orders: 300, lost: 0, duplicated: 0, mismatched: 0 });
  expect(result.placedCount).toBeGreaterThan(150);
});

test('the soak detects doubled orders when deduplication is taken out', async () => {
  expect((await runShortSoak({ without: 'deduplication' })).duplicated).toBeGreaterThan(0);
});

test('the soak detects stale orders when reconciliation is taken out', async () => {
  expect((await runShortSoak({ without: 'reconciliation' })).mismatched).toBeGreaterThan(0);
});
