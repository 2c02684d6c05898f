import * as z from 'zod';
import { accountSchema } from './account';
import {
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  orderTypeSchema,
  positiveDecimalSchema,
  sideSchema,
} from './primitives';
import { instrumentSchema, listingSchema } from './security';

export const orderChangesSchema = z
  .object({
    quantity: positiveDecimalSchema.describe('The total, including units already filled.'),
    limitPrice: positiveDecimalSchema.nullable().default(null),
    triggerPrice: positiveDecimalSchema.nullable().default(null),
    visibleQty: positiveDecimalSchema.nullable().default(null),
    validity: z.enum(['day', 'gtd']),
    validUntil: dateSchema.nullable().default(null),
  })
  .meta({ id: 'OrderChanges' });
export type OrderChanges = z.infer<typeof orderChangesSchema>;

export const orderTermsSchema = orderChangesSchema
  .extend({
    accountId: idSchema,
    securityId: idSchema,
    side: sideSchema,
    type: orderTypeSchema,
    amount: positiveDecimalSchema
      .nullable()
      .default(null)
      .describe('Mutual funds only: the sum to deal. quantity is then an estimate until pricing.'),
  })
  .meta({ id: 'OrderTerms' });
export type OrderTerms = z.infer<typeof orderTermsSchema>;

export const orderStatusSchema = z.enum([
  'pending',
  'open',
  'partiallyFilled',
  'filled',
  'cancelled',
  'rejected',
  'expired',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const fillSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    price: positiveDecimalSchema,
    quantity: positiveDecimalSchema,
    time: instantSchema,
    version: z
      .int()
      .positive()
      .describe('The order version that added or last corrected the fill.'),
  })
  .meta({ id: 'Fill' });
export type Fill = z.infer<typeof fillSchema>;

const timelineEventSchema = z.enum([
  ...orderStatusSchema.options,
  'triggered',
  'modified',
  'cancelRequested',
]);
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

const rejectReasonSchema = z.enum([
  'insufficientFunds',
  'insufficientUnits',
  'priceOutOfRange',
  'tradingHalted',
  'invalidTerms',
  'other',
]);
export type RejectReason = z.infer<typeof rejectReasonSchema>;

const orderSnapshotSchema = orderTermsSchema
  .extend({
    id: idSchema,
    orderNumber: z.string(),
    clientOrderKey: z.uuid().nullable().describe("Null for orders from the bank's other channels."),
    version: z.int().positive().describe('Increases with every change to the order or its fills.'),
    security: listingSchema,
    status: orderStatusSchema,
    fee: decimalSchema.describe("Charged so far, in the listing's currency."),
    rejectReason: rejectReasonSchema.nullable(),
    note: z
      .object({
        code: z.enum(['outsideHours', 'awaitingTrigger', 'awaitingFundPrice']),
        until: instantSchema.nullable(),
      })
      .nullable(),
    pendingRequest: z.enum(['cancel', 'modify']).nullable(),
    timeline: z.array(z.object({ event: timelineEventSchema, time: instantSchema })),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'OrderSnapshot' });
export type OrderSnapshot = z.infer<typeof orderSnapshotSchema>;

/** Self-contained, so any one report repairs every earlier report that was dropped. */
export const orderReportSchema = z
  .object({
    customerId: idSchema,
    order: orderSnapshotSchema,
    fills: z.array(fillSchema).describe('Every fill so far, except any that was voided.'),
  })
  .meta({ id: 'OrderReport' });
export type OrderReport = z.infer<typeof orderReportSchema>;

export const orderFilterSchema = z.enum(['open', 'executed', 'cancelled', 'rejected']);
export type OrderFilter = z.infer<typeof orderFilterSchema>;

export const orderSchema = orderSnapshotSchema.extend({
  fillIds: z.array(idSchema),
  filledQty: decimalSchema,
  filledValue: decimalSchema,
  avgFillPrice: decimalSchema.nullable(),
  filters: z.array(orderFilterSchema),
});
export type Order = z.infer<typeof orderSchema>;

const taxEstimateSchema = z.object({
  gain: decimalSchema,
  tax: decimalSchema,
  netProceeds: decimalSchema,
});
export type TaxEstimate = z.infer<typeof taxEstimateSchema>;

export const orderQuoteSchema = z
  .object({
    account: accountSchema.describe('When modifying, excludes the reservation of that order.'),
    availableQuantity: decimalSchema,
    lastPrice: positiveDecimalSchema.nullable(),
    rate: positiveDecimalSchema.nullable().describe("ILS per unit of the listing's currency."),
    fee: decimalSchema.describe("In the listing's currency."),
    margin: decimalSchema.describe('Additional collateral that the order requires, in ILS.'),
    taxEstimate: taxEstimateSchema.nullable().describe('For the sale of a holding, in ILS.'),
  })
  .meta({ id: 'OrderQuote' });
export type OrderQuote = z.infer<typeof orderQuoteSchema>;

export const quotedInstrumentSchema = z.object({
  instrument: instrumentSchema,
  quote: orderQuoteSchema,
});

export const orderIssueSchema = z.object({
  field: z.enum(['order', 'quantity', 'limitPrice', 'triggerPrice', 'visibleQty', 'validUntil']),
  code: z.enum([
    'notTradable',
    'typeNotAllowed',
    'notApplicable',
    'required',
    'notPositive',
    'quantityStep',
    'notAboveFilled',
    'belowMinimum',
    'offTick',
    'triggerNotBelowLast',
    'triggerNotAboveLast',
    'visibleOutOfRange',
    'dateInPast',
    'dateTooLate',
    'priceUnknown',
    'rateUnknown',
    'insufficientUnits',
    'insufficientFunds',
    'permissionMissing',
    'amountMismatch',
  ]),
  /** Message arguments: decimals, or a date for dateTooLate. */
  values: z.array(z.string()),
});
export type OrderIssue = z.infer<typeof orderIssueSchema>;

export const changeRefusalSchema = z.enum([
  'alreadyExecuted',
  'alreadyEnded',
  'notYetOpen',
  'requestPending',
  'refusedByBank',
]);
export type ChangeRefusal = z.infer<typeof changeRefusalSchema>;
