import { test as base, expect } from '@playwright/test';
import { PHONE } from '../support/chromium';
import { phoneOf } from '../support/phone';
import { START, startServer } from '../support/server';
import { serveSite } from '../support/site';

/** Chromium's own notes on refused requests and software drawing, and Skia's on calls that react-native-graph makes. */
const NOT_OURS = /Failed to load resource|GL Driver Message|software WebGL|\[react-native-skia\] SkPath/;

async function withQuietConsole(page, server, use) {
  const messages = [];
  page.on('console', (message) => messages.push(message.text()));
  page.on('pageerror', (error) => messages.push(error.stack));
  await use(phoneOf(page, server.url));
  expect(messages.filter((message) => !NOT_OURS.test(message))).toEqual([]);
}

export const test = base.extend({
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

  async phone({ page, server }, use) {
    server.clock.set(START);
    await withQuietConsole(page, server, use);
  },

  async secondPhone({ browser, server }, use) {
    const page = await browser.newPage(PHONE);
    await withQuietConsole(page, server, use);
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
