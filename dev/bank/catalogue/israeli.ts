import { createSecurity, createTaseListing, type SimulatedSecurity } from './security';

// Names and numbers are real; prices, in agorot, are only starting levels for the simulation.
type Row = [number: string, symbol: string, name: string, nameHe: string, price: number];

const SHARES: Row[] = [
  ['629014', 'TEVA', 'Teva', 'טבע', 7820],
  ['604611', 'LUMI', 'Leumi', 'לאומי', 4645],
  ['662577', 'POLI', 'Hapoalim', 'פועלים', 5210],
  ['691212', 'DSCT', 'Discount Bank', 'דיסקונט', 3250],
  ['695437', 'MZTF', 'Mizrahi Tefahot', 'מזרחי טפחות', 21400],
  ['593038', 'FIBI', 'First International Bank', 'הבינלאומי', 23900],
  ['273011', 'NICE', 'NICE', 'נייס', 48600],
  ['1081124', 'ESLT', 'Elbit Systems', 'אלביט מערכות', 162000],
  ['281014', 'ICL', 'ICL Group', 'איי.סי.אל', 2080],
  ['230011', 'BEZQ', 'Bezeq', 'בזק', 648],
  ['1119478', 'AZRG', 'Azrieli Group', 'קבוצת עזריאלי', 33500],
  ['323014', 'MLSR', 'Melisron', 'מליסרון', 39800],
  ['1082379', 'TSEM', 'Tower Semiconductor', 'טאואר', 26400],
  ['1084557', 'NVMI', 'Nova', 'נובה', 98500],
  ['1095264', 'CAMT', 'Camtek', 'קמטק', 35200],
  ['767012', 'PHOE', 'Phoenix Financial', 'הפניקס', 12300],
  ['585018', 'HARL', 'Harel Insurance', 'הראל השקעות', 10900],
  ['224014', 'CLIS', 'Clal Insurance', 'כלל עסקי ביטוח', 17400],
  ['566018', 'MMHD', 'Menora Mivtachim', 'מנורה מבטחים', 31200],
  ['777037', 'SAE', 'Shufersal', 'שופרסל', 3960],
  ['746016', 'STRS', 'Strauss Group', 'שטראוס', 9150],
  ['1087824', 'ELAL', 'El Al', 'אל על', 1420],
  ['720011', 'ENLT', 'Enlight Energy', 'אנלייט אנרגיה', 11200],
  ['1100007', 'PAZ', 'Paz Energy', 'פז אנרגיה', 64800],
  ['1084128', 'DLEKG', 'Delek Group', 'קבוצת דלק', 78400],
  ['1097260', 'BIG', 'BIG Shopping Centers', 'ביג', 68100],
  ['1097278', 'AMOT', 'Amot Investments', 'אמות', 2470],
  ['1101534', 'CEL', 'Cellcom', 'סלקום', 3380],
  ['1083484', 'PTNR', 'Partner', 'פרטנר', 3420],
  ['1087022', 'FOX', 'Fox-Wizel', 'פוקס', 32600],
  ['1104249', 'RMLI', 'Rami Levy', 'רמי לוי', 31800],
  ['1081942', 'SKBN', 'Shikun & Binui', 'שיכון ובינוי', 1690],
];

const ETFS: [...Row, trackedId: string][] = [
  ['1143700', 'TCH.TA35', 'Tachlit TA-35 ETF', 'תכלית סל ת״א 35', 3410, '142'],
  ['1143718', 'TCH.TA125', 'Tachlit TA-125 ETF', 'תכלית סל ת״א 125', 3440, '137'],
  ['1143726', 'TCH.BANKS', 'Tachlit Israel Banks ETF', 'תכלית סל בנקים', 7350, '164'],
  ['1165810', 'MORE.SP500', 'More S&P 500 ETF', 'מור סל S&P 500', 8920, 'US-SPX'],
];

const BONDS: [...Row, couponPct: string, linkage: 'none' | 'cpi', maturity: string][] = [
  [
    '1160985',
    'ILGOV0330',
    'Government Shekel 0330',
    'ממשלתית שקלית 0330',
    93.2,
    '1',
    'none',
    '2030-03-31',
  ],
  [
    '1202332',
    'ILGOV0335',
    'Government Shekel 0335',
    'ממשלתית שקלית 0335',
    98.5,
    '4',
    'none',
    '2035-03-30',
  ],
  [
    '1157023',
    'ILCPI0529',
    'Government CPI 0529',
    'ממשלתית צמודה 0529',
    97.4,
    '0.5',
    'cpi',
    '2029-05-31',
  ],
  [
    '1172220',
    'ILCPI1131',
    'Government CPI 1131',
    'ממשלתית צמודה 1131',
    92.6,
    '0.1',
    'cpi',
    '2031-11-30',
  ],
  ['1201821', 'LUMI.B185', 'Leumi Bond 185', 'לאומי אג״ח 185', 99.1, '1.86', 'cpi', '2029-08-31'],
  [
    '1191345',
    'POLI.B201',
    'Hapoalim Bond 201',
    'פועלים אג״ח 201',
    96.3,
    '1.39',
    'cpi',
    '2032-11-30',
  ],
];

const INDICES: Row[] = [
  ['142', 'TA35', 'TA-35', 'ת״א-35', 3400],
  ['137', 'TA125', 'TA-125', 'ת״א-125', 3450],
  ['143', 'TA90', 'TA-90', 'ת״א-90', 3620],
  ['164', 'TABANKS5', 'TA-Banks5', 'ת״א בנקים-5', 7480],
  ['147', 'TASME60', 'TA-SME60', 'ת״א-SME60', 1380],
  ['149', 'TAREALESTATE', 'TA-RealEstate', 'ת״א-נדל״ן', 1520],
  ['169', 'TATECH', 'TA-Technology', 'ת״א-טכנולוגיה', 3090],
];

const BOND_INDICES: Row[] = [
  ['707', 'TELBOND20', 'Tel Bond 20', 'תל בונד 20 צמודות', 418],
  ['709', 'TELBOND60', 'Tel Bond 60', 'תל בונד 60 צמודות', 409],
];

function createIndex([number, symbol, name, nameHe, level]: Row): SimulatedSecurity {
  return createSecurity(
    {
      id: number,
      number,
      symbol,
      name,
      nameHe,
      type: 'index',
      exchange: 'TASE',
      currency: 'ILS',
      quoteUnit: 'points',
    },
    level,
  );
}

export function listIsraeliSecurities(): SimulatedSecurity[] {
  return [
    ...INDICES.map(createIndex),
    ...BOND_INDICES.map((row) => ({ ...createIndex(row), volatility: 0.02 })),
    ...SHARES.map(([number, symbol, name, nameHe, price]) =>
      createSecurity(createTaseListing('stock', number, symbol, name, nameHe), price),
    ),
    ...ETFS.map(([number, symbol, name, nameHe, price, trackedId]) =>
      createSecurity(createTaseListing('etf', number, symbol, name, nameHe), price, { trackedId }),
    ),
    ...BONDS.map(([number, symbol, name, nameHe, price, couponPct, linkage, maturity]) =>
      createSecurity(createTaseListing('bond', number, symbol, name, nameHe), price, {
        bond: { couponPct, linkage, maturity },
      }),
    ),
  ];
}
