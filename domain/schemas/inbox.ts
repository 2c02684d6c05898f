import * as z from 'zod';
import {
  decimalSchema,
  idSchema,
  instantSchema,
  positiveDecimalSchema,
  sideSchema,
  type Language,
} from './primitives';
import { listingSchema } from './security';

export const alertKindSchema = z.enum(['above', 'below', 'move']);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertSchema = z.object({
  /** Identifies this definition; the document id is only a reusable slot number. */
  key: z.uuid(),
  securityId: idSchema,
  kind: alertKindSchema,
  /** A stored price, or a percentage when `kind` is "move". */
  threshold: positiveDecimalSchema,
});
export type Alert = z.infer<typeof alertSchema>;

const itemFields = { id: z.string(), security: listingSchema, time: instantSchema };
export const inboxItemSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...itemFields,
      kind: z.literal('alert'),
      alertKind: alertKindSchema,
      threshold: decimalSchema,
      price: decimalSchema,
      delayed: z.boolean(),
    }),
    z.object({
      ...itemFields,
      kind: z.enum(['fill', 'rejected', 'expired']),
      orderId: idSchema,
      side: sideSchema,
      quantity: decimalSchema,
      filledQty: decimalSchema,
    }),
  ])
  .meta({ id: 'InboxItem' });
export type InboxItem = z.infer<typeof inboxItemSchema>;

export interface InboxSettings {
  /** Items up to this instant count as read. */
  readAt?: string;
  /** Language of the bank's messages; null or absent when the customer has not opted in. */
  messageLanguage?: Language | null;
}

export function getAlertItemId(alertKey: string): string {
  return `alert-${alertKey}`;
}
