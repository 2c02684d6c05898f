import { expect, test } from '@playwright/test';
import { AppDriver } from '../support/app-driver';
import { SENTRY_HOST } from '../support/web-stack';
import { createScenario, runControl } from './support/fixtures';

test('an outgoing Sentry event has the user and order tags, and no password, code or token', async ({
  page,
}) => {
  const app = new AppDriver(page, 'en');
  const scenario = await createScenario({ requiresCode: true });
  const { orderNumber } = await scenario.placeBranchOrder();
  const envelopes = [];
  page.on(
    'request',
    (request) => request.url().includes(SENTRY_HOST) && envelopes.push(request.postData()),
  );

  await page.goto('/');
  await app.submitCredentials(scenario);
  await app.expectText('Enter the code');
  const code = (await runControl('listMessages', scenario))[0].text.slice(-6);
  await app.getField('One-time code').fill(code);
  const [request] = await Promise.all([
    page.waitForRequest('**/portfolio'),
    app.pressButton('Continue'),
  ]);
  const token = request.headers().authorization.replace('Bearer ', '');
  await app.openTab('orders');
  await app.getRow('Leumi').click();
  await app.expectText(orderNumber);

  await page.evaluate(
    (message) => {
      console.error(message);
      reportError(new Error(message));
    },
    `Request failed: ${JSON.stringify({ password: scenario.password, code })} with ${token}`,
  );
  await expect.poll(() => envelopes.join()).toContain('Request failed');

  const event = JSON.parse(
    envelopes.find((envelope) => envelope.includes('Request failed')).split('\n')[2],
  );
  expect(event.tags).toMatchObject({ userId: scenario.customerId, orderNumber });
  expect(event.breadcrumbs.length).toBeGreaterThan(0);
  expect(envelopes.join()).not.toMatch(
    new RegExp(`${scenario.password}|${scenario.loginId}|"${code}|eyJ`),
  );
});
