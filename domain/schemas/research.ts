import * as z from 'zod';
import { countSchema, dateSchema, decimalSchema, idSchema } from './primitives';
import { derivativeKindSchema, fundReturnsSchema, listingSchema } from './security';

export const fundCategorySchema = z
  .object({ id: idSchema, name: z.string(), nameHe: z.string(), fundCount: countSchema })
  .meta({ id: 'FundCategory' });
export type FundCategory = z.infer<typeof fundCategorySchema>;

export const fundSchema = z
  .object({ security: listingSchema, managementFeePct: decimalSchema, returns: fundReturnsSchema })
  .meta({ id: 'Fund' });
export type Fund = z.infer<typeof fundSchema>;

export const derivativeSeriesSchema = z
  .object({
    underlying: listingSchema,
    expiries: z.array(dateSchema),
    kinds: z.array(derivativeKindSchema),
  })
  .meta({ id: 'DerivativeSeries' });
export type DerivativeSeries = z.infer<typeof derivativeSeriesSchema>;

export const chainSelectionSchema = z.object({
  underlyingId: idSchema,
  expiry: dateSchema,
  kind: derivativeKindSchema,
});
export type ChainSelection = z.infer<typeof chainSelectionSchema>;

export const derivativeSchema = chainSelectionSchema
  .extend({
    id: idSchema,
    security: listingSchema,
    strike: decimalSchema.nullable(),
    bid: decimalSchema.nullable(),
    ask: decimalSchema.nullable(),
    openInterest: countSchema,
  })
  .meta({ id: 'Derivative' });
export type Derivative = z.infer<typeof derivativeSchema>;

export const ratingSchema = z.enum(['buy', 'hold', 'sell']);
export type Rating = z.infer<typeof ratingSchema>;

export const recommendationSchema = z
  .object({
    id: idSchema,
    securityId: idSchema,
    security: listingSchema,
    analyst: z.string(),
    analystHe: z.string(),
    rating: ratingSchema,
    targetPrice: decimalSchema,
    date: dateSchema,
  })
  .meta({ id: 'Recommendation' });
export type Recommendation = z.infer<typeof recommendationSchema>;
