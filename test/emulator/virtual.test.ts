import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { LEUMI_ID } from '../support/builders';
import { test as baseTest } from './support/fixtures';

const test = baseTest.extend('virtual', async ({ server, customer }) => {
  const { id: portfolioId } = await customer.createVirtualPortfolio();
  const path = `users/${customer.customerId}/virtualPortfolios`;
  return {
    portfolioId,
    placeTrade: (terms) =>
      customer.callOperation('placeVirtualTrade', {
        portfolioId,
        tradeId: randomUUID(),
        securityId: LEUMI_ID,
        side: 'buy',
        quantity: '10',
        ...terms,
      }),
    readPortfolios: () => server.readCollection(path),
    readTrades: () => server.readCollection(`${path}/${portfolioId}/trades`),
  };
});

test('racing devices cannot create an eleventh portfolio', async ({ customer, virtual }) => {
  for (const index of range(8))
    await customer.createVirtualPortfolio({ name: `Portfolio ${index}` });
  const results = await Promise.allSettled(range(3).map(() => customer.createVirtualPortfolio()));
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    'portfolioLimit',
    'portfolioLimit',
  ]);
  expect(await virtual.readPortfolios()).toHaveLength(10);
});

test('a retried trade applies once', async ({ virtual }) => {
  const tradeId = randomUUID();
  await Promise.all(range(3).map(() => virtual.placeTrade({ tradeId })));
  expect(await virtual.readPortfolios()).toMatchObject([{ cash: '99500' }]);
});

test('a virtual trade places no order', async ({ server, virtual }) => {
  await virtual.placeTrade();
  expect(server.bank.orders.records.size).toBe(0);
});

test('parallel buys cannot overspend', async ({ virtual }) => {
  await Promise.allSettled(range(4).map(() => virtual.placeTrade({ quantity: '800' })));
  expect(await virtual.readPortfolios()).toMatchObject([{ cash: '20000' }]);
});

test('parallel sales cannot oversell', async ({ virtual }) => {
  await virtual.placeTrade();
  await Promise.allSettled(range(4).map(() => virtual.placeTrade({ side: 'sell', quantity: '6' })));
  expect(await virtual.readPortfolios()).toMatchObject([{ positions: [{ quantity: '4' }] }]);
});

test('a foreign trade converts at a rate that it stores', async ({ server, virtual }) => {
  server.runControl('setPrice', { securityId: 'US-AAPL', price: '100' });
  server.runControl('setPrice', { securityId: 'FX-USD', price: '3.8' });
  expect((await virtual.placeTrade({ securityId: 'US-AAPL' })).rate).toBe('3.8');
  expect(await virtual.readPortfolios()).toMatchObject([{ cash: '96200' }]);
});

test('a sale right after a split can sell the new units', async ({ server, virtual }) => {
  await virtual.placeTrade();
  server.runControl('advanceClock', { minutes: 1 });
  server.runControl('splitSecurity', { securityId: LEUMI_ID, ratio: '4' });
  await virtual.placeTrade({ side: 'sell', quantity: '40' });
  expect(await virtual.readPortfolios()).toMatchObject([{ cash: '100000', positions: [] }]);
});

test('adjusting applies a split to a stored position', async ({ server, customer, virtual }) => {
  await virtual.placeTrade();
  server.runControl('advanceClock', { minutes: 1 });
  server.runControl('splitSecurity', { securityId: LEUMI_ID, ratio: '4' });
  await customer.callOperation('adjustVirtualPortfolios');
  expect(await virtual.readPortfolios()).toMatchObject([
    { positions: [{ quantity: '40', avgCost: '12.5' }] },
  ]);
});

test('deleting a portfolio removes its trades', async ({ customer, virtual }) => {
  await virtual.placeTrade();
  await customer.callOperation('deleteVirtualPortfolio', { portfolioId: virtual.portfolioId });
  expect([await virtual.readPortfolios(), await virtual.readTrades()]).toEqual([[], []]);
});
