import { formatMoney } from '@/domain/money/format';
import { useUserSettings } from '@/stores/user-settings';

const BALANCE_MASK = '••••••';

/** Like formatMoney, but masked while the user has hidden their balances. */
export function useBalanceFormat(): typeof formatMoney {
  const areBalancesHidden = useUserSettings((state) => state.areBalancesHidden);
  return areBalancesHidden ? () => BALANCE_MASK : formatMoney;
}
