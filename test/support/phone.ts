import { thumb } from './hands';

/** The app's own requests. The stand-ins' are left alone, as a phone's clock and store would be. */
export const API = /\/api\/(?!dev\/)/;

/** The app in a page, as a parent handles it. */
export function phoneOf(page, url, { press, fill } = thumb) {
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: typeof name === 'string' });
  const standIn = (name) => page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `stand-in.${name}`);
  const setStandIn = (name, value) =>
    page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [`stand-in.${name}`, JSON.stringify(value)],
    );
  const phone = {
    page,
    press,
    fill,
    standIn,
    setStandIn,
    button: role('button'),
    checkbox: role('checkbox'),
    radio: role('radio'),
    heading: role('heading'),
    sheet: page.getByRole('dialog'),
    cards: page.getByRole('main').getByTestId('activity-card'),
    text: (text) => page.getByText(text).filter({ visible: true }),
    tap: (name) => press(phone.button(name).last()),
    tab: (name) => press(role('tab')(name)),
    openCard: (index) => press(phone.cards.nth(index).getByRole('button')),
    tickCard: (index) => press(phone.cards.nth(index).getByRole('checkbox')),
    launch: (path = '') => page.goto(url + path),
    /** Leaves the app for a file of its site, so that the phone's storage stays in reach. */
    quit: () => phone.launch('/metadata.json'),
    storedKeys: () =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('stand-in.'))),

    async signIn(choice = 'New parent') {
      await phone.tap(/Apple/);
      await phone.tap(choice);
    },
    async launchAs(user) {
      await phone.launch();
      await setStandIn('subject', user.sub);
      await phone.signIn('Returning parent');
      await phone.saved('library');
    },
    async addChild(name, birthDate) {
      await fill(role('textbox')('Name'), name);
      await fill(page.getByLabel('Birth date'), birthDate);
      await phone.tap('Save');
    },
    /** The browser's own setting, which the app reads at launch. */
    async setTextSize(percent) {
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(0.16 * percent) } });
    },
    async dev(action) {
      await phone.tap('Dev');
      await phone.tap(action);
    },
    /** Waits until the device has stored each of these. */
    saved: (...names) =>
      page.waitForFunction(
        (wanted) => wanted.every((name) => Object.keys(localStorage).some((key) => key.includes(name))),
        names,
      ),
  };
  return phone;
}
