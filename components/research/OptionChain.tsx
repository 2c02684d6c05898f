import { minBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatCompact, formatQuotedPrice } from '@/domain/money/format';
import type { Derivative } from '@/domain/schemas/research';
import type { Listing } from '@/domain/schemas/security';
import { useQuote } from '@/hooks/useQuotes';
import { usePalette } from '@/hooks/useTheme';
import { useQuoteStore } from '@/stores/quotes';
import { QuotedList } from '../security/QuotedList';
import { openSecurity } from '../security/SecurityRow';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLUMN_KEYS = [
  'derivatives.strike',
  'security.bid',
  'security.ask',
  'keyData.volume',
  'derivatives.openInterest',
] as const;
const ROWS_ABOVE_THE_MONEY = 4;
/** Five columns must share one line, so their text scales less than the rest. */
const MAX_FONT_SCALE = 1.2;

interface ChainRowProps {
  derivative: Derivative;
  underlying: Listing;
  isAtTheMoney: boolean;
}

function ChainRow({
  derivative: { id, security, strike, openInterest },
  underlying,
  isAtTheMoney,
}: ChainRowProps): ReactNode {
  const { t } = useTranslation();
  const { tints } = usePalette();
  const quote = useQuote(id);
  const cells = [
    strike
      ? formatQuotedPrice(strike, underlying, { minDigits: underlying.type === 'currency' ? 2 : 0 })
      : t('derivatives.kinds.future'),
    formatQuotedPrice(quote?.bid, security),
    formatQuotedPrice(quote?.ask, security),
    formatCompact(quote?.volume),
    formatCompact(openInterest),
  ];
  const labelParts = COLUMN_KEYS.map((key, index) => `${t(key)} ${cells[index]}`);
  const label = (isAtTheMoney ? [t('derivatives.atTheMoney'), ...labelParts] : labelParts).join(
    ', ',
  );
  return (
    <Touchable
      aria-label={label}
      onPress={() => openSecurity(id)}
      style={[styles.row, isAtTheMoney && { backgroundColor: tints.primary }]}
    >
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={index === 0 ? 'value' : 'chip'}
          align={index === 0 ? 'start' : 'end'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layout.fill}
        >
          {cell}
        </Text>
      ))}
    </Touchable>
  );
}

export function OptionChain({
  derivatives,
  underlying,
}: {
  derivatives: Derivative[];
  underlying: Listing;
}): ReactNode {
  const { t } = useTranslation();
  const atTheMoney = useQuoteStore(({ quotes }) =>
    minBy(
      derivatives.filter(({ strike }) => strike),
      ({ strike }) => Math.abs(Number(strike) - Number(quotes.get(underlying.id)?.lastPrice)),
    ),
  );
  return (
    <>
      <View aria-hidden style={[styles.row, styles.header]}>
        {COLUMN_KEYS.map((key, index) => (
          <Caption
            key={key}
            align={index === 0 ? 'start' : 'end'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={layout.fill}
          >
            {t(key)}
          </Caption>
        ))}
      </View>
      <QuotedList
        data={derivatives}
        getSecurityId={({ id }) => id}
        pinnedIds={[underlying.id]}
        initialScrollIndex={
          atTheMoney && Math.max(derivatives.indexOf(atTheMoney) - ROWS_ABOVE_THE_MONEY, 0)
        }
        renderItem={({ item }) => (
          <ChainRow derivative={item} underlying={underlying} isAtTheMoney={item === atTheMoney} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    marginHorizontal: -SPACE.sm,
    borderRadius: RADIUS.small,
  },
  header: { marginHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
