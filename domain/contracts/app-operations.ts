import * as z from 'zod';
import {
  MAX_QUOTES_PER_REQUEST,
  MAX_WATCHLIST_SIZE,
  ONE_TIME_CODE_LENGTH,
  SESSION_IDLE_TIMEOUT_MS,
  type RateClass,
} from '../limits';
import {
  accountSchema,
  executionSchema,
  holdingSchema,
  performancePeriodSchema,
  sessionSchema,
  valuePointSchema,
  yearSummarySchema,
} from '../schemas/account';
import {
  changeRefusalSchema,
  orderChangesSchema,
  orderIssueSchema,
  orderQuoteSchema,
  orderSchema,
  orderTermsSchema,
} from '../schemas/order';
import {
  countSchema,
  currencySchema,
  decimalSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  positiveDecimalSchema,
  sideSchema,
} from '../schemas/primitives';
import {
  boardSchema,
  chartPeriodSchema,
  priceBarSchema,
  quoteSchema,
  sparklinesSchema,
} from '../schemas/quote';
import { chainSelectionSchema, derivativeSchema, recommendationSchema } from '../schemas/research';
import { instrumentSchema, listingSchema } from '../schemas/security';
import { startCashSchema, virtualPortfolioSchema, virtualTradeSchema } from '../schemas/virtual';
import { bankOperations } from './bank-operations';

export const CALLABLE_NAMES = [
  'session',
  'portfolio',
  'market',
  'ticket',
  'submitOrder',
  'cancelOrder',
  'modifyOrder',
  'virtual',
] as const;
export type CallableName = (typeof CALLABLE_NAMES)[number];

const MAX_CREDENTIAL_LENGTH = 128;

export interface OperationDefinition {
  callable: CallableName;
  /** Null exempts the operation from rate limits. */
  rateClass: RateClass | null;
  request: z.ZodType;
  reply: z.ZodType;
}

const emptySchema = z.object({});
const accountRequestSchema = z.object({ accountId: idSchema });
const quotes = z.array(quoteSchema);
const credentialSchema = z.string().min(1).max(MAX_CREDENTIAL_LENGTH);

const signInReplySchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('signedIn'), customToken: z.string(), session: sessionSchema }),
  z.object({ outcome: z.literal('codeRequired'), challengeId: z.uuid() }),
  z.object({ outcome: z.literal('locked'), lockedUntil: instantSchema }),
  z.object({ outcome: z.enum(['incorrect', 'codeExpired']) }),
]);
export type SignInReply = z.infer<typeof signInReplySchema>;

const invalidOrderSchema = z.object({
  outcome: z.literal('invalid'),
  issues: z.array(orderIssueSchema),
});

const submissionSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('placed'), order: orderSchema }),
  z.object({ outcome: z.enum(['notPlaced', 'unknown']) }),
  invalidOrderSchema,
]);
export type SubmissionResult = z.infer<typeof submissionSchema>;

const changeResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('requested'), order: orderSchema }),
  z.object({ outcome: z.literal('refused'), reason: changeRefusalSchema, order: orderSchema }),
  invalidOrderSchema,
]);
export type ChangeResult = z.infer<typeof changeResultSchema>;

const signInStep = { callable: 'session', rateClass: 'signIn', reply: signInReplySchema } as const;
const portfolioRead = { callable: 'portfolio', rateClass: 'read' } as const;
const marketRead = { callable: 'market', rateClass: 'read' } as const;
const ticketRead = { callable: 'ticket', rateClass: 'read' } as const;
const virtualCommand = { callable: 'virtual', rateClass: 'command' } as const;

/** The only operations that run without a session. */
export const publicOperations = {
  signIn: {
    ...signInStep,
    request: z.object({
      loginId: credentialSchema,
      password: credentialSchema,
      language: languageSchema,
    }),
  },
  verifyCode: {
    ...signInStep,
    request: z.object({ challengeId: z.uuid(), code: z.string().length(ONE_TIME_CODE_LENGTH) }),
  },
  resendCode: {
    ...signInStep,
    request: z.object({ challengeId: z.uuid(), language: languageSchema }),
  },
} satisfies Record<string, OperationDefinition>;

