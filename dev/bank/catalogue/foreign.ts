import { getRateSecurityId } from '@/domain/money/exchange-rate';
import type { Currency } from '@/domain/schemas/primitives';
import type { Exchange, Listing } from '@/domain/schemas/security';
import { createSecurity, type SimulatedSecurity } from './security';

type ForeignExchange = Exclude<Exchange, 'TASE'>;
type Row = [
  symbol: string,
  name: string,
  nameHe: string,
  price: number,
  overrides?: Partial<Listing>,
];

const INDEX: Partial<Listing> = { type: 'index', quoteUnit: 'points' };
const ETF: Partial<Listing> = { type: 'etf', quoteUnit: 'whole' };

const MARKETS: Record<ForeignExchange, { idPrefix: string; currency: Currency; rows: Row[] }> = {
  NYSE: {
    idPrefix: 'US',
    currency: 'USD',
    rows: [
      ['SPX', 'S&P 500', 'S&P 500', 6850, INDEX],
      ['DJI', 'Dow Jones', 'דאו ג׳ונס', 47600, INDEX],
      ['SPY', 'SPDR S&P 500 ETF', 'קרן סל SPDR S&P 500', 683, ETF],
      ['BRK.B', 'Berkshire Hathaway B', 'ברקשייר האת׳וויי', 498],
      ['MCD', "McDonald's", 'מקדונלד׳ס', 308],
      ['JPM', 'JPMorgan Chase', 'ג׳יי.פי מורגן', 312],
      ['V', 'Visa', 'ויזה', 344],
      ['KO', 'Coca-Cola', 'קוקה-קולה', 71],
      ['DIS', 'Walt Disney', 'דיסני', 112],
      ['XOM', 'Exxon Mobil', 'אקסון מוביל', 118],
      ['LLY', 'Eli Lilly', 'אלי לילי', 940],
      ['NKE', 'Nike', 'נייקי', 66],
      ['BA', 'Boeing', 'בואינג', 214],
    ],
  },
  NASDAQ: {
    idPrefix: 'US',
    currency: 'USD',
    rows: [
      ['NDX', 'Nasdaq 100', 'נאסד״ק 100', 25400, INDEX],
      ['QQQ', 'Invesco QQQ ETF', 'קרן סל Invesco QQQ', 618, ETF],
      ['AAPL', 'Apple', 'אפל', 268],
      ['MSFT', 'Microsoft', 'מיקרוסופט', 492],
      ['NVDA', 'Nvidia', 'אנבידיה', 186],
      ['AMZN', 'Amazon', 'אמזון', 231],
      ['GOOGL', 'Alphabet A', 'אלפבית (גוגל)', 305],
      ['META', 'Meta Platforms', 'מטא', 655],
      ['TSLA', 'Tesla', 'טסלה', 438],
      ['NFLX', 'Netflix', 'נטפליקס', 104],
      ['INTC', 'Intel', 'אינטל', 39],
      ['CHKP', 'Check Point', 'צ׳ק פוינט', 192],
      ['WIX', 'Wix', 'וויקס', 108],
      ['MNDY', 'monday.com', 'מאנדיי', 152],
      ['MBLY', 'Mobileye', 'מובילאיי', 12],
    ],
  },
  EU_LSE: {
    idPrefix: 'GB',
    currency: 'GBP',
    rows: [
      ['UKX', 'FTSE 100', 'פוטסי 100', 9720, INDEX],
      [
        'CSPX',
        'iShares Core S&P 500 ETF',
        'קרן סל iShares S&P 500',
        732,
        { ...ETF, currency: 'USD' },
      ],
      ['VUSA', 'Vanguard S&P 500 ETF', 'קרן סל Vanguard S&P 500', 97, ETF],
      ['SHEL', 'Shell', 'של', 2760],
      ['HSBA', 'HSBC', 'אייץ׳.אס.בי.סי', 1080],
      ['AZN', 'AstraZeneca', 'אסטרהזניקה', 13500],
      ['ULVR', 'Unilever', 'יוניליוור', 4620],
      ['BP', 'BP', 'בי.פי', 446],
    ],
  },
  EU_XETRA: {
    idPrefix: 'DE',
    currency: 'EUR',
    rows: [
      ['DAX', 'DAX', 'דאקס', 24100, INDEX],
      ['SAP', 'SAP', 'סאפ', 214],
      ['SIE', 'Siemens', 'סימנס', 236],
      ['ALV', 'Allianz', 'אליאנץ', 372],
      ['BMW', 'BMW', 'ב.מ.וו', 91],
    ],
  },
  EU_PARIS: {
    idPrefix: 'FR',
    currency: 'EUR',
    rows: [
      ['PX1', 'CAC 40', 'קאק 40', 8120, INDEX],
      ['MC', 'LVMH', 'לואי ויטון (LVMH)', 622],
      ['OR', "L'Oréal", 'לוריאל', 371],
      ['AIR', 'Airbus', 'איירבוס', 199],
      ['TTE', 'TotalEnergies', 'טוטאל אנרג׳יס', 56],
    ],
  },
  EU_AMSTERDAM: {
    idPrefix: 'NL',
    currency: 'EUR',
    rows: [
      ['AEX', 'AEX', 'AEX אמסטרדם', 948, INDEX],
      ['ASML', 'ASML', 'איי.אס.אם.אל', 912],
      ['HEIA', 'Heineken', 'הייניקן', 70],
      ['INGA', 'ING Group', 'קבוצת ING', 23],
    ],
  },
  EU_SIX: {
    idPrefix: 'CH',
    currency: 'CHF',
    rows: [
      ['SMI', 'SMI', 'SMI ציריך', 12900, INDEX],
      ['NESN', 'Nestlé', 'נסטלה', 79],
      ['NOVN', 'Novartis', 'נוברטיס', 106],
      ['UBSG', 'UBS Group', 'יו.בי.אס', 33],
    ],
  },
};

