import Big from 'big.js';
import { range } from 'es-toolkit';
import { DAY_MS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import { floorToStep, toDecimal } from '@/domain/money/decimal';
import type { Contract, DerivativeKind, Listing } from '@/domain/schemas/security';
import { findLatestSession, getRealSchedule, type Session } from '../market/calendars';
import type { Market } from '../market/market';
import { hashText, sampleRange } from '../random';
import { createSecurity, type SimulatedSecurity } from './security';

interface SeriesDefinition {
  underlyingId: string;
  multiplier: string;
  strikeStep: string;
  strikeCount: number;
  kinds: DerivativeKind[];
}

const SERIES: SeriesDefinition[] = [
  {
    underlyingId: '142',
    multiplier: '50',
    strikeStep: '20',
    strikeCount: 31,
    kinds: ['call', 'put', 'future'],
  },
  { underlyingId: '137', multiplier: '50', strikeStep: '20', strikeCount: 0, kinds: ['future'] },
  {
    underlyingId: 'FX-USD',
    multiplier: '10000',
    strikeStep: '0.02',
    strikeCount: 11,
    kinds: ['call', 'put'],
  },
  {
    underlyingId: 'FX-EUR',
    multiplier: '10000',
    strikeStep: '0.02',
    strikeCount: 11,
    kinds: ['call', 'put', 'future'],
  },
  {
    underlyingId: '629014',
    multiplier: '100',
    strikeStep: '2',
    strikeCount: 9,
    kinds: ['call', 'put'],
  },
  {
    underlyingId: '604611',
    multiplier: '100',
    strikeStep: '1',
    strikeCount: 9,
    kinds: ['call', 'put'],
  },
];

const WEEKS_TO_EXPIRY = [1, 4, 8, 12];
const FIRST_CONTRACT_NUMBER = 85_000_000;
const KIND_NAMES = {
  call: ['Call', 'רכש'],
  put: ['Put', 'מכר'],
  future: ['Future', 'חוזה'],
} as const;

/** Contracts expire on a Friday's opening, or on the last opening before a closed Friday. */
function listExpirySessions(nowMs: number): Session[] {
  const schedule = getRealSchedule({ exchange: 'TASE', type: 'option' });
  const daysToSaturday = 6 - new Date(nowMs).getUTCDay();
  const saturdayMs = (Math.floor(nowMs / DAY_MS) + daysToSaturday) * DAY_MS;
  return WEEKS_TO_EXPIRY.map((weeks) =>
    findLatestSession(schedule, saturdayMs + weeks * 7 * DAY_MS),
  );
}

function createContractListing(
  { kind, underlying, strike, expiry }: Contract,
  number: string,
): Listing {
  const [kindName, kindNameHe] = KIND_NAMES[kind];
  const terms = [strike, `${expiry.slice(8)}/${expiry.slice(5, 7)}`].filter(Boolean).join(' ');
  return {
    id: number,
    number,
    symbol: `${underlying.symbol} ${kindName[0]}${strike ?? ''}`,
    name: `${underlying.name} ${kindName} ${terms}`,
    nameHe: `${underlying.nameHe} ${kindNameHe} ${terms}`,
    type: kind === 'future' ? 'future' : 'option',
    exchange: 'TASE',
    currency: 'ILS',
    quoteUnit: 'whole',
  };
}

function listContracts(
  market: Market,
  { underlyingId, multiplier, strikeStep, strikeCount, kinds }: SeriesDefinition,
  session: Session,
  nowMs: number,
): Contract[] {
  const underlying = market.getSecurity(underlyingId);
  const centre = floorToStep(market.getPrice(underlying, nowMs), strikeStep);
  const strikes = range(strikeCount).map((index) =>
    toDecimal(centre.plus(Big(strikeStep).times(index - (strikeCount - 1) / 2))),
  );
  return kinds.flatMap((kind) =>
    (kind === 'future' ? [null] : strikes).map((strike, index) => ({
      kind,
      underlying: underlying.listing,
      strike,
      expiry: session.date,
      expiresAt: toInstant(session.openMs),
      multiplier,
      openInterest: Math.floor(
        sampleRange(hashText(`${underlyingId}${kind}${session.date}`), index, 40, 9000),
      ),
      interestRate: 0.04,
      dividendYield: 0,
    })),
  );
}

export function generateDerivatives(market: Market, nowMs: number): SimulatedSecurity[] {
  const sessions = listExpirySessions(nowMs);
  return SERIES.flatMap((series) =>
    sessions.flatMap((session) => listContracts(market, series, session, nowMs)),
  ).map((contract, index) =>
    createSecurity(createContractListing(contract, String(FIRST_CONTRACT_NUMBER + index)), 0, {
      contract,
    }),
  );
}
