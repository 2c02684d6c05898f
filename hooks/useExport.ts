import Big from 'big.js';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { useTranslation } from 'react-i18next';
import { ISRAEL_TIME_ZONE, toLocalDate } from '@/domain/market/clock';
import { indexQuotes } from '@/domain/market/quotes';
import { roundMoney } from '@/domain/money/decimal';
import { buildCsv } from '@/domain/portfolio/csv';
import { isOpenPosition } from '@/domain/portfolio/valuation';
import type { Listing } from '@/domain/schemas/security';
import { getServices } from '@/services/app-services';
import { callOperation } from '@/services/callable';
import { useCommand } from './useCommand';
import { useFormat } from './useFormat';
import { useOptionSheet } from './useOptionSheet';
import { useAccountId } from './useSession';

const LISTING_COLUMNS = ['name', 'symbol', 'number', 'currency'] as const;
const COLUMNS = {
  holdings: [
    ...LISTING_COLUMNS,
    'quantity',
    'avgCost',
    'price',
    'costIls',
    'valueIls',
    'profitIls',
  ],
  executions: [
    'time',
    'orderNumber',
    ...LISTING_COLUMNS,
    'side',
    'quantity',
    'price',
    'value',
    'fee',
    'rate',
  ],
} as const;
type ExportKind = keyof typeof COLUMNS;
type Row = (string | null)[];

/** Returns a function that asks what to export, then shares it as CSV. */
export function useExport(): () => void {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const accountId = useAccountId();
  const showOptions = useOptionSheet();
  const getListingCells = (listing: Listing): Row => [
    getName(listing),
    listing.symbol,
    listing.number ?? null,
    listing.currency,
  ];

  async function fetchHoldingRows(): Promise<Row[]> {
    const { holdings, quotes } = await callOperation('getPortfolio', { accountId });
    const quotesById = indexQuotes(quotes);
    return holdings
      .filter(isOpenPosition)
      .map(({ security, quantity, avgCost, baseCost, marketValue, unrealisedPnl }) => [
        ...getListingCells(security),
        quantity,
        avgCost,
        quotesById.get(security.id)?.lastPrice ?? null,
        roundMoney(baseCost),
        marketValue,
        unrealisedPnl,
      ]);
  }

  async function fetchExecutionRows(): Promise<Row[]> {
    const executions = await callOperation('getExecutions', { accountId });
    return executions.map(({ time, orderNumber, security, side, quantity, price, fee, rate }) => [
      formatInTimeZone(time, ISRAEL_TIME_ZONE, 'yyyy-MM-dd HH:mm:ss'),
      orderNumber,
      ...getListingCells(security),
      t(`side.${side}`),
      quantity,
      price,
      roundMoney(Big(quantity).times(price)),
      fee,
      rate,
    ]);
  }

  const { mutate } = useCommand(async (kind: ExportKind) => {
    const rows = await (kind === 'holdings' ? fetchHoldingRows() : fetchExecutionRows());
    const header = COLUMNS[kind].map((column) => t(`export.columns.${column}`));
    await getServices().device.shareCsv(
      `shaar-${kind}-${toLocalDate(Date.now())}.csv`,
      buildCsv(header, rows),
    );
  });

  return () =>
    showOptions(
      t('export.title'),
      (['holdings', 'executions'] as const).map((kind) => ({
        label: t(`export.${kind}`),
        onSelect: () => mutate(kind),
      })),
    );
}
