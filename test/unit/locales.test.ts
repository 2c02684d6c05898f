import { flattenObject, mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import * as limits from '@/domain/limits';
import { en } from '@/locales/en';
import { he } from '@/locales/he';

const listPlaceholders = (resources) =>
  mapValues(flattenObject(resources), (text) => text.match(/{{\w+}}/g)?.sort());

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(he)).toEqual(listPlaceholders(en));
});

test.each([
  ['portfolioLimit', limits.MAX_VIRTUAL_PORTFOLIOS],
  ['positionLimit', limits.MAX_VIRTUAL_POSITIONS],
  ['watchlistLimit', limits.MAX_WATCHLISTS],
  ['watchlistFull', limits.MAX_WATCHLIST_SIZE],
  ['alertLimit', limits.MAX_ALERTS],
])('the %s message states the limit of %i', (code, limit) => {
  expect([en, he].map(({ errors }) => Number(errors[code].match(/\d+/)))).toEqual([limit, limit]);
});
