import { expect, test } from './fixtures';

test('1. New user: signing in on a fresh install lands on Add Child', async ({ phone }) => {
  await phone.launch();
  await phone.signIn();
  await expect(phone.heading('Add child')).toBeVisible();
});

test('2. Future birth date: Save is disabled and the app says why', async ({ phone, page }) => {
  await phone.launch();
  await phone.signIn();
  await page.getByLabel('Name').fill('Mia');
  await page.getByLabel('Birth date').fill('2027-01-12');
  await expect(phone.text("Birth date can't be in the future")).toBeVisible();
  await expect(phone.button('Save')).toBeDisabled();
});

test('3. Daily plan: a free 14-month-old gets five free, fitting games of the free areas', async ({
  phone,
  server,
}) => {
  await phone.launch();
  await phone.signIn();
  await phone.addChild('Planned', '2025-11-01');
  await expect(phone.cards).toHaveCount(5);
  await expect(phone.text('Planned · 14 months')).toBeVisible();
  const games = await server.sql(`
    select title from children c join plan_items i on child_id = c.id join activities a on a.id = i.activity_id
    join activity_texts t on t.activity_id = a.id and locale = 'en'
    where name = 'Planned' and is_free and area in ('sensory', 'motor', 'speech') and 14 between min_age_months and max_age_months
    order by position`);
  await expect(phone.cards).toContainText([0, 1, 2, 3, 4].map((place) => games[place].title));
});

test('4. Young baby: a 3-month-old gets the 0–5 month list and no plan', async ({ phone, server }) => {
  const { parent, child } = await server.family({ months: 3 });
  await phone.launchAs(parent);
  await expect(phone.heading('First games, 0–5 months')).toBeVisible();
  await phone.tickCard(0);
  await expect.poll(() => parent.day(child)).toMatchObject({ done: 0, plays: 1 });
  expect(await server.sql(`select from daily_plans where child_id = '${child.id}'`)).toEqual([]);
});

test('5. Free child limit: Add child opens the Paywall', async ({ phone, home: _ }) => {
  await phone.tab('Settings');
  await phone.tap('Add child');
  await expect(phone.heading('Daily Play Premium')).toBeVisible();
});

test('6. Monthly purchase: premium within 10 s, with the switcher and no locks', async ({
  phone,
  page,
  home,
}) => {
  const locks = page.getByRole('img', { name: 'Locked' });
  await expect(phone.button(/Switch child/)).toHaveCount(0);
  await phone.tab('Library');
  await phone.checkbox('Thinking').click();
  await locks.first().click();
  await phone.tap('Unlock');
  await phone.radio(/€4.99 a month/).click();
  await phone.tap('Buy');
  await phone.tap('Succeed');
  await expect(phone.button('Mark done')).toBeVisible({ timeout: 10_000 });
  await phone.tap('Back');
  await expect(phone.cards.first()).toBeVisible();
  await expect(locks).toHaveCount(0);
  await phone.tab('Today');
  await expect(phone.button(/Switch child/)).toBeVisible();
  expect((await home.parent.must('GET /me')).entitlement).toMatchObject({
    tier: 'premium',
    productId: 'premium.monthly',
  });
});

test('7. Completion: three done games shade today 3/5 in the Calendar', async ({ phone, home: _ }) => {
  for (const index of [0, 1, 2]) await phone.tickCard(index);
  await phone.tab('Calendar');
  await expect(phone.radio('Monday 11 January, 3/5 done').locator('> div')).toHaveCSS(
    'background-color',
    'rgb(132, 193, 175)',
  );
  await expect(phone.cards).toContainText(['Done', 'Done', 'Done', 'Not played', 'Not played']);
});

test('8. Swap limit: after three swaps, Swap is disabled on every item', async ({ phone, home: _ }) => {
  await phone.openCard(0);
  for (const left of [3, 2, 1]) await phone.tap(`Swap · ${left} left`);
  await expect(phone.button('Swap · 0 left')).toBeVisible();
  for (const index of [0, 1, 2, 3, 4]) {
    await phone.tap('Back');
    await phone.openCard(index);
    await expect(phone.button('Swap · 0 left')).toBeDisabled();
  }
});

test('9. Offline tick: a skill keeps its date through a restart and a change of day', async ({
  phone,
  home,
}) => {
  const query = { childId: home.child.id };
  const [skill] = (await home.parent.must('GET /skills', { query })).skills;
  const ticks = async () => (await home.parent.must('GET /progress', { query })).ticks;
  await phone.dev('Turn airplane mode on');
  await phone.tab('Stages');
  await phone.checkbox(skill.label).click();
  await phone.setClock('2027-01-13T09:00:00Z');
  await phone.launch();
  await expect(phone.text('Wednesday 13 January')).toBeVisible();
  await expect(phone.text('1 change is saved on this phone')).toBeVisible();
  expect(await ticks()).toEqual([]);
  await phone.dev('Turn airplane mode off');
  await expect.poll(ticks).toEqual([{ skillId: skill.id, tickedAt: '2027-01-11' }]);
});

test('10. Lapse: the app asks which child stays, and the other is archived', async ({ phone, server }) => {
  const { parent } = await server.family();
  await parent.subscribe('2027-01-12T00:00:00Z');
  await parent.addChild(40, { name: 'Leo' });
  await phone.launchAs(parent);
  await phone.quit();
  await phone.setClock('2027-01-12T09:00:00Z');
  await phone.launch();
  await expect(phone.heading('Which child stays?')).toBeVisible();
  await phone.radio(/Leo/).click();
  await phone.tap('Keep this child active');
  await expect(phone.text('Leo · 40 months')).toBeVisible();
  await expect(phone.cards).toHaveCount(5);
  expect((await parent.must('GET /children')).children).toMatchObject([
    { name: 'Mia', archived: true },
    { name: 'Leo', archived: false },
  ]);
});

test('11. Language fallback: a game with no Romanian text is shown in English', async ({
  phone,
  server,
  home,
}) => {
  const { activity } = home.items[0];
  const served = async () =>
    (await home.parent.must('GET /today', { query: { childId: home.child.id, locale: 'ro' } })).plan.items[0]
      .activity.locale;
  expect(await served()).toBe('ro');
  await server.sql(`delete from activity_texts where activity_id = ${activity.id} and locale = 'ro'`);
  await expect.poll(served).toBe('en');
  await phone.tab('Settings');
  await phone.tap(/^Language/);
  await phone.radio('Română').click();
  await phone.tab(/^A(stă)?zi/);
  await phone.openCard(0);
  await expect(phone.heading(activity.title)).toBeVisible();
  await expect(phone.text(activity.steps[0])).toBeVisible();
  await expect(phone.text(/engleză/)).toBeVisible();
});

test('12. Account deletion: signing in again shows Add Child, with no children', async ({
  phone,
  server,
  home,
}) => {
  await phone.tab('Settings');
  await phone.tap('Delete account');
  await expect(phone.sheet).toContainText('It does not cancel a subscription');
  await phone.tap('Delete account');
  await expect.poll(phone.storedKeys).toEqual([]);
  await phone.signIn('Returning parent');
  await expect(phone.heading('Add child')).toBeVisible();
  expect(await server.sql(`select from children where id = '${home.child.id}'`)).toEqual([]);
});
