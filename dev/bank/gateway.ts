import { chunk } from 'es-toolkit';
import type { BankOperationName, BankReply, BankRequest } from '@/domain/contracts/bank-operations';
import { AppError } from '@/domain/contracts/errors';
import { toInstant } from '@/domain/market/clock';
import type { OrderReport } from '@/domain/schemas/order';
import type { Account } from './accounts/account';
import {
  buildValueHistory,
  buildYearSummary,
  listPositions,
  listTrades,
} from './accounts/statements';
import type { Bank } from './bank';
import { acceptOrder, requestCancel, requestModify } from './exchange/commands';
import { settleExpiredContracts } from './exchange/lifecycle';
import { toReport, type OrderRecord } from './exchange/order-store';
import { buildOrderQuote, getAvailableQuantity, summariseAccount } from './exchange/reservations';
import { buildBars, buildSparklines } from './market/bars';
import { buildBoard } from './market/board';
import { buildInstrument, buildTradingInstrument, describeFund } from './market/instrument';
import { buildQuote } from './market/quotes';
import {
  generateRecommendations,
  listDerivatives,
  listDerivativeSeries,
  listFundCategories,
  listFunds,
} from './market/research';
import { hashText } from './random';

export type SimulatedGateway = {
  [Name in BankOperationName]: (request: BankRequest<Name>) => BankReply<Name>;
};

const CATALOGUE_PAGE_SIZE = 2500;

