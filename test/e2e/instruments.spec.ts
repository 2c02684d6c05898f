import { connectSimulatedBank } from '@/dev/functions/dependencies';
import { BROWSER_PORTS } from '../support/ports';
import {
  createScenario,
  fixExchangeRates,
  getTicketPath,
  runControl,
  test,
} from './support/fixtures';

// Each customer starts with ₪100,000. `cash` is what remains after the trade and its fee.
const TRADES = [
  {
    kind: 'TASE stock',
    sourceId: '604611',
    price: '46.45',
    type: 'market',
    quantity: '20',
    row: '20 × 4,645 ag ₪929.00',
    cash: '99,066.00',
  },
  {
    kind: 'TASE ETF, as an Iceberg',
    sourceId: '1143718',
    price: '34.4',
    type: 'iceberg',
    quantity: '100',
    limit: '3440',
    extraFields: { 'ticket.visibleQty': '40' },
    row: '100 × 3,440 ag ₪3,440.00',
    cash: '96,546.24',
  },
  {
    kind: 'bond',
    sourceId: '1202332',
    price: '0.985',
    sizeKey: 'ticket.parValue',
    quantity: '10,000',
    limit: '98.50',
    row: '10,000 × 98.50 ag ₪9,850.00',
    cash: '90,110.60',
  },
  {
    kind: 'makam',
    sourceId: '8270006',
    price: '0.9803',
    sizeKey: 'ticket.parValue',
    quantity: '6000',
    limit: '98.03',
    row: '6,000 × 98.03 ag ₪5,881.80',
    cash: '94,112.61',
  },
  {
    kind: 'mutual fund',
    sourceId: '5300000',
    price: '1.5',
    quantity: '333.33',
    row: '333.33 × 150.00 ag ₪500.00',
    cash: '99,500.00',
  },
  {
    kind: 'TA-35 option',
    contractKind: 'call',
    price: '1500',
    sizeKey: 'ticket.contracts',
    quantity: '2',
    limit: '1500',
    row: '2 × ₪1,500 ₪3,000.00',
    cash: '96,995.00',
  },
  {
    kind: 'future',
    contractKind: 'future',
    price: '170000',
    sizeKey: 'ticket.contracts',
    quantity: '1',
    limit: '170000',
    row: '1 × ₪170,000 ₪0.00',
    cash: '99,994.00',
  },
  {
    kind: 'US stock',
    sourceId: 'US-AAPL',
    price: '268.37',
    quantity: '10',
    limit: '268.37',
    row: '10 × $268.37 ₪9,124.58',
    cash: '90,824.42',
  },
  {
    kind: 'London stock',
    sourceId: 'GB-SHEL',
    price: '8.125',
    quantity: '40',
    limit: '812.5',
    row: '40 × 812.50p ₪1,495.00',
    cash: '98,436.00',
  },
  {
    kind: 'Xetra stock',
    sourceId: 'DE-SAP',
    price: '214.15',
    quantity: '5',
    limit: '214.15',
    row: '5 × €214.15 ₪4,283.00',
    cash: '95,657.00',
  },
  {
    kind: 'Paris stock',
    sourceId: 'FR-MC',
    price: '622.4',
    quantity: '2',
    limit: '622,4',
    row: '2 × €622.40 ₪4,979.20',
    cash: '94,960.80',
  },
  {
    kind: 'stock in Amsterdam',
    sourceId: 'NL-ASML',
    price: '912.1',
    type: 'market',
    quantity: '1',
    row: '1 × €912.10 ₪3,648.40',
    cash: '96,291.60',
  },
  {
    kind: 'Zurich stock',
    sourceId: 'CH-NESN',
    price: '79.33',
    quantity: '7',
    limit: '79.33',
    row: '7 × CHF 79.33 ₪2,332.30',
    cash: '97,604.70',
  },
];

async function findContractId(kind) {
  const gateway = connectSimulatedBank(BROWSER_PORTS);
  const [{ underlying, expiries }] = await gateway.getDerivativeSeries({});
  return (
    await gateway.getDerivatives({
      underlyingId: underlying.id,
      expiry: expiries[0],
      kind,
      delayed: false,
    })
  )[0].id;
}

test.beforeAll(fixExchangeRates);

for (const {
  kind,
  sourceId,
  contractKind,
  price,
  type,
  sizeKey = 'common.quantity',
  quantity,
  limit,
  extraFields,
  row,
  cash,
} of TRADES) {
  test(`buying a ${kind} gives the holding and cash to the agora`, async ({ app }) => {
    const scenario = await createScenario({
      sourceId: sourceId ?? (await findContractId(contractKind)),
      price,
      tradesDerivatives: true,
    });
    await app.signIn(scenario, getTicketPath(scenario.securityId));
    await app.fillTicket(type, {
      [sizeKey]: quantity,
      ...(limit && { 'ticket.limitPrice': limit }),
      ...extraFields,
    });
    await app.sendOrder();
    await app.expectText(/Order number \d{7}/);
    await runControl('priceFunds', scenario);
    await app.pressButton('Done');
    await app.expectText(row, `Cash ₪${cash}`);
  });
}
