import { keyboard } from '../support/hands';
import { tour } from '../support/tour';
import { expect, test } from './fixtures';

// Every press below is made with Tab, Enter and the space bar, and fails if the focus ever goes out of sight.
test.use({ hand: keyboard });

test('every screen and sheet is reached and left', async ({ phone }) => {
  test.slow();
  await tour(phone, 'en', async () => {});
  await phone.press(phone.radio(/Leo/));
  await phone.tap('Keep this child active');
  await phone.tap(/Switch child/);
  await phone.press(phone.radio(/Mia.*Archived/));
  for (const name of ['Refresh', 'Make active again', 'Restore']) await phone.tap(name);
  await phone.press(phone.radio(/a year/));
  for (const name of ['Buy', 'Succeed', 'Make active again']) await phone.tap(name);
  await expect(phone.text('0/5 done')).toBeVisible();
});

test('focus enters a sheet, stays in it, and returns to what opened it', async ({ phone, page, home: _ }) => {
  await phone.tab('Settings');
  for (const opener of [/^Language/, /^Invite an adult/, /^Sign out/, /^Delete account/]) {
    await phone.tap(opener);
    for (let tabs = 0; tabs < 12; tabs++) {
      await expect(phone.sheet.locator(':focus')).toHaveCount(1);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Escape');
    await expect(phone.button(opener)).toBeFocused();
  }
});

test('a tick is announced; a game is swapped, kept, done and rated; Back returns to its card', async ({
  phone,
  page,
  home,
}) => {
  await phone.tickCard(0);
  await expect(page.getByRole('status')).toHaveText('1/5 done');
  await phone.openCard(1);
  await phone.tap('Swap · 3 left');
  await phone.button('Swap · 2 left').waitFor();
  await phone.press(phone.checkbox('Favourite'));
  await expect(phone.checkbox('Favourite')).toBeChecked();
  await phone.tap('Mark done');
  await phone.press(phone.radio('5 stars'));
  await phone.tap('Back');
  await expect(phone.cards.nth(1).getByRole('button')).toBeFocused();
  await expect
    .poll(() => home.parent.plan(home.child))
    .toMatchObject({ swapsLeft: 2, items: { 1: { rating: 5 } } });
});

test('Tab goes down the Library in order, past the rows that were first drawn', async ({
  phone,
  page,
  home: _,
}) => {
  await phone.tab('Library');
  await phone.openCard(0);
  await phone.tap('Back');
  const titles = [];
  for (let row = 0; row < 40; row++) {
    titles.push((await page.locator(':focus').innerText()).split('\n')[0].toLowerCase());
    await page.keyboard.press('Tab', { delay: 150 });
  }
  expect(titles).toEqual([...new Set(titles)].sort());
});

test('a game is found by name, and its item marked missing and found again', async ({
  phone,
  page,
  server,
  home,
}) => {
  const [{ title }] = await server.sql(
    `select title from activities join activity_texts on activity_id = id where is_free and 'ball' = any(materials) and locale = 'en' order by length(title) desc`,
  );
  const missing = async () => (await home.parent.must('GET /me')).missingMaterials;
  await phone.tab('Library');
  await phone.press(phone.checkbox('Fits Mia'));
  await phone.fill(page.getByRole('searchbox'), title);
  await expect(phone.cards).toHaveCount(1);
  await phone.openCard(0);
  await phone.press(phone.checkbox("We don't have this: Ball"));
  await expect.poll(missing).toEqual(['ball']);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap('We have it now: Ball');
  await expect.poll(missing).toEqual([]);
});

test("a skill is ticked, the doctor's summary opened, and a day of another month chosen", async ({
  phone,
  page,
  home: _,
}) => {
  await phone.tab('Stages');
  await phone.tap('Earlier stage');
  await phone.press(page.getByRole('checkbox').first());
  await phone.tap('Show numbers');
  await expect(page.getByRole('listitem')).toHaveText(['January 20271']);
  const [summary] = await Promise.all([page.waitForEvent('popup'), phone.tap('Summary for the doctor')]);
  await summary.close();
  await phone.tab('Calendar');
  await phone.tap('Previous month');
  await phone.press(phone.radio(/24 December/));
  await expect(phone.heading('Thursday 24 December')).toBeVisible();
});

test('a family is joined and left, and the account signed out of', async ({ phone, page, server }) => {
  const { code } = await (await server.family()).parent.must('POST /family/invites');
  await phone.launch();
  await phone.signIn();
  await phone.tap('Join a family');
  await phone.fill(page.getByLabel('Code'), code);
  await phone.tap('Join');
  await phone.tab('Settings');
  for (const name of ['Leave this family', 'Leave this family', 'Account', /^Sign out/, 'Sign out'])
    await phone.tap(name);
  await expect(phone.button('Sign in with Apple')).toBeVisible();
});

test('the reminder is set, a child renamed and deleted, and the data exported and deleted', async ({
  phone,
  page,
  home: _,
}) => {
  await phone.tab('Settings');
  await phone.press(page.getByRole('switch'));
  await phone.tap('Allow');
  await phone.fill(page.getByLabel('Reminder time'), '07:15');
  await expect.poll(() => phone.standIn('reminder')).toMatchObject({ hour: 7, minute: 15 });
  await Promise.all([page.waitForEvent('download'), phone.tap('Export my data')]);
  await phone.tap(/^Mia/);
  await phone.fill(page.getByLabel('Name'), 'Maria');
  await phone.tap('Save');
  await phone.tab('Settings');
  for (const name of [
    /^Maria/,
    'Delete child',
    'Delete child',
    'Account',
    'Delete account',
    'Delete account',
  ])
    await phone.tap(name);
  await expect(phone.button('Sign in with Apple')).toBeVisible();
});