/** Implements every operation of the bank contract on the simulated bank. */
export function createSimulatedGateway(bank: Bank): SimulatedGateway {
  const { market, customers, orders, subscriptions } = bank;
  const recommendations = generateRecommendations(market, bank.now());
  const fundCategories = listFundCategories(market);
  const cataloguePages = chunk(
    [...market.securities.values()].map(({ listing }) => listing),
    CATALOGUE_PAGE_SIZE,
  );
  const catalogueVersion = String(hashText(JSON.stringify(cataloguePages)));
  /** Null marks a closed key. */
  const ordersByKey = new Map<string, OrderRecord | null>();

  function getAccount(request: { customerId: string; accountId: string }): Account {
    const account = customers.getAccount(request);
    settleExpiredContracts(bank, account);
    return account;
  }

  /** The first request for a key decides its outcome; later requests read that outcome. */
  function resolveKey(
    { customerId, clientOrderKey }: BankRequest<'closeOrderKey'>,
    createOutcome: () => OrderRecord | null,
  ): OrderReport | null {
    const key = `${customerId}:${clientOrderKey}`;
    if (!ordersByKey.has(key)) ordersByKey.set(key, createOutcome());
    const record = ordersByKey.get(key);
    return record ? toReport(record) : null;
  }

  function addToOutbox(customerId: string, text: string): Record<string, never> {
    bank.outbox.push({ customerId, text, time: toInstant(bank.now()) });
    return {};
  }

  return {
    verifyPassword: ({ loginId, password }) => customers.verifyPassword(loginId, password),
    getCustomer: ({ customerId }) => customers.getCustomer(customerId),
    sendOneTimeCode: ({ customerId, code }) =>
      addToOutbox(customerId, `Your Shaar code is ${code}`),
    sendNotification: ({ customerId, item }) =>
      addToOutbox(customerId, `Shaar ${item.kind}: ${item.security.name}`),

    getAccounts: ({ customerId }) =>
      customers
        .getCustomer(customerId)
        .accountIds.map((accountId) =>
          summariseAccount(bank, getAccount({ customerId, accountId })),
        ),
    getPositions: (request) => {
      const account = getAccount(request);
      return listPositions(market, account, bank.getFeedTime(request.delayed)).map((position) => ({
        ...position,
        availableQuantity: getAvailableQuantity(bank, account, position.security.id),
      }));
    },
    getValueHistory: (request) =>
      buildValueHistory(
        market,
        getAccount(request),
        request.period,
        bank.getFeedTime(request.delayed),
      ),
    getYearSummary: (request) => buildYearSummary(getAccount(request), bank.now()),
    getExecutions: (request) =>
      listTrades(getAccount(request))
        .map(({ execution }) => execution)
        .reverse(),

    getCataloguePage: ({ pageIndex, knownVersion }) => ({
      version: catalogueVersion,
      pageCount: cataloguePages.length,
      listings: knownVersion === catalogueVersion ? [] : (cataloguePages[pageIndex] ?? []),
    }),
    getListings: ({ securityIds }) =>
      market.findSecurities(securityIds).map(({ listing }) => listing),
    getInstrument: ({ securityId, delayed }) =>
      buildInstrument(
        market,
        market.getSecurity(securityId),
        bank.getFeedTime(delayed),
        bank.now(),
      ),
    getQuotes: (request) =>
      market
        .findSecurities(request.securityIds)
        .map((security) =>
          buildQuote(market, security, bank.getFeedTime(request.delayed), request),
        ),
    subscribeQuotes: ({ channel, securityIds, leaseMs }) => {
      subscriptions.leaseQuotes(channel, securityIds, leaseMs);
      return {};
    },
    subscribeBoard: ({ delayed, leaseMs }) => {
      subscriptions.leaseBoard(delayed, leaseMs);
      return buildBoard(market, bank.getFeedTime(delayed), bank.now(), delayed);
    },
    getBars: ({ securityId, period, delayed }) =>
      buildBars(market, market.getSecurity(securityId), period, bank.getFeedTime(delayed)),
    getSparklines: ({ securityIds, delayed }) =>
      buildSparklines(market, market.findSecurities(securityIds), bank.getFeedTime(delayed)),
    getCorporateActions: ({ securityIds, delayed }) =>
      market
        .findSecurities(securityIds)
        .flatMap((security) => market.listCorporateActions(security, bank.getFeedTime(delayed))),
    getFundCategories: () => fundCategories,
    getFunds: ({ categoryId }) => {
      const category = fundCategories.find(({ id }) => id === categoryId);
      if (!category) throw new AppError('notFound', `Unknown categoryId ${categoryId}`);
      return {
        category,
        funds: listFunds(market, categoryId).map((fund) =>
          describeFund(market, fund, bank.getFeedTime(true)),
        ),
      };
    },
    getDerivativeSeries: () => listDerivativeSeries(market, bank.now()),
    getDerivatives: (request) =>
      listDerivatives(market, request, bank.getFeedTime(request.delayed)),
    getRecommendations: ({ securityId }) =>
      recommendations.filter((item) => securityId === null || item.securityId === securityId),

    quoteOrder: ({ customerId, terms, orderId, delayed }) => {
      const account = getAccount({ customerId, accountId: terms.accountId });
      const original = orderId === null ? undefined : orders.getRecord({ customerId, orderId });
      return {
        instrument: buildTradingInstrument(
          market,
          market.getSecurity(terms.securityId),
          bank.now(),
        ),
        quote: buildOrderQuote(bank, account, terms, bank.getFeedTime(delayed), original),
      };
    },
    placeOrder: ({ terms, ...key }) =>
      resolveKey(key, () =>
        acceptOrder(bank, getAccount({ ...key, ...terms }), terms, key.clientOrderKey),
      ),
    closeOrderKey: (key) => resolveKey(key, () => null),
    getOrder: (request) => toReport(orders.getRecord(request)),
    cancelOrder: (request) => requestCancel(bank, orders.getRecord(request)),
    modifyOrder: (request) => requestModify(bank, orders.getRecord(request), request.changes),
    listOrderChanges: ({ cursor, limit }) => {
      const changes = orders.changeLog.slice(Number(cursor), Number(cursor) + limit);
      const endIndex = Number(cursor) + changes.length;
      return {
        reports: [...new Set(changes)].map(toReport),
        cursor: String(endIndex),
        hasMore: endIndex < orders.changeLog.length,
      };
    },
  };
}
