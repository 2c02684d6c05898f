import { sortDescending } from '@/domain/money/decimal';
import { isOpenPosition } from '@/domain/portfolio/valuation';
import type { Holding } from '@/domain/schemas/account';
import { useQuoteStore } from '@/stores/quotes';
import { useUserSettings, type HoldingSort } from '@/stores/user-settings';
import { useFormat } from './useFormat';
import { useLanguage } from './useTheme';

const SORT_KEYS: Record<Exclude<HoldingSort, 'name'>, (holding: Holding) => string | null> = {
  value: (holding) => holding.marketValue,
  profit: (holding) => holding.unrealisedPnl,
  dailyChange: (holding) =>
    useQuoteStore.getState().quotes.get(holding.securityId)?.changePct ?? null,
};

/** Sorts on load and on a change of order, not on ticks, so that rows stay under the finger. */
export function useSortedHoldings(holdings: readonly Holding[]): Holding[] {
  const sort = useUserSettings((state) => state.holdingSort);
  const language = useLanguage();
  const { getName } = useFormat();
  if (sort !== 'name') return sortDescending(holdings.filter(isOpenPosition), SORT_KEYS[sort]);
  const collator = new Intl.Collator(language);
  return holdings
    .filter(isOpenPosition)
    .sort((a, b) => collator.compare(getName(a.security), getName(b.security)));
}
