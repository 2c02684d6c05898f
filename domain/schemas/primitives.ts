import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../limits';

/** Safe as a Firestore path segment: no slashes, and no leading dot or underscore. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$/)
  .meta({ id: 'Id' });

export const decimalSchema = z
  .string()
  .regex(/^-?\d{1,30}(\.\d{1,20})?$/)
  .meta({ id: 'Decimal' });

/** The lookahead requires a non-zero digit. */
export const positiveDecimalSchema = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,12}(\.\d{1,10})?$/)
  .meta({ id: 'PositiveDecimal' });

/** UTC with milliseconds, so that instants sort as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 }).meta({ id: 'Instant' });
export const dateSchema = z.iso.date().meta({ id: 'Date' });
export const countSchema = z.int().nonnegative();
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const currencySchema = z.enum(['ILS', 'USD', 'EUR', 'GBP', 'CHF']);
export type Currency = z.infer<typeof currencySchema>;

export const languageSchema = z.enum(['he', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const sideSchema = z.enum(['buy', 'sell']);
export type Side = z.infer<typeof sideSchema>;

export const orderTypeSchema = z.enum(['market', 'limit', 'stopLoss', 'iceberg']);
export type OrderType = z.infer<typeof orderTypeSchema>;
