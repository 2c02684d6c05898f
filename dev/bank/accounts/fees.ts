import Big from 'big.js';
import {
  getMaximum,
  getMinimum,
  roundMoney,
  type Decimal,
  type DecimalSource,
} from '@/domain/money/decimal';
import { isMakam, type SimulatedSecurity } from '../catalogue/security';

const TARIFFS = {
  domestic: { rate: '0.004', minimum: '5' },
  makam: { rate: '0.00095', minimum: '5' },
  foreign: { rate: '0.0025', minimum: '15' },
};
const FEE_PER_CONTRACT = { option: '2.5', future: '6' };
const MAX_FEE = '7000';
const MAX_FRACTION_OF_VALUE = '0.3';

/** Returns the fee for one order's cumulative `quantity` and `value`, in the listing's currency. */
export function computeFee(
  security: SimulatedSecurity,
  quantity: DecimalSource,
  value: DecimalSource,
): Decimal {
  const { type, exchange } = security.listing;
  if (type === 'fund') return '0';
  const cap = getMinimum(MAX_FEE, Big(value).times(MAX_FRACTION_OF_VALUE));
  if (type === 'option' || type === 'future')
    return roundMoney(getMinimum(Big(quantity).times(FEE_PER_CONTRACT[type]), cap));

  const domesticTariff = isMakam(security) ? TARIFFS.makam : TARIFFS.domestic;
  const { rate, minimum } = exchange === 'TASE' ? domesticTariff : TARIFFS.foreign;
  return roundMoney(getMinimum(getMaximum(Big(value).times(rate), minimum), cap));
}
