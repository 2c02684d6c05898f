import * as z from 'zod';
import { QUOTE_CHANNELS, quoteChannelSchema } from '../market/quote-channels';
import { orderReportSchema } from '../schemas/order';
import { idSchema } from '../schemas/primitives';
import { boardSchema, quoteSchema } from '../schemas/quote';

export const MAX_EVENTS_PER_BATCH = 500;

export const bankEventSchema = z.discriminatedUnion('type', [
  z
    .object({ type: z.literal('order'), report: orderReportSchema })
    .describe('An order or one of its fills changed.'),
  z
    .object({ type: z.literal('quote'), channel: quoteChannelSchema, quote: quoteSchema })
    .refine(({ channel, quote }) => quote.delayed === QUOTE_CHANNELS[channel].delayed)
    .describe('A leased quote changed. quote.delayed must match the channel.'),
  z
    .object({ type: z.literal('board'), board: boardSchema })
    .refine(({ board }) => board.quotes.every((quote) => quote.delayed === board.delayed))
    .describe('A leased board changed.'),
  z
    .object({ type: z.literal('customer'), customerId: idSchema })
    .describe("A customer's accounts or entitlements changed; the server calls getCustomer."),
  z.object({ type: z.literal('heartbeat') }).describe('Sent every 10 seconds.'),
]);
export type BankEvent = z.infer<typeof bankEventSchema>;

/** Items stay unparsed here so that one invalid item does not reject its batch. */
export const eventBatchSchema = z.object({
  events: z.array(z.unknown()).max(MAX_EVENTS_PER_BATCH),
});
