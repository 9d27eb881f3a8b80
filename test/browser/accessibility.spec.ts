import axe from 'axe-core';
import { catalogueText, tour } from '../support/tour';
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

/** Runs in the page: words that are off screen, the interface's own words broken across lines, and targets under 44 points. */
function misfits(catalogue) {
  const found = [];
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [data-testid=dev-menu]');
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    if (!isShown(node.parentElement) || scrollsSideways(node.parentElement)) continue;
    for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [first, second] = range.getClientRects();
      if ((second && catalogue.includes(word)) || first?.left < 0 || first?.right > innerWidth)
        found.push(word);
    }
  }
  for (const control of document.querySelectorAll(
    'button, input, [role=checkbox], [role=radio], [role=tab], [role=switch]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    // Seven days have to share 320 points, so a calendar's are narrower and make it up in height.
    if (isShown(control) && (height < 44 || width < (height >= 48 ? 38 : 44)))
      found.push(`small: ${control.ariaLabel ?? control.textContent}`);
  }
  return found;
}

for (const locale of ['de', 'uk']) {
  test.describe(`in ${locale}, 320 points wide`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('no word is cut off and every target suits a thumb', async ({ phone, page }) => {
      test.slow();
      const found = [];
      await tour(phone, locale, async (screen) =>
        found.push(
          ...(await page.evaluate(misfits, catalogueText(locale))).map((what) => `${screen}: ${what}`),
        ),
      );
      expect(found).toEqual([]);
    });
  });
}

test('a keyboard alone signs in, adds a child, plays and buys; focus enters and leaves sheets; a tick is announced', async ({
  phone,
  page,
}) => {
  async function press(target, key = 'Enter') {
    await target.waitFor();
    for (
      let tabs = 0;
      tabs < 60 && !(await target.evaluate((element) => element === document.activeElement));
      tabs++
    )
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await (key.length > 1 && /^[A-Z]/.test(key) ? page.keyboard.press(key) : page.keyboard.type(key));
  }
  await phone.launch();
  await press(phone.button('Sign in with Apple'));
  await press(phone.button('New parent'));
  await press(page.getByLabel('Name'), 'mia');
  await press(page.getByLabel('Birth date'), '11112025');
  await press(phone.button('Save'));
  await press(page.getByRole('checkbox', { name: /^Done/ }).first(), 'Space');
  await expect(page.getByRole('status')).toHaveText('1/5 done');
  await press(phone.cards.nth(1).getByRole('button'));
  await press(phone.button('Mark done'));
  await press(phone.radio('5 stars'), 'Space');
  await press(phone.button('Back'));

  await press(page.getByRole('tab', { name: 'Settings' }));
  await press(phone.button(/^Language/));
  await expect(phone.sheet.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(phone.button(/^Language/)).toBeFocused();
  for (const name of ['See Premium', 'Buy', 'Succeed']) await press(phone.button(name));
  await expect(phone.text('Active until')).toBeVisible();
});
