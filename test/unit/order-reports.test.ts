import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planOrderUpdate } from '@/domain/orders/report';
import { isValidTransition, listOrderFilters } from '@/domain/orders/status';
import { orderStatusSchema } from '@/domain/schemas/order';
import { buildFill, buildReport } from '../support/builders';

function applyReports(reports) {
  const stored = { order: undefined, fills: {} };
  for (const report of reports) {
    const update = planOrderUpdate(stored.order, report);
    stored.order = update?.order ?? stored.order;
    for (const fill of update?.fills ?? []) stored.fills[fill.id] = fill;
  }
  return stored;
}

test('a repeated fill counts once', () => {
  const first = buildFill({ quantity: '60', price: '11' });
  const second = buildFill({ id: 'fill-2', quantity: '40', price: '10', version: 3 });
  const { order, fills } = applyReports([
    buildReport({ version: 3, status: 'filled', fills: [first, second, first] }),
  ]);
  expect([order.filledQty, order.avgFillPrice, Object.keys(fills).length]).toEqual([
    '100',
    '10.6',
    2,
  ]);
});

test('a rejection of an older version does not undo a cancellation', () => {
  expect(
    applyReports([
      buildReport({ version: 3, status: 'cancelled' }),
      buildReport({ version: 2, status: 'rejected' }),
    ]).order.status,
  ).toBe('cancelled');
});

test('a corrected fill replaces the original', () => {
  const corrected = buildFill({ price: '49', version: 3 });
  expect(
    applyReports([
      buildReport({ version: 2, fills: [buildFill()] }),
      buildReport({ version: 3, fills: [corrected] }),
    ]).fills,
  ).toEqual({ 'fill-1': corrected });
});

test("any shuffling and repeating of an order's events ends in the same stored order", () => {
  // A step that reuses a fill index is a correction of that fill.
  const step = fc.record({
    status: fc.constantFrom(...orderStatusSchema.options),
    fillIndex: fc.option(fc.nat(4)),
    quantity: fc.integer({ min: 1, max: 20 }),
    price: fc.integer({ min: 1, max: 99 }),
  });
  const history = fc.array(step, { minLength: 1 }).map((steps) => {
    const fills = {};
    return steps.map(({ status, fillIndex, quantity, price }, index) => {
      if (fillIndex !== null)
        fills[fillIndex] = buildFill({
          id: `fill-${fillIndex}`,
          quantity: String(quantity),
          price: String(price),
          version: index + 1,
        });
      return buildReport({ status, version: index + 1, fills: Object.values(fills) });
    });
  });
  const deliveries = history.chain((reports) =>
    fc.tuple(
      fc.constant(reports),
      fc.shuffledSubarray([...reports, ...reports], { minLength: 2 * reports.length }),
    ),
  );
  fc.assert(
    fc.property(deliveries, ([ordered, shuffled]) => {
      expect(applyReports(shuffled)).toEqual(applyReports(ordered));
    }),
  );
});

test.each([
  ['pending', ['open', 'partiallyFilled', 'filled', 'rejected']],
  ['open', ['partiallyFilled', 'filled', 'cancelled', 'expired']],
  ['partiallyFilled', ['filled', 'cancelled', 'expired']],
  ['filled', []],
  ['cancelled', ['filled']],
  ['expired', ['filled']],
  ['rejected', []],
])('%s can move only to %j', (from, expectedStatuses) => {
  expect(
    orderStatusSchema.options.filter((to) => to !== from && isValidTransition(from, to)),
  ).toEqual(expectedStatuses);
});

test.each([
  ['pending', '0', ['open']],
  ['partiallyFilled', '40', ['open']],
  ['filled', '100', ['executed']],
  ['cancelled', '60', ['executed', 'cancelled']],
  ['expired', '0', ['cancelled']],
  ['rejected', '0', ['rejected']],
])('a %s order with %s filled is under %j', (status, filledQty, expectedFilters) => {
  expect(listOrderFilters(status, filledQty)).toEqual(expectedFilters);
});