export const sessionOperations = {
  reportActivity: {
    callable: 'session',
    rateClass: 'command',
    request: z.object({ idleMs: countSchema.max(SESSION_IDLE_TIMEOUT_MS) }),
    reply: z.object({ expiresAt: instantSchema }),
  },
  signOut: { callable: 'session', rateClass: null, request: emptySchema, reply: emptySchema },

  getPortfolio: {
    ...portfolioRead,
    request: accountRequestSchema,
    reply: z.object({ accounts: z.array(accountSchema), holdings: z.array(holdingSchema), quotes }),
  },
  getPerformance: {
    ...portfolioRead,
    request: accountRequestSchema.extend({ period: performancePeriodSchema }),
    reply: z.array(valuePointSchema),
  },
  getYearSummary: { ...portfolioRead, request: accountRequestSchema, reply: yearSummarySchema },
  getExecutions: {
    ...portfolioRead,
    request: accountRequestSchema,
    reply: z.array(executionSchema),
  },

  watchBoard: { ...marketRead, request: emptySchema, reply: boardSchema },
  watchQuotes: {
    ...marketRead,
    request: z.object({
      view: z.enum(['list', 'detail']),
      securityIds: z.array(idSchema).max(MAX_QUOTES_PER_REQUEST),
    }),
    reply: z.object({ quotes }),
  },
  getSecurity: {
    ...marketRead,
    request: z.object({ securityId: idSchema }),
    reply: z.object({
      security: listingSchema.extend({
        lastPrice: decimalSchema.nullable(),
        changePct: decimalSchema.nullable(),
        updatedAt: instantSchema.nullable(),
      }),
      instrument: instrumentSchema,
      bars: z.array(priceBarSchema),
      recommendations: z.array(recommendationSchema),
      quotes,
    }),
  },
  getListings: {
    ...marketRead,
    request: z.object({ securityIds: z.array(idSchema).max(MAX_WATCHLIST_SIZE) }),
    reply: z.object({ listings: z.array(listingSchema), sparklines: sparklinesSchema, quotes }),
  },
  getBars: {
    ...marketRead,
    request: z.object({ securityId: idSchema, period: chartPeriodSchema }),
    reply: z.array(priceBarSchema),
  },
  getCataloguePage: { ...marketRead, ...bankOperations.getCataloguePage },
  getFundCategories: { ...marketRead, ...bankOperations.getFundCategories },
  getFunds: { ...marketRead, ...bankOperations.getFunds },
  getDerivativeSeries: { ...marketRead, ...bankOperations.getDerivativeSeries },
  getDerivatives: {
    ...marketRead,
    request: chainSelectionSchema,
    reply: z.object({ derivatives: z.array(derivativeSchema), quotes }),
  },
  getRecommendations: {
    ...marketRead,
    request: emptySchema,
    reply: z.object({ recommendations: z.array(recommendationSchema), quotes }),
  },

  quoteOrder: {
    ...ticketRead,
    request: z.object({ terms: orderTermsSchema, orderId: idSchema.nullable() }),
    reply: orderQuoteSchema,
  },
  sizeOrder: {
    ...ticketRead,
    request: z.object({
      terms: orderTermsSchema.omit({ quantity: true }),
      budget: positiveDecimalSchema,
    }),
    reply: z.object({ quantity: decimalSchema }),
  },
  resolveOrder: {
    ...ticketRead,
    request: z.object({ clientOrderKey: z.uuid() }),
    reply: submissionSchema,
  },
  submitOrder: {
    callable: 'submitOrder',
    rateClass: 'command',
    request: z.object({ clientOrderKey: z.uuid(), terms: orderTermsSchema }),
    reply: submissionSchema,
  },
  cancelOrder: {
    callable: 'cancelOrder',
    rateClass: null,
    request: z.object({ orderId: idSchema }),
    reply: changeResultSchema,
  },
  modifyOrder: {
    callable: 'modifyOrder',
    rateClass: 'command',
    request: z.object({ orderId: idSchema, changes: orderChangesSchema }),
    reply: changeResultSchema,
  },

  createVirtualPortfolio: {
    ...virtualCommand,
    request: z.object({
      portfolioId: z.uuid(),
      name: nameSchema,
      baseCurrency: currencySchema,
      startCash: startCashSchema,
      /** The account whose holdings are copied on top of `startCash`. */
      accountId: idSchema.nullable(),
    }),
    reply: virtualPortfolioSchema,
  },
  placeVirtualTrade: {
    ...virtualCommand,
    request: z.object({
      portfolioId: z.uuid(),
      tradeId: z.uuid(),
      securityId: idSchema,
      side: sideSchema,
      quantity: positiveDecimalSchema,
    }),
    reply: virtualTradeSchema,
  },
  deleteVirtualPortfolio: {
    ...virtualCommand,
    request: z.object({ portfolioId: z.uuid() }),
    reply: emptySchema,
  },
  adjustVirtualPortfolios: {
    callable: 'virtual',
    rateClass: 'read',
    request: emptySchema,
    reply: z.object({ quotes }),
  },
} satisfies Record<string, OperationDefinition>;

export const appOperations = { ...publicOperations, ...sessionOperations };

type AppOperations = typeof appOperations;
export type OperationName = keyof AppOperations;
export type PublicOperationName = keyof typeof publicOperations;
export type OperationRequest<Name extends OperationName> = z.infer<AppOperations[Name]['request']>;
export type OperationReply<Name extends OperationName> = z.infer<AppOperations[Name]['reply']>;
