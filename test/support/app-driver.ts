import { expect as baseExpect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { createInstance } from 'i18next';
import { getLocalUrl } from '@/dev/environment';
import { TEST_PASSWORD } from '@/dev/test-logins';
import { en } from '@/locales/en';
import { he } from '@/locales/he';
import { BROWSER_PORTS } from './ports';

export const PHONE_CONTEXT = {
  baseURL: getLocalUrl(BROWSER_PORTS.app),
  viewport: { width: 390, height: 844 },
  locale: 'en',
};

// The bench uses this driver outside the test runner, where the default timeout is too short.
const expect = baseExpect.configure({ timeout: 30_000 });

const i18n = createInstance({
  resources: { en: { translation: en }, he: { translation: he } },
  interpolation: { escapeValue: false },
});
i18n.init();

/** Matches an accessible name that starts with the words `text`, ignoring direction isolates. */
function matchName(text) {
  const isolates = '[\u2066-\u2069]*';
  return new RegExp(
    `^${isolates}${[...text].map((character) => (/\s/.test(character) ? '\\s' : escapeRegExp(character))).join(isolates)}${isolates}($|[\\s,])`,
  );
}

/** Runs in the page. Screens behind the current one stay in the DOM, hidden. */
function readScreenText() {
  const parts = [];
  const pendingNodes = [document.body];
  while (pendingNodes.length > 0) {
    const node = pendingNodes.pop();
    if (node instanceof Text && node.parentElement.checkVisibility()) parts.push(node.textContent);
    if (!(node instanceof Element) || node.matches('[aria-hidden=true], noscript')) continue;
    // Recycled list rows are positioned by `top`, not by their order in the DOM.
    const children = [...node.childNodes].sort(
      (a, b) => parseFloat(a.style?.top) - parseFloat(b.style?.top) || 0,
    );
    pendingNodes.push(...children.reverse());
  }
  return parts
    .join(' ')
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ');
}

/** Drives the app as a user would, by the roles and texts of one language. */
export class AppDriver {
  constructor(page, language) {
    this.page = page;
    this.t = i18n.getFixedT(language);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name: matchName(name) });
  }

  /** Prefers the button whose whole name is `name`; the last one is the topmost. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getRow(title) {
    return this.getControl('button', title).first();
  }

  getField(label) {
    return this.getControl('textbox', label).first();
  }

  readText() {
    return this.page.evaluate(readScreenText);
  }

  async expectText(...texts) {
    for (const text of texts)
      await expect
        .poll(() => this.readText())
        .toMatch(typeof text === 'string' ? text.replace(/\s+/g, ' ') : text);
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  selectChip(name) {
    return this.getControl('radio', name).click();
  }

  openTab(tab) {
    return this.getControl('tab', this.t(`tabs.${tab}`)).click();
  }

  /** The action sheet ignores taps until it has finished sliding in. */
  async chooseOption(label) {
    const option = this.getControl('button', label).last();
    await expect(option).toBeVisible();
    await expect(async () => {
      if (await this.getButton(this.t('common.close')).isVisible())
        await option.click({ timeout: 1000 });
      await expect(this.getButton(this.t('common.close'))).toBeHidden({ timeout: 500 });
    }).toPass();
  }

  async submitCredentials({ loginId, password = TEST_PASSWORD }) {
    await this.getField(this.t('signIn.loginId')).fill(loginId);
    await this.getField(this.t('signIn.password')).fill(password);
    await this.pressButton(this.t('signIn.submit'));
  }

  async signIn(login, path) {
    await this.page.goto('/');
    await this.submitCredentials(login);
    await this.expectText(this.t('portfolio.totalValue'));
    if (path) await this.page.goto(path);
  }

  /** `fields` maps a label's translation key to the text to type. */
  async fillTicket(type, fields) {
    if (type) await this.selectChip(this.t(`orderType.${type}`));
    for (const [labelKey, text] of Object.entries(fields))
      await this.getField(this.t(labelKey)).fill(text);
  }

  async sendOrder() {
    await this.pressButton(this.t('ticket.confirm'));
    await this.pressButton(this.t('ticket.send'));
  }

  async createVirtualPortfolio(name) {
    await this.pressButton(this.t('virtual.createFirst'));
    await this.getField(this.t('common.name')).fill(name);
    await this.getField(this.t('virtual.startCash')).fill('100,000');
    await this.pressButton(this.t('virtual.submitCreation'));
  }
}
