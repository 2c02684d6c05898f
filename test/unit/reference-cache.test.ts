import { expect, test, vi } from 'vitest';
import { cacheReferenceData } from '@/functions/bank/reference-cache';

const SHARES = { categoryId: 'shares' };

test('the bank is asked once for each category', async () => {
  const getFunds = vi.fn(async (request) => request);
  const trading = cacheReferenceData({ getFunds });
  const requests = [SHARES, SHARES, { categoryId: 'bonds' }];
  expect(await Promise.all(requests.map(trading.getFunds))).toEqual(requests);
  expect(getFunds).toHaveBeenCalledTimes(2);
});

test('a failed request is sent again', async () => {
  const getFunds = vi.fn(async (request) => request).mockRejectedValueOnce(new Error('Outage'));
  const trading = cacheReferenceData({ getFunds });
  await expect(trading.getFunds(SHARES)).rejects.toThrow('Outage');
  expect(await trading.getFunds(SHARES)).toEqual(SHARES);
});
