import * as z from 'zod';

export const quoteChannelSchema = z.enum(['detail', 'list', 'delayed', 'alert', 'delayedAlert']);
export type QuoteChannel = z.infer<typeof quoteChannelSchema>;
export type AlertChannel = Extract<QuoteChannel, 'alert' | 'delayedAlert'>;
export type DisplayChannel = Exclude<QuoteChannel, AlertChannel>;
export type QuoteView = Exclude<DisplayChannel, 'delayed'>;

interface ChannelSettings {
  delayed: boolean;
  withDepth: boolean;
  intervalMs: number;
}

export const QUOTE_CHANNELS: Record<QuoteChannel, ChannelSettings> = {
  detail: { delayed: false, withDepth: true, intervalMs: 1000 },
  list: { delayed: false, withDepth: false, intervalMs: 5000 },
  delayed: { delayed: true, withDepth: true, intervalMs: 5000 },
  alert: { delayed: false, withDepth: false, intervalMs: 1000 },
  delayedAlert: { delayed: true, withDepth: false, intervalMs: 5000 },
};

export function getDisplayChannel(view: QuoteView, realtimeQuotes: boolean): DisplayChannel {
  return realtimeQuotes ? view : 'delayed';
}

export function getAlertChannel(realtimeQuotes: boolean): AlertChannel {
  return realtimeQuotes ? 'alert' : 'delayedAlert';
}

export function isAlertChannel(channel: QuoteChannel): channel is AlertChannel {
  return channel === 'alert' || channel === 'delayedAlert';
}
