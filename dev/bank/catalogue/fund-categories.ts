export interface CategoryDefinition {
  id: string;
  name: string;
  nameHe: string;
  /** The category's size in the exchange's fund list; generated funds keep these proportions. */
  weight: number;
  volatility: number;
}

const ROWS: [id: string, name: string, nameHe: string, weight: number, volatility: number][] = [
  ['foreign-shares', 'Foreign Shares', 'מניות בחו״ל', 624, 0.15],
  [
    'corporate-bonds',
    'Israeli Bonds - Corporate and Convertibles',
    'אג״ח בארץ - חברות והמרה',
    444,
    0.04,
  ],
  ['general-bonds', 'Israeli Bonds - General', 'אג״ח בארץ - כללי', 391, 0.04],
  ['israeli-shares', 'Israeli Shares', 'מניות בארץ', 284, 0.16],
  ['government-bonds', 'Israeli Bonds - Government Bonds', 'אג״ח בארץ - מדינה', 189, 0.03],
  ['foreign-bonds', 'Foreign Bonds', 'אג״ח בחו״ל', 111, 0.06],
  ['money-market', 'Money Market Fund', 'קרן כספית', 55, 0.002],
  ['hedge', 'Hedge Fund', 'קרן גידור בנאמנות', 47, 0.09],
  ['flexible', 'Flexible', 'גמישות', 44, 0.13],
  ['strategic', 'Leveraged and Strategic', 'ממונפות ואסטרטגיות', 33, 0.3],
  ['leveraged', 'Leveraged', 'ממונפות', 30, 0.4],
  ['composite-bonds', 'Israeli Composite Bonds', 'אג״ח בארץ - משולבת', 29, 0.04],
  ['fund-of-funds', 'Fund of Funds', 'אגד קרנות', 28, 0.08],
  ['commodities', 'Commodities', 'סחורות', 9, 0.2],
  ['digital-assets', 'Digital Assets', 'נכסים דיגיטליים', 7, 0.5],
  ['foreign-residents', 'For Foreign Residents Only', 'לתושבי חוץ בלבד', 2, 0.08],
  ['closed', 'Closed Fund', 'קרן סגורה', 1, 0.2],
];

export const FUND_CATEGORIES: CategoryDefinition[] = ROWS.map(
  ([id, name, nameHe, weight, volatility]) => ({ id, name, nameHe, weight, volatility }),
);
