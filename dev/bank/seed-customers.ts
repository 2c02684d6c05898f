import { DAY_MS, HOUR_MS } from '@/domain/limits';
import type { Customer, Permission } from '@/domain/schemas/account';
import { TEST_PASSWORD, type TestLoginId } from '../test-logins';
import type { Bank } from './bank';
import { recordPastOrder } from './exchange/fills';
import { findLatestSession, getRealSchedule } from './market/calendars';

type HistoryRow =
  | [daysAgo: number, action: 'deposit', amount: string]
  | [daysAgo: number, action: 'buy' | 'sell' | 'dividend', size: string, securityId: string];

const MAIN_HISTORY: HistoryRow[] = [
  [420, 'deposit', '400000'],
  [415, 'buy', '1200', '604611'],
  [400, 'buy', '600', '629014'],
  [385, 'buy', '1800', '1143718'],
  [370, 'buy', '60000', '1202332'],
  [330, 'buy', '45', 'US-AAPL'],
  [300, 'buy', '18000', '5300000'],
  [240, 'buy', '4000', '230011'],
  [200, 'dividend', '1140', '604611'],
  [180, 'deposit', '150000'],
  [170, 'buy', '70', 'US-NVDA'],
  [120, 'buy', '18', '1081124'],
  [90, 'buy', '6', 'NL-ASML'],
  [60, 'buy', '120', 'GB-SHEL'],
  [20, 'deposit', '25000'],
  [4, 'sell', '1500', '230011'],
  [3, 'dividend', '820', '604611'],
  [2, 'sell', '150', '629014'],
];

const SAVINGS_HISTORY: HistoryRow[] = [
  [380, 'deposit', '160000'],
  [375, 'buy', '50000', '1157023'],
  [310, 'buy', '20', 'GB-CSPX'],
  [150, 'buy', '60', 'CH-NESN'],
  [40, 'buy', '20000', '8270009'],
];

export function seedCustomers(bank: Bank): void {
  const { customers, market } = bank;

  function addCustomer(
    loginId: TestLoginId,
    { realtimeQuotes = true, requiresCode = false } = {},
  ): Customer {
    return customers.addCustomer({
      loginId,
      password: TEST_PASSWORD,
      realtimeQuotes,
      requiresCode,
    });
  }

  function addAccount(
    owner: Customer,
    history: HistoryRow[],
    permissions: Permission[] = [],
  ): void {
    const account = customers.openAccount(owner, permissions);
    const schedule = getRealSchedule({ exchange: 'TASE', type: 'stock' });
    for (const [daysAgo, action, size, securityId] of history) {
      const timeMs = findLatestSession(schedule, bank.now() - daysAgo * DAY_MS).openMs + HOUR_MS;
      if (action === 'deposit') account.recordDeposit(size, timeMs);
      else if (action === 'dividend')
        account.recordDividend(market.getSecurity(securityId).listing, size, timeMs);
      else recordPastOrder(bank, account, { securityId, side: action, quantity: size }, timeMs);
    }
  }

  const investor = addCustomer('investor');
  addAccount(investor, MAIN_HISTORY, ['writeOptions', 'futures']);
  addAccount(investor, SAVINGS_HISTORY);
  addAccount(addCustomer('delayed', { realtimeQuotes: false }), MAIN_HISTORY);
  addAccount(addCustomer('empty'), [[10, 'deposit', '50000']]);
  addAccount(addCustomer('lowcash'), [[10, 'deposit', '1000']]);
  addAccount(addCustomer('otp', { requiresCode: true }), SAVINGS_HISTORY);
}
