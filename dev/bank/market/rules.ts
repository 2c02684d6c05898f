import { orderTypeSchema } from '@/domain/schemas/primitives';
import type { Listing, TradingRules } from '@/domain/schemas/security';

function createTickTable(...bands: [fromPrice: string, tick: string][]): TradingRules['tickTable'] {
  return bands.map(([fromPrice, tick]) => ({ fromPrice, tick }));
}

const BASE: TradingRules = {
  orderTypes: ['market', 'limit'],
  tickTable: createTickTable(['0', '0.0001']),
  quantityStep: '1',
  minOrderValue: '0',
};
const FOREIGN: TradingRules = {
  ...BASE,
  tickTable: createTickTable(['0', '0.0001'], ['1', '0.01']),
};
const PENCE: TradingRules = {
  ...BASE,
  tickTable: createTickTable(['0', '0.001'], ['10', '0.005'], ['50', '0.02']),
};

const SHARE: TradingRules = {
  ...BASE,
  orderTypes: orderTypeSchema.options,
  tickTable: createTickTable(['0', '0.001'], ['10', '0.01'], ['100', '0.1'], ['2500', '1']),
  minOrderValue: '500',
};
const DERIVATIVE: TradingRules = {
  ...BASE,
  orderTypes: ['limit'],
  tickTable: createTickTable(['0', '1'], ['20', '2'], ['100', '5'], ['200', '10']),
};

const TASE_RULES: Record<Listing['type'], TradingRules> = {
  stock: SHARE,
  etf: SHARE,
  bond: { ...BASE, orderTypes: orderTypeSchema.options },
  fund: { ...BASE, orderTypes: ['market'], quantityStep: '0.01' },
  option: DERIVATIVE,
  future: DERIVATIVE,
  index: { ...BASE, orderTypes: [], tickTable: createTickTable(['0', '0.01']) },
  currency: { ...BASE, orderTypes: [] },
};

export function getTradingRules({ exchange, type, quoteUnit }: Listing): TradingRules {
  if (exchange === 'TASE' || type === 'index') return TASE_RULES[type];
  return quoteUnit === 'pence' ? PENCE : FOREIGN;
}
