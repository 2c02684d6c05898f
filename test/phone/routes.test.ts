import { readdirSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { captureException } from '@sentry/react-native';
import { screen } from 'expo-router/testing-library';
import { useReviewStore } from '@/stores/drafts';
import { signOut, useAccessStore } from '@/stores/session';
import { useSubmissionStore } from '@/stores/submission';
import { launchApp, leumi, openOrder } from './support/phone-app';

const ROUTES = [
  ['/', 'Total value'],
  ['/markets', 'Trading hours'],
  ['/search', 'Fund categories'],
  ['/orders', 'Executed'],
  ['/virtual', 'Practice'],
  ['/security/604611', 'Key data'],
  ['/trade/ticket?securityId=604611', 'Estimated cost'],
  [`/trade/modify?orderId=${openOrder.id}`, 'Estimated cost'],
  [
    '/trade/summary',
    'Send order',
    () => useReviewStore.setState({ review: { terms: openOrder, instrument: leumi } }),
  ],
  [
    '/order-result',
    'Order sent',
    () =>
      useSubmissionStore.setState({
        submission: { result: { outcome: 'placed', order: openOrder } },
      }),
  ],
  [`/order/${openOrder.id}`, 'Timeline'],
  ['/funds', 'Foreign Shares'],
  ['/funds/money-market', 'Money Market Fund'],
  ['/derivatives', 'Underlying asset'],
  ['/recommendations', 'All regions'],
  ['/virtual/create', 'Starting cash'],
  ['/virtual/first', 'Starting value'],
  ['/virtual/pick', 'Stocks'],
  ['/virtual/trade?securityId=604611', 'Available cash'],
  ['/watchlist/0', '1 of 50 securities'],
  ['/alerts', 'No alerts yet'],
  ['/alerts/create?securityId=604611', 'Set alert'],
  ['/inbox', 'Your inbox is empty'],
  ['/insights/performance', 'Your return'],
  ['/insights/change', 'From prices'],
  ['/insights/year', 'Tax withheld'],
  ['/insights/allocation', 'By region'],
  ['/settings', 'Sign out'],
  ['/sign-in', 'Welcome to Shaar', signOut],
  ['/one-time-code', 'Enter the code we sent you', signOut],
  ['/unlock', 'Shaar is locked', () => useAccessStore.setState({ status: 'locked' })],
  ['/missing', 'We couldn’t find that'],
].map(([path, expectedText, prepareState]) => ({ path, expectedText, prepareState }));

test('the table has a row for every route file', () => {
  expect(
    readdirSync('app', { recursive: true }).filter((file) => /(?<!_layout)\.tsx$/.test(file)),
  ).toHaveLength(ROUTES.length);
});

test.each(ROUTES)('$path renders', async ({ path, expectedText, prepareState }) => {
  await launchApp(path, { prepareState });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a render error is reported and offers a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchApp('/order-result', {
    prepareState: () =>
      useSubmissionStore.setState({ submission: { result: { outcome: 'placed' } } }),
  });
  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(captureException).toHaveBeenCalledWith(expect.any(TypeError));
});
