import axe from 'axe-core';
import { tour } from '../support/tour';
import { expect, test } from './fixtures';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any ${colorScheme} screen`, async ({ phone, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axe.source);
    const found = [];
    await tour(phone, 'en', async (screen) => {
      const { violations } = await page.evaluate(() => window.axe.run());
      found.push(...violations.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`));
    });
    expect(found).toEqual([]);
  });
}
