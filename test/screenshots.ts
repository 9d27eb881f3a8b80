import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { chromiumOptions, PHONE } from './support/chromium';
import { withScratchDatabases } from './support/database';
import { phoneOf } from './support/phone';
import { startServer } from './support/server';
import { serveSite } from './support/site';
import { tour } from './support/tour';

const IN_README = ['today', 'activity', 'library', 'stages', 'calendar'];

const { values } = parseArgs({
  options: {
    all: { type: 'string' },
    language: { type: 'string' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    text: { type: 'string', default: '100' },
    dark: { type: 'boolean' },
  },
});

withScratchDatabases(async () => {
  const server = await startServer();
  server.clock.set('2027-01-21T09:00:00Z');
  const site = await serveSite(server.app);
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    ...PHONE,
    viewport: { width: Number(values.width), height: Number(values.height) },
    locale: values.language ?? PHONE.locale,
    colorScheme: values.dark ? 'dark' : 'light',
  });

  const phone = phoneOf(page, site.url);
  await phone.setTextSize(Number(values.text));
  await tour(phone, values.language ?? 'en', async (screen) => {
    if (!values.all && !IN_README.includes(screen)) return;
    await page.screenshot({
      path: `${values.all ?? 'docs/screenshots'}/${screen}.png`,
      style: '[data-testid=dev-menu] { display: none }',
    });
  });
  await browser.close();
  site.close();
  await server.app.close();
});
