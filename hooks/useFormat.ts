import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { enUS } from 'date-fns/locale/en-US';
import { he } from 'date-fns/locale/he';
import { memoize } from 'es-toolkit';
import { getErrorCode } from '@/domain/contracts/errors';
import { ISRAEL_TIME_ZONE } from '@/domain/market/clock';
import type { Decimal } from '@/domain/money/decimal';
import {
  CURRENCY_SYMBOLS,
  formatQuotedPrice,
  isolateLtr,
  UNKNOWN_VALUE,
} from '@/domain/money/format';
import { isMinorUnit } from '@/domain/money/quote-unit';
import type { Language } from '@/domain/schemas/primitives';
import type { Listing } from '@/domain/schemas/security';
import { i18n } from '@/services/i18n';
import { useLanguage } from './useTheme';

const DATE_LOCALES = { en: enUS, he };

const DATE_PATTERNS = {
  time: 'HH:mm',
  weekdayTime: 'EEE HH:mm',
  dayMonth: 'dd/MM',
  monthYear: 'MM/yyyy',
  date: 'd MMM yyyy',
  dateTime: 'd MMM, HH:mm',
  preciseDateTime: 'd MMM, HH:mm:ss',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  getName: (named: { name: string; nameHe?: string }) => string;
  /** Symbol and exchange, or the security number for a listing without a ticker. */
  describeListing: (listing: Listing) => string;
  /** Formats a stored price in the listing's quote unit, with that unit. */
  formatPrice: (price: Decimal | null | undefined, listing: Listing) => string;
  /** Names the unit in which the listing's prices are typed. */
  describeUnit: (listing: Listing) => string;
  /** Formats in Israel time, whatever the device's time zone. */
  formatDate: (time: string | number, style: DateStyle) => string;
  describeError: (error: unknown) => string;
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  return {
    getName: ({ name, nameHe }) => (language === 'he' && nameHe) || name,
    describeListing: ({ symbol, number, type, exchange }) => {
      const code = type === 'stock' || type === 'index' ? symbol : (number ?? symbol);
      return `${isolateLtr(code)} · ${exchange === 'TASE' ? t(`securityType.${type}`) : t(`exchange.${exchange}`)}`;
    },
    formatPrice: (price, listing) => {
      const { quoteUnit, currency } = listing;
      if (price === null || price === undefined) return UNKNOWN_VALUE;
      if (isMinorUnit(quoteUnit))
        return t(`priceIn.${quoteUnit}`, { price: formatQuotedPrice(price, listing) });
      return formatQuotedPrice(price, listing, {
        prefix: quoteUnit === 'whole' ? CURRENCY_SYMBOLS[currency] : '',
      });
    },
    describeUnit: ({ quoteUnit, currency }) =>
      quoteUnit === 'whole' ? CURRENCY_SYMBOLS[currency].trim() : t(`units.${quoteUnit}`),
    // A yyyy-MM-dd string parses as midnight UTC, which is the same date in Israel.
    formatDate: (time, style) =>
      formatInTimeZone(new Date(time), ISRAEL_TIME_ZONE, DATE_PATTERNS[style], {
        locale: DATE_LOCALES[language],
      }),
    describeError: (error) => t(`errors.${getErrorCode(error)}`),
  };
}

// Every row uses these, so they are built once for each language and not for each component.
const getFormatters = memoize(createFormatters);

export function useFormat(): Formatters {
  return getFormatters(useLanguage());
}
