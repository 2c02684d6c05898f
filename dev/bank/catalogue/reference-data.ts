import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { SecurityType } from '@/domain/schemas/security';
import { hashText, sampleRange } from '../random';
import { createForeignSecurity } from './foreign';
import { FUND_CATEGORIES } from './fund-categories';
import { createSecurity, createTaseListing, type SimulatedSecurity } from './security';

export function readCsv<Column extends string>(
  directory: string,
  fileName: string,
): Record<Column, string>[] {
  return Papa.parse<Record<Column, string>>(readFileSync(join(directory, fileName), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

function parseTypeCode(typeCode: string): SecurityType {
  if (typeCode.startsWith('4')) return 'etf';
  if (/^(01|12)/.test(typeCode)) return 'stock';
  return /^(02|13)/.test(typeCode) ? 'option' : 'bond';
}

function readTaseSecurities(directory: string): SimulatedSecurity[] {
  return readCsv<'number' | 'isin' | 'symbol' | 'name' | 'typeCode'>(
    directory,
    'tase-securities.csv',
  ).map(({ number, isin, symbol, name, typeCode }) => {
    const listing = {
      ...createTaseListing(parseTypeCode(typeCode), number, symbol, name, name),
      isin,
    };
    return createSecurity(
      listing,
      listing.type === 'bond' ? 100 : sampleRange(hashText(number), 0, 200, 9000),
    );
  });
}

function readFunds(directory: string): SimulatedSecurity[] {
  return readCsv<'number' | 'isin' | 'name' | 'category' | 'fundType'>(
    directory,
    'tase-funds.csv',
  ).map(({ number, isin, name, category, fundType }) => {
    const listing = {
      ...createTaseListing(fundType === 'Closed ETF' ? 'etf' : 'fund', number, number, name, name),
      isin,
    };
    const categoryId = FUND_CATEGORIES.find(
      (candidate) => candidate.name.toLowerCase() === category.toLowerCase(),
    )?.id;
    return createSecurity(listing, sampleRange(hashText(number), 0, 100, 320), { categoryId });
  });
}

/** Reads tase-securities.csv, tase-funds.csv and sp500.csv. See docs/development.md. */
export function readReferenceSecurities(directory: string): SimulatedSecurity[] {
  const securities = new Map(
    readTaseSecurities(directory).map((security) => [security.listing.id, security]),
  );
  for (const fund of readFunds(directory)) {
    // An exchange-traded fund is in both lists: one has its Hebrew name, the other its English name.
    const traded = securities.get(fund.listing.id);
    securities.set(
      fund.listing.id,
      traded ? { ...fund, listing: { ...traded.listing, name: fund.listing.name } } : fund,
    );
  }
  const usShares = readCsv<'symbol' | 'name' | 'price'>(directory, 'sp500.csv').map(
    ({ symbol, name, price }) => createForeignSecurity('NYSE', [symbol, name, name, Number(price)]),
  );
  return [...securities.values(), ...usShares];
}
