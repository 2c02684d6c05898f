import * as z from 'zod';
import { quoteChannelSchema } from '../market/quote-channels';
import {
  accountPositionSchema,
  accountSchema,
  customerSchema,
  executionSchema,
  performancePeriodSchema,
  valuePointSchema,
  yearSummarySchema,
} from '../schemas/account';
import { inboxItemSchema } from '../schemas/inbox';
import {
  changeRefusalSchema,
  orderChangesSchema,
  orderReportSchema,
  orderTermsSchema,
  quotedInstrumentSchema,
} from '../schemas/order';
import { countSchema, idSchema, languageSchema } from '../schemas/primitives';
import {
  boardSchema,
  chartPeriodSchema,
  priceBarSchema,
  quoteSchema,
  sparklinesSchema,
} from '../schemas/quote';
import {
  chainSelectionSchema,
  derivativeSchema,
  derivativeSeriesSchema,
  fundCategorySchema,
  fundSchema,
  recommendationSchema,
} from '../schemas/research';
import { corporateActionSchema, instrumentSchema, listingSchema } from '../schemas/security';

const customerId = idSchema;
const accountId = idSchema;
const securityId = idSchema;
const orderId = idSchema;
const securityIds = z.array(idSchema);
const delayed = z.boolean();
const clientOrderKey = z.uuid();
const emptySchema = z.object({});
const changeReplySchema = z.object({
  refusal: changeRefusalSchema.nullable(),
  report: orderReportSchema,
});

const cataloguePageRequestSchema = z.object({
  pageIndex: countSchema.max(1000),
  knownVersion: z.string().max(64).nullable(),
});
const cataloguePageSchema = z.object({
  version: z.string(),
  pageCount: countSchema,
  listings: z.array(listingSchema),
});

const identity = {
  verifyPassword: {
    summary:
      'Checks website credentials. Replies null for a wrong password and an unknown ID alike.',
    request: z.object({ loginId: z.string(), password: z.string() }),
    reply: customerSchema.nullable(),
  },
  getCustomer: {
    summary: "Returns the customer's current accounts and entitlements.",
    request: z.object({ customerId }),
    reply: customerSchema,
  },
};

const messages = {
  sendOneTimeCode: {
    summary: "Sends a sign-in code to the customer's registered phone or mail.",
    request: z.object({ customerId, code: z.string(), language: languageSchema }),
    reply: emptySchema,
  },
  sendNotification: {
    summary: 'Words and sends an inbox item to a customer who opted in.',
    request: z.object({ customerId, item: inboxItemSchema, language: languageSchema }),
    reply: emptySchema,
  },
};

