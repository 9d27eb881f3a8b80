/** The app's own requests. The stand-ins' are left alone, as a phone's clock and store would be. */
export const API = /\/api\/(?!dev\/)/;

/** The app in a page, as a parent handles it. */
export function phoneOf(page, url) {
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: typeof name === 'string' });
  const standIn = (name) => page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `stand-in.${name}`);
  const setStandIn = (name, value) =>
    page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [`stand-in.${name}`, JSON.stringify(value)],
    );
  const phone = {
    page,
    standIn,
    setStandIn,
    button: role('button'),
    checkbox: role('checkbox'),
    radio: role('radio'),
    heading: role('heading'),
    sheet: page.getByRole('dialog'),
    cards: page.getByRole('main').getByTestId('activity-card'),
    text: (text) => page.getByText(text).filter({ visible: true }),
    tap: (name) => phone.button(name).last().click(),
    tab: (name) => role('tab')(name).click(),
    openCard: (index) => phone.cards.nth(index).getByRole('button').click(),
    tickCard: (index) => phone.cards.nth(index).getByRole('checkbox').click(),
    launch: (path = '') => page.goto(url + path),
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
      await role('textbox')('Name').fill(name);
      await page.getByLabel('Birth date').fill(birthDate);
      await phone.tap('Save');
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
