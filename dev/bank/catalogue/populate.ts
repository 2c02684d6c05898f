import { toLocalDate } from '@/domain/market/clock';
import type { Market } from '../market/market';
import { generateDerivatives } from './derivatives';
import { listForeignSecurities } from './foreign';
import { generateMakams, generateSecurities } from './generated';
import { listIsraeliSecurities } from './israeli';
import { readReferenceSecurities } from './reference-data';

export interface CatalogueOptions {
  catalogueSize: number;
  /** When set, the lists in this directory replace the generated companies and funds. */
  referenceDirectory?: string;
}

export const WELL_KNOWN_SECURITIES = [...listIsraeliSecurities(), ...listForeignSecurities()];

export function populateCatalogue(
  market: Market,
  { catalogueSize, referenceDirectory }: CatalogueOptions,
  nowMs: number,
): void {
  const today = toLocalDate(nowMs);
  market.addSecurities([...WELL_KNOWN_SECURITIES, ...generateMakams(today)]);
  market.addSecurities(generateDerivatives(market, nowMs));
  const missingCount = Math.max(catalogueSize - market.securities.size, 0);
  market.addSecurities(
    referenceDirectory
      ? readReferenceSecurities(referenceDirectory)
      : generateSecurities(market.seed, missingCount, today),
  );
}
