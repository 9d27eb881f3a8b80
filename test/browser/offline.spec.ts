import { API } from '../support/phone';
import { expect, test } from './fixtures';

const doneOnServer = ({ parent, child }) =>
  expect.poll(async () => (await parent.day(child, '2027-01-11')).done, { timeout: 60_000 });

test('a cold start with no connection shows every screen for every child, though none was ever opened', async ({
  phone,
  page,
  server,
}) => {
  const { parent } = await server.family({ premium: true });
  const leo = await parent.addChild(60, { name: 'Leo' });
  await phone.launchAs(parent);
  await phone.saved(`today/${leo.id}`);
  await page.waitForTimeout(1500);
  phone.allowFailedRequests();
  await page.route(API, (route) => route.abort());
  await phone.launch();

  await phone.tap(/Switch child/);
  await phone.radio(/Leo/).click();
  await phone.tickCard(0);
  await phone.tab('Calendar');
  await expect(phone.cards).toContainText(['Done', 'Not played', 'Not played', 'Not played', 'Not played']);
  await phone.tab('Stages');
  await expect(phone.heading('60–72 months')).toBeVisible();
  await phone.tab('Settings');
  await expect(phone.button(/Add child.*This needs a connection/)).toBeDisabled();
  await phone.tab('Library');
  await page.getByRole('searchbox').fill('the');
  await phone.cards.filter({ hasText: 'the' }).first().click();
  await expect(page.getByRole('listitem').nth(2)).toBeVisible();
});

test('with no plan for today, Home says to connect and offers three games that count', async ({
  phone,
  home,
}) => {
  await phone.dev('Turn airplane mode on');
  await phone.setClock('2027-02-01T09:00:00Z');
  await expect(phone.text("Connect to get today's plan")).toBeVisible();
  await expect(phone.cards).toHaveCount(3);
  await phone.tickCard(0);
  await expect(phone.cards.first().getByRole('checkbox')).toBeChecked();
  await phone.tab('Calendar');
  await expect(phone.text('Connect to see all of this month')).toBeVisible();
  await phone.dev('Turn airplane mode off');
  await expect(phone.cards).toContainText(['Played as an extra', ...Array(5).fill('Not played')]);
  await phone.tab('Today');
  await expect(phone.cards).toHaveCount(5);
  await expect.poll(() => home.parent.day(home.child)).toMatchObject({ plays: 1 });
});

for (const [name, answer] of Object.entries({
  'a Wi-Fi login page': (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
  'a connection that hangs': () => {},
})) {
  test(`${name} counts as offline, and loses nothing`, async ({ phone, page, home }) => {
    let isCaptive = true;
    await page.route(API, (route) => (isCaptive ? answer(route) : route.continue()));
    await phone.launch();
    await phone.tickCard(0);
    await expect(phone.text('1 change is saved on this phone')).toBeVisible();
    await phone.openCard(1);
    await expect(phone.text('Swapping needs a connection')).toBeVisible();
    isCaptive = false;
    await doneOnServer(home).toBe(1);
  });
}

test('a tick does not flicker back when an older answer arrives after it was sent', async ({
  phone,
  page,
  home,
}) => {
  const held = [];
  await page.route('**/api/today*', async (route) => held.push({ route, response: await route.fetch() }));
  await phone.tap('Refresh');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await phone.tickCard(0);
  await doneOnServer(home).toBe(1);
  await held[0].route.fulfill({ response: held[0].response });
  await page.waitForTimeout(500);
  await expect(phone.text('1/5 done')).toBeVisible({ timeout: 1000 });
});

test('a damaged cache is fetched again, and the queue is left alone', async ({ phone, page, home }) => {
  await phone.dev('Turn airplane mode on');
  await phone.tickCard(0);
  await page.evaluate(() => {
    Object.keys(localStorage)
      .filter((key) => key.includes('cache.'))
      .forEach((key, index) => localStorage.setItem(key, index % 2 ? '{}' : localStorage[key].slice(0, 9)));
    localStorage.removeItem('stand-in.airplane-mode');
  });
  await phone.launch();
  await expect(phone.text('1/5 done')).toBeVisible();
  await doneOnServer(home).toBe(1);
});

test('a tick that the device cannot store is reported, not shown as done', async ({
  phone,
  page,
  home: _,
}) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await phone.tickCard(0);
  await expect(page.getByRole('alert')).toContainText('has no room');
  await expect(phone.text('0/5 done')).toBeVisible();
});

test('the library is not downloaded again at a restart, and a slow download does not hold up Home', async ({
  phone,
  page,
  home: _,
}) => {
  const [response] = await Promise.all([page.waitForResponse('**/api/activities*'), phone.launch()]);
  expect(response.status()).toBe(304);
  await page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.endsWith('library'))),
  );
  await page.route('**/api/activities*', () => {});
  await phone.launch();
  await phone.openCard(0);
  await expect(phone.button('Mark done')).toBeVisible();
});

test('after a forced sign-out the plan stays readable, and ticks wait for the same user', async ({
  phone,
  server,
  home,
}) => {
  phone.allowFailedRequests();
  await server.sql(`delete from refresh_tokens where user_id = '${home.parent.userId}'`);
  server.clock.set('2027-01-11T10:00:00Z');
  await phone.launch();
  await phone.tap('See saved games');
  await phone.tickCard(1);
  await phone.tap('Sign in again');
  await phone.signIn('Returning parent');
  await doneOnServer(home).toBe(1);
});

test('signing out warns of unsent ticks, and on a slow connection the next account sees and sends nothing of the first', async ({
  phone,
  page,
  home,
}) => {
  const slow = [];
  await page.route(/api\/(today|plan-items)/, (route) => slow.push(route));
  await phone.tickCard(0);
  await phone.tickCard(1);
  await phone.tap('Refresh');
  await phone.tab('Settings');
  await phone.tap(/^Sign out/);
  await expect(phone.sheet).toContainText("2 changes haven't been sent");
  await phone.tap('Sign out');
  const sentByFirst = slow.length;
  await phone.signIn();
  await expect(phone.heading('Add child')).toBeVisible();
  for (const route of slow) await route.continue();
  await page.waitForTimeout(1000);
  expect(slow).toHaveLength(sentByFirst);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${home.parent.userId}|${home.child.id}`),
  );
});

test('a reinstall whose keychain still holds tokens starts at Welcome', async ({ phone, page, home: _ }) => {
  await page.evaluate(
    (keys) => keys.forEach((key) => localStorage.removeItem(key)),
    await phone.storedKeys(),
  );
  await phone.launch();
  await expect(phone.button('Sign in with Apple')).toBeVisible();
  expect(await phone.standIn('keychain')).toBeNull();
});
