import type { DisplayChannel } from '../market/quote-channels';

/** Paths that both the app and the functions use. Server-only paths are in functions/. */
export const paths = {
  sessions: 'sessions',
  heartbeat: 'feedStatus/heartbeat',
  quotes: (channel: DisplayChannel): string => `${channel}Quotes`,
  board: (delayed: boolean): string => `boards/${delayed ? 'delayed' : 'realtime'}`,
  orders: (userId: string): string => `users/${userId}/orders`,
  fills: (userId: string, orderId: string): string => `users/${userId}/orders/${orderId}/fills`,
  virtualPortfolios: (userId: string): string => `users/${userId}/virtualPortfolios`,
  virtualTrades: (userId: string, portfolioId: string): string =>
    `users/${userId}/virtualPortfolios/${portfolioId}/trades`,
  watchlists: (userId: string): string => `users/${userId}/watchlists`,
  alerts: (userId: string): string => `users/${userId}/alerts`,
  inbox: (userId: string): string => `users/${userId}/inbox`,
  inboxSettings: (userId: string): string => `users/${userId}/settings/inbox`,
};

export const FUNCTIONS_REGION = 'me-west1';
