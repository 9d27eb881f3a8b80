import { test as base, expect } from '@playwright/test';
import { PHONE } from '../support/chromium';
import { thumb } from '../support/hands';
import { phoneOf } from '../support/phone';
import { START, startServer } from '../support/server';
import { serveSite } from '../support/site';

/** Fails the test on anything in the console. Chromium logs each failed request, so a test that makes one says so. */
async function withEmptyConsole(page, server, hand, use) {
  const messages = [];
  let requestsMayFail = false;
  page.on('console', (message) => {
    if (requestsMayFail && message.text().startsWith('Failed to load resource')) return;
    messages.push(`${message.text()} ${message.location().url}`);
  });
  page.on('pageerror', (error) => messages.push(error.stack));
  const phone = phoneOf(page, server.url, hand);
  await use({
    ...phone,
    allowFailedRequests: () => (requestsMayFail = true),
    /** Time passes for the phone and the server together. */
    async setClock(now) {
      await phone.setStandIn('clock-offset', Date.parse(now) - Date.now());
      server.clock.set(now);
    },
  });
  expect(messages).toEqual([]);
}

export const test = base.extend({
  hand: [thumb, { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startServer();
      const site = await serveSite(server.app);
      await use({ ...server, url: site.url });
      site.close();
      await server.app.close();
    },
    { scope: 'worker' },
  ],

  async phone({ page, server, hand }, use) {
    server.clock.set(START);
    await withEmptyConsole(page, server, hand, use);
  },

  async secondPhone({ browser, server, hand }, use) {
    const page = await browser.newPage(PHONE);
    await withEmptyConsole(page, server, hand, use);
    await page.close();
  },

  /** A free parent of a 14-month-old, signed in and on Home, with everything saved on the device. */
  async home({ phone, server }, use) {
    const family = await server.family();
    await phone.launchAs(family.parent);
    await phone.saved('today', 'calendar', 'progress');
    await use({ ...family, items: (await family.parent.plan(family.child)).items });
  },
});

export { expect };
