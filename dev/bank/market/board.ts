import { groupBy, mapValues, orderBy, uniq } from 'es-toolkit';
import { toInstant } from '@/domain/market/clock';
import { getRegion } from '@/domain/market/quotes';
import type { Board, MoverKind, Quote } from '@/domain/schemas/quote';
import { exchangeSchema, type Listing, type SecurityType } from '@/domain/schemas/security';
import { WELL_KNOWN_SECURITIES } from '../catalogue/populate';
import { buildSparklines } from './bars';
import { buildCalendar } from './instrument';
import type { Market } from './market';
import { buildQuote } from './quotes';

const MOVER_COUNT = 5;

function listWellKnown(type: SecurityType): Listing[] {
  return WELL_KNOWN_SECURITIES.map(({ listing }) => listing).filter(
    (listing) => listing.type === type,
  );
}

export function buildBoard(market: Market, timeMs: number, nowMs: number, delayed: boolean): Board {
  const getQuote = ({ id }: Listing): Quote =>
    buildQuote(market, market.getSecurity(id), timeMs, { delayed, withDepth: false });

  function rankMovers(listings: Listing[]): Record<MoverKind, Listing[]> {
    const rows = listings.map((listing) => {
      const { changePct, volume, lastPrice } = getQuote(listing);
      const turnover =
        volume * Number(lastPrice) * Number(market.getRate(listing.currency, timeMs));
      return { listing, gainers: Number(changePct), losers: -Number(changePct), active: turnover };
    });
    const selectTop = (kind: MoverKind): Listing[] =>
      orderBy(
        rows.filter((row) => row[kind] > 0),
        [kind],
        ['desc'],
      )
        .slice(0, MOVER_COUNT)
        .map(({ listing }) => listing);
    return {
      gainers: selectTop('gainers'),
      losers: selectTop('losers'),
      active: selectTop('active'),
    };
  }

  const indices = listWellKnown('index');
  const rates = listWellKnown('currency');
  const movers = mapValues(
    groupBy(listWellKnown('stock'), ({ exchange }) => getRegion(exchange)),
    rankMovers,
  );
  const moverListings = Object.values(movers).flatMap((lists) => Object.values(lists).flat());
  return {
    delayed,
    time: toInstant(timeMs),
    indices: groupBy(indices, ({ exchange }) => getRegion(exchange)),
    rates,
    movers,
    quotes: uniq([...indices, ...rates, ...moverListings]).map(getQuote),
    sparklines: buildSparklines(market, market.findSecurities(indices.map(({ id }) => id)), timeMs),
    calendars: exchangeSchema.options.map((exchange) =>
      buildCalendar(market, { id: exchange, exchange, type: 'stock' }, nowMs),
    ),
  };
}
