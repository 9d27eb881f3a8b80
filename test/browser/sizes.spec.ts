import { tour } from '../support/tour';
import { expect, test } from './fixtures';

/** Runs in the page: words that spill from a box or the screen, words broken across lines, and targets under 44 points. */
function misfits() {
  const found = { spilt: [], broken: [], small: [] };
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [data-testid=dev-menu]');

  function spills({ left, right, top, bottom }, element) {
    let [across, down] = [true, true];
    for (let box = element; box; box = box.parentElement) {
      const [edge, style] = [box.getBoundingClientRect(), getComputedStyle(box)];
      // What a box scrolls to is not cut off.
      across &&= style.overflowX !== 'auto';
      down &&= style.overflowY !== 'auto';
      if (style.display === 'contents') continue;
      if (across && (left < edge.left - 1 || right > edge.right + 1)) return true;
      if (down && (top + bottom < 2 * edge.top || top + bottom > 2 * edge.bottom)) return true;
      if (style.position === 'fixed') break;
    }
    return false;
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    if (!isShown(node.parentElement)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()];
      if (lines.some((line) => spills(line, node.parentElement))) found.spilt.push(word);
      if (lines.length > 1) found.broken.push(word);
    }
  }
  for (const control of document.querySelectorAll(
    'button, input, [role=checkbox], [role=radio], [role=tab], [role=switch]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < 44)
      found.small.push(control.ariaLabel ?? control.textContent);
  }
  return found;
}

for (const [locale, textSize] of [
  ['de', 100],
  ['uk', 100],
  ['de', 200],
]) {
  test.describe(`in ${locale}, 320 points wide, with text at ${textSize}%`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    // At twice the size a long word is wider than the screen, and has to break.
    const faults = textSize === 100 ? ['spilt', 'small', 'broken'] : ['spilt', 'small'];

    test('no word is cut off and every target suits a thumb', async ({ phone, page }) => {
      test.slow();
      await phone.setTextSize(textSize);
      const found = [];
      await tour(phone, locale, async (screen) => {
        const onScreen = await page.evaluate(misfits);
        found.push(
          ...faults.flatMap((fault) => onScreen[fault].map((what) => `${screen}: ${fault}: ${what}`)),
        );
      });
      expect(found).toEqual([]);
      await expect(phone.text(/^Mia$/)).toHaveCSS('font-size', `${(17 * textSize) / 100}px`);
    });
  });
}