const RATES: [currency: Currency, name: string, nameHe: string, rate: number][] = [
  ['USD', 'US dollar', 'דולר אמריקאי', 3.4],
  ['EUR', 'Euro', 'אירו', 3.92],
  ['GBP', 'Pound sterling', 'ליש״ט', 4.55],
  ['CHF', 'Swiss franc', 'פרנק שווייצרי', 4.2],
];

export function createForeignSecurity(
  exchange: ForeignExchange,
  [symbol, name, nameHe, price, overrides]: Row,
): SimulatedSecurity {
  const { idPrefix, currency } = MARKETS[exchange];
  const quoteUnit = exchange === 'EU_LSE' ? 'pence' : 'whole';
  return createSecurity(
    {
      id: `${idPrefix}-${symbol}`,
      symbol,
      name,
      nameHe,
      type: 'stock',
      exchange,
      currency,
      quoteUnit,
      ...overrides,
    },
    price,
  );
}

export function listForeignSecurities(): SimulatedSecurity[] {
  const listed = Object.entries(MARKETS).flatMap(([exchange, { rows }]) =>
    rows.map((row) => createForeignSecurity(exchange as ForeignExchange, row)),
  );
  for (const etf of listed.filter(({ listing }) => listing.type === 'etf'))
    etf.trackedId = etf.listing.symbol === 'QQQ' ? 'US-NDX' : 'US-SPX';

  const rates = RATES.map(([currency, name, nameHe, rate]) =>
    createSecurity(
      {
        id: getRateSecurityId(currency),
        symbol: `${currency}/ILS`,
        name,
        nameHe,
        type: 'currency',
        exchange: 'TASE',
        currency: 'ILS',
        quoteUnit: 'whole',
      },
      rate,
    ),
  );
  return [...listed, ...rates];
}
