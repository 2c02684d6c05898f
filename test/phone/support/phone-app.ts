import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';
import * as marketHandlers from '@/functions/market/handlers';
import * as ticketHandlers from '@/functions/orders/ticket';
import * as portfolioHandlers from '@/functions/portfolio/handlers';
import { provideServices } from '@/services/app-services';
import { createPhoneDevice } from '@/services/device/phone';
import { usePreferences } from '@/stores/preferences';
import { beginSession, signOut } from '@/stores/session';
import { restoreApp } from '@/stores/startup';
import { LEUMI_ID, NOW } from '../../support/builders';
import { createLocalBank } from '../../support/local-bank';
import { fakeServer } from './fake-firebase';

const { gateway, owner, placeOrder, getOrder } = createLocalBank({
  holdings: [{ securityId: LEUMI_ID, quantity: '100' }],
});
const session = {
  sessionId: 'session-1',
  userId: owner.customerId,
  accountIds: [owner.accountId],
  realtimeQuotes: true,
  expiresAt: NOW,
};
const handlers = {
  ...marketHandlers,
  ...portfolioHandlers,
  ...ticketHandlers,
  adjustVirtualPortfolios: () => ({ quotes: [] }),
};

export const openOrder = getOrder(placeOrder({ limitPrice: '49' }));
export const leumi = gateway.getInstrument({ securityId: LEUMI_ID, delayed: false });
export const runOperation = jest.fn(
  async (operation, request) =>
    handlers[operation]?.({ ...owner, ...session, trading: gateway, delayed: false }, request) ??
    {},
);

Object.assign(fakeServer, {
  runOperation,
  documents: {
    'sessions/session-1': session,
    [`users/${session.userId}/orders/${openOrder.id}`]: openOrder,
    [`users/${session.userId}/watchlists/0`]: { name: 'Banks', securityIds: [LEUMI_ID] },
    [`users/${session.userId}/virtualPortfolios/first`]: {
      name: 'Practice',
      baseCurrency: 'ILS',
      startCash: '100',
      cash: '100',
      positions: [],
      benchmarkStart: null,
      createdAt: NOW,
    },
  },
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app as the production entry does, signed in, and renders the route at `path`. */
export async function launchApp(path, { language = 'en', prepareState } = {}) {
  provideServices({
    firebase: { auth: { authStateReady: async () => undefined } },
    device: createPhoneDevice(),
    settings: {},
  });
  await signOut();
  await AsyncStorage.clear();
  await usePreferences.setState({ language });
  await restoreApp();
  await beginSession('custom-token', session);
  await prepareState?.();
  renderRouter('./app', { initialUrl: path });
  await advanceTime(100);
  await advanceTime(400);
}
