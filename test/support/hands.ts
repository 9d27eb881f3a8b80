/** The ways that a parent can work the app. Each presses a control and fills in a field. */
export const thumb = {
  press: (control) => control.click(),
  fill: (field, text) => field.fill(text),
};

const MOST_TABS = 200;

/** Runs in the page: whether the control has the focus, the shorter way to it, and anything focused that cannot be seen. */
function lookAt(control) {
  const focused = document.activeElement;
  const isSeen =
    focused.checkVisibility() &&
    !focused.closest('[aria-hidden=true]') &&
    (focused.matches('input') || getComputedStyle(focused).outlineStyle !== 'none');
  return {
    hasFocus: control === focused,
    // The tabs come last, so going backwards reaches them without passing every game of the Library.
    isBehind:
      control.role === 'tab' || focused.compareDocumentPosition(control) & Node.DOCUMENT_POSITION_PRECEDING,
    unseen: focused.matches(':focus-visible') && !isSeen && focused.outerHTML.slice(0, 200),
  };
}

async function tabTo(control) {
  const { keyboard } = control.page();
  await control.and(control.page().locator(':not([aria-disabled=true])')).waitFor();
  // A sheet takes the focus once it has faded in.
  await control.page().locator('[aria-modal]:not([role=dialog])').waitFor({ state: 'detached' });
  let { hasFocus, isBehind } = await control.evaluate(lookAt);
  for (let tabs = 0, unseen; !hasFocus; tabs++) {
    if (tabs === MOST_TABS) throw new Error(`Tab does not reach ${control}`);
    await keyboard.press(isBehind ? 'Shift+Tab' : 'Tab');
    ({ hasFocus, isBehind, unseen } = await control.evaluate(lookAt));
    if (unseen) throw new Error(`The focus cannot be seen on ${unseen}`);
  }
  return keyboard;
}

export const keyboard = {
  async press(control) {
    const key = (await control.getAttribute('aria-checked')) ? 'Space' : 'Enter';
    await (await tabTo(control)).press(key);
  },
  async fill(field, text) {
    const keys = await tabTo(field);
    const type = await field.getAttribute('type');
    // A picker takes its parts as digits, in the order that Chromium shows them.
    const [year, month, day] = text.split('-');
    const typed = { date: month + day + year, time: `${text.replace(':', '')}A` }[type];
    for (const key of typed ? ['ArrowLeft', 'ArrowLeft', 'ArrowLeft'] : ['ControlOrMeta+a'])
      await keys.press(key);
    await keys.type(typed ?? text);
  },
};
