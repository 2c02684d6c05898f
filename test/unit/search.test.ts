import { expect, test } from 'vitest';
import { WELL_KNOWN_SECURITIES } from '@/dev/bank/catalogue/populate';
import { createSecuritySearch } from '@/domain';

const TEVA_BOND = {
  id: 'teva-bond',
  symbol: 'TEVA.B1',
  name: 'Teva Bond 1',
  nameHe: 'טבע אגח 1',
  type: 'bond',
};
const { search } = createSecuritySearch([
  TEVA_BOND,
  ...WELL_KNOWN_SECURITIES.map(({ listing }) => listing),
]);

test.each([
  ['ת"א 35', '142'],
  ['ת״א 35', '142'],
  ['תא 35', '142'],
  ['ta35', '142'],
  ["ת''א-35", '142'],
  ['טֶבַע', '629014'],
  ['629014', '629014'],
  ['00629014', '629014'],
  ['\u200f629014 ', '629014'],
  ['6290', '629014'],
  ['IL0006290147', '629014'],
  ['teva', '629014'],
  ['tev', '629014'],
  ['ktunh', '604611'],
  ['lemui', '604611'],
  ['לאומ', '604611'],
  ['בנק לאומי', '604611'],
  ['bank leumi', '604611'],
  ['הפועלים', '662577'],
  ['שפפךק', 'US-AAPL'],
  ['microsft', 'US-MSFT'],
  ['brk b', 'US-BRK.B'],
  ['BRK.B', 'US-BRK.B'],
  ['mcdonalds', 'US-MCD'],
  ['loreal', 'FR-OR'],
  ["צ'ק פוינט", 'US-CHKP'],
  ['איי סי אל', '281014'],
  ['v', 'US-V'],
])('%j finds %s first', (query, expectedId) => {
  expect(search(query)[0]?.id).toBe(expectedId);
});

test('a type filter keeps only that type', () => {
  expect(search('teva', 'bond')).toEqual([TEVA_BOND]);
});

test.each(['', '   ', '***', 'zzzzzzzzzz', '629015'])('%j finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});