const trading = {
  getAccounts: {
    summary: "Lists the customer's securities accounts.",
    request: z.object({ customerId }),
    reply: z.array(accountSchema),
  },
  getPositions: {
    summary:
      'Lists open positions, and those closed today with quantity 0. Quantities exclude any split that the requested feed has not reached.',
    request: z.object({ customerId, accountId, delayed }),
    reply: z.array(accountPositionSchema),
  },
  getValueHistory: {
    summary: 'Returns daily values, oldest first, from the close before the period until now.',
    request: z.object({ customerId, accountId, period: performancePeriodSchema, delayed }),
    reply: z.array(valuePointSchema),
  },
  getYearSummary: {
    summary: "Returns this tax year's realised gains, dividends, fees and withheld tax.",
    request: z.object({ customerId, accountId }),
    reply: yearSummarySchema,
  },
  getExecutions: {
    summary: "Lists the account's executions, newest first.",
    request: z.object({ customerId, accountId }),
    reply: z.array(executionSchema),
  },
  getCataloguePage: {
    summary: 'Returns up to 2,500 listings; none when knownVersion is current.',
    request: cataloguePageRequestSchema,
    reply: cataloguePageSchema,
  },
  getListings: {
    summary: 'Returns the listings of the known ids.',
    request: z.object({ securityIds }),
    reply: z.array(listingSchema),
  },
  getInstrument: {
    summary: "Returns a security's trading rules, calendar and key data.",
    request: z.object({ securityId, delayed }),
    reply: instrumentSchema,
  },
  getQuotes: {
    summary: 'Returns the quotes of the known ids.',
    request: z.object({ securityIds, delayed, withDepth: z.boolean() }),
    reply: z.array(quoteSchema),
  },
  subscribeQuotes: {
    summary:
      "Starts or extends a lease. The bank pushes each quote once, then when it changes, at the channel's interval.",
    request: z.object({ channel: quoteChannelSchema, securityIds, leaseMs: countSchema }),
    reply: emptySchema,
  },
  subscribeBoard: {
    summary: 'Returns the market board and pushes it every 5 seconds during the lease.',
    request: z.object({ delayed, leaseMs: countSchema }),
    reply: boardSchema,
  },
  getBars: {
    summary: 'Returns split-adjusted price bars, oldest first.',
    request: z.object({ securityId, period: chartPeriodSchema, delayed }),
    reply: z.array(priceBarSchema),
  },
  getSparklines: {
    summary: 'Returns intraday closes for several securities.',
    request: z.object({ securityIds, delayed }),
    reply: sparklinesSchema,
  },
  getCorporateActions: {
    summary:
      'Lists the splits and contract expiries that the requested feed has reached, oldest first.',
    request: z.object({ securityIds, delayed }),
    reply: z.array(corporateActionSchema),
  },
  getFundCategories: {
    summary: 'Lists the mutual fund categories.',
    request: emptySchema,
    reply: z.array(fundCategorySchema),
  },
  getFunds: {
    summary: "Lists a category's funds, with returns to the previous close.",
    request: z.object({ categoryId: idSchema }),
    reply: z.object({ category: fundCategorySchema, funds: z.array(fundSchema) }),
  },
  getDerivativeSeries: {
    summary: 'Lists the underlying assets and their live expiries.',
    request: emptySchema,
    reply: z.array(derivativeSeriesSchema),
  },
  getDerivatives: {
    summary: 'Returns one chain by ascending strike.',
    request: chainSelectionSchema.extend({ delayed }),
    reply: z.array(derivativeSchema),
  },
  getRecommendations: {
    summary: 'Lists current recommendations, newest first; all of them when securityId is null.',
    request: z.object({ securityId: securityId.nullable() }),
    reply: z.array(recommendationSchema),
  },
  quoteOrder: {
    summary: 'Prices an order without placing it. orderId names the order being modified.',
    request: z.object({
      customerId,
      terms: orderTermsSchema,
      orderId: orderId.nullable(),
      delayed,
    }),
    reply: quotedInstrumentSchema,
  },
  placeOrder: {
    summary:
      'Places an order once per customer and key. A repeated key returns the first order; a closed key returns null.',
    request: z.object({ customerId, clientOrderKey, terms: orderTermsSchema }),
    reply: orderReportSchema.nullable(),
  },
  closeOrderKey: {
    summary: "Returns the key's order, or atomically closes the key for good and returns null.",
    request: z.object({ customerId, clientOrderKey }),
    reply: orderReportSchema.nullable(),
  },
  getOrder: {
    summary: 'Returns the latest report of an order.',
    request: z.object({ customerId, orderId }),
    reply: orderReportSchema,
  },
  cancelOrder: {
    summary: 'Requests a cancellation. The outcome arrives as an event.',
    request: z.object({ customerId, orderId }),
    reply: changeReplySchema,
  },
  modifyOrder: {
    summary: 'Requests new terms for the unfilled part of an order.',
    request: z.object({ customerId, orderId, changes: orderChangesSchema }),
    reply: changeReplySchema,
  },
  listOrderChanges: {
    summary: 'Pages through the orders of all customers and channels that changed after cursor.',
    request: z.object({ cursor: z.string().nullable(), limit: countSchema }),
    reply: z.object({
      // An invalid report becomes null, so that it cannot hold up every other customer's orders.
      reports: z.array(orderReportSchema.nullable().catch(null)),
      cursor: z.string(),
      hasMore: z.boolean(),
    }),
  },
};

export const bankInterfaces = { identity, messages, trading };
export const bankOperations = { ...identity, ...messages, ...trading };

type BankOperations = typeof bankOperations;
export type BankOperationName = keyof BankOperations;
export type BankRequest<Name extends BankOperationName> = z.infer<BankOperations[Name]['request']>;
export type BankReply<Name extends BankOperationName> = z.infer<BankOperations[Name]['reply']>;

type BankClient<Names extends BankOperationName> = {
  [Name in Names]: (request: BankRequest<Name>) => Promise<BankReply<Name>>;
};
export type BankIdentity = BankClient<keyof typeof identity>;
export type MessageSender = BankClient<keyof typeof messages>;
export type BankTrading = BankClient<keyof typeof trading>;
