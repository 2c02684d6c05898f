import { describe, expect, test } from 'vitest';
import { readCsv, readReferenceSecurities } from '@/dev/bank/catalogue/reference-data';
import { getRealSchedule } from '@/dev/bank/market/calendars';
import { createSecuritySearch, optionValue } from '@/domain';
import { DAY_MS } from '@/domain/limits';

const directory = process.env.REFERENCE_DATA_DIR;

function indexReferenceListings() {
  const listings = readReferenceSecurities(directory).map(({ listing }) => listing);
  return { listings, ...createSecuritySearch(listings) };
}

describe.skipIf(!directory)('against public reference data', () => {
  test('every security number finds its listing first', () => {
    const { listings, search } = indexReferenceListings();
    const numbered = listings.filter(({ number }) => number);
    expect(numbered).toHaveLength(3872);
    expect(numbered.filter((listing) => search(listing.number)[0] !== listing)).toEqual([]);
  });

  test('at least 99% of exact names are in the first three results', () => {
    const { listings, search } = indexReferenceListings();
    const outcomes = listings.flatMap((listing) =>
      [...new Set([listing.name, listing.nameHe])].map((name) =>
        search(name).slice(0, 3).includes(listing),
      ),
    );
    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.99);
  });

  test('option values are within the tabulated tolerance', () => {
    const rows = readCsv(directory, 'option-values.csv');
    const mismatches = rows.filter(({ type, spot, strike, r, q, t, vol, value, tol }) => {
      const inputs = {
        kind: type.toLowerCase(),
        spot: Number(spot),
        strike: Number(strike),
        rate: Number(r),
        dividendYield: Number(q),
        years: Number(t),
        volatility: Number(vol),
      };
      return !(Math.abs(optionValue(inputs) - Number(value)) <= Number(tol));
    });
    expect([rows.length, mismatches]).toEqual([37, []]);
  });

  test("the simulated TASE calendar has 2026's trading days and opening times", () => {
    const schedule = getRealSchedule({ exchange: 'TASE', type: 'stock' });
    const sessions = Array.from({ length: 361 }, (_, offset) =>
      schedule(Date.parse('2026-01-05') / DAY_MS + offset),
    ).filter(Boolean);
    expect(sessions.map(({ date, openMs }) => [date, openMs])).toEqual(
      readCsv(directory, 'tase-sessions-2026.csv').map(({ date, openUtc }) => [
        date,
        Date.parse(openUtc),
      ]),
    );
  });
});
