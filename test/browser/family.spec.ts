import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';

test('"We don\'t have this" is set on a game and undone in Settings', async ({ phone, server, home }) => {
  const missing = async () => (await home.parent.must('GET /me')).missingMaterials;
  const [{ id }] = await server.sql(
    `select min(id) as id from activities where is_free and 'ball' = any(materials)`,
  );
  await phone.launch(`/activity/${id}`);
  await expect(phone.text('Use unbroken ones')).toBeVisible();
  await phone.checkbox("We don't have this: Ball").click();
  await expect.poll(missing).toEqual(['ball']);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap('We have it now: Ball');
  await expect.poll(missing).toEqual([]);
});

test('a favourite is kept and filtered for offline', async ({ phone, home }) => {
  const { id, title } = home.items[0].activity;
  await phone.dev('Turn airplane mode on');
  await phone.openCard(0);
  await phone.checkbox('Favourite').click();
  await phone.launch('/library');
  await phone.checkbox('Favourites').click();
  await expect(phone.cards).toHaveCount(1);
  await expect(phone.cards).toContainText(title);
  await phone.dev('Turn airplane mode off');
  await expect
    .poll(() => home.parent.must('GET /progress', { query: { childId: home.child.id } }))
    .toMatchObject({ favourites: [id] });
});

test("two adults see each other's ticks, and a removed one's phone is cleared", async ({
  phone,
  secondPhone,
  home,
}) => {
  await phone.tab('Settings');
  await phone.tap(/^Invite an adult/);
  const code = await phone.text(/^\w{5}-\w{5}$/).textContent();
  secondPhone.allowFailedRequests();
  await secondPhone.launch();
  await secondPhone.signIn();
  await secondPhone.tap('Join a family');
  await secondPhone.page.getByLabel('Code').fill('WRONG');
  await secondPhone.tap('Join');
  await expect(secondPhone.text('wrong, used or expired')).toBeVisible();
  await secondPhone.page.getByLabel('Code').fill(code);
  await secondPhone.tap('Join');
  await secondPhone.tickCard(0);

  await phone.tap('Close');
  await phone.tab('Today');
  await phone.tickCard(1);
  await expect.poll(() => home.parent.day(home.child)).toMatchObject({ done: 2 });
  for (const each of [phone, secondPhone]) {
    await each.tap('Refresh');
    await expect(each.text('2/5 done')).toBeVisible();
  }

  await phone.tab('Settings');
  await phone.tap(/^Remove: parent-/);
  await phone.tap('Remove');
  await expect(phone.sheet).toHaveCount(0);
  await secondPhone.tap('Refresh');
  await expect(secondPhone.heading('Add child')).toBeVisible();
  await expect
    .poll(() => secondPhone.page.evaluate((id) => JSON.stringify(localStorage).includes(id), home.child.id))
    .toBe(false);
});

test('"Play together" names both children and records a play for each', async ({ phone, server }) => {
  const { parent, child } = await server.family({ premium: true, months: 36 });
  const leo = await parent.addChild(50, { name: 'Leo' });
  await phone.launchAs(parent);
  await phone.tap(/For Mia, Leo/);
  await phone.tap('Mark done');
  for (const each of [child, leo]) await expect.poll(() => parent.day(each)).toMatchObject({ plays: 1 });
});

test("a game is read aloud in its text's language, and keeps the screen awake while open", async ({
  phone,
  page,
  home,
}) => {
  await page.evaluate(() => {
    window.calls = [];
    speechSynthesis.speak = ({ lang, text }) => window.calls.push(`${lang}: ${text}`);
    speechSynthesis.cancel = () => window.calls.push('silent');
    navigator.wakeLock.request = async () =>
      window.calls.push('awake') && { release: async () => window.calls.push('may sleep') };
  });
  await phone.openCard(0);
  await phone.tap('Read aloud');
  await phone.tap('Back');
  await expect
    .poll(() => page.evaluate(() => window.calls.sort()))
    .toEqual(['awake', `en: ${home.items[0].activity.steps.join('\n')}`, 'may sleep', 'silent']);
});

test("the doctor's summary is one page, and prints a name as typed", async ({ phone, page, server }) => {
  const parent = await server.signIn();
  const child = await parent.addChild(11, { name: '<b>Zoë</b>', dueDate: '2026-04-11' });
  for (const { id } of await server.sql('select id from skills where milestone_months < 9'))
    await parent.write('POST /skill-ticks', child, { skillId: id, ticked: true });
  await phone.launchAs(parent);
  await phone.saved('progress');
  await phone.tab('Stages');
  const [summary] = await Promise.all([page.waitForEvent('popup'), phone.tap('Summary for the doctor')]);
  await expect(summary.locator('h1')).toHaveText('Milestones: <b>Zoë</b>');
  await expect(summary.getByText('Age: 11 months · Corrected age: 9 months')).toBeVisible();
  await expect(summary.getByText('(11 January 2027)')).toHaveCount(36);
  await expect(summary.locator('section').first().locator('li')).toHaveCount(13);
  expect(
    (await summary.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g),
  ).toHaveLength(1);
});

test('Settings exports my data as one JSON file', async ({ phone, page, home }) => {
  await phone.tickCard(0);
  await phone.tab('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Export my data')]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8')).children).toMatchObject([
    { id: home.child.id, plans: [{ items: { 0: { status: 'done' } } }] },
  ]);
});
