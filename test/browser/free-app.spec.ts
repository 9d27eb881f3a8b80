import { expect, test } from './fixtures';

test('the Library filters on the device, and keeps its place when a game is opened', async ({
  phone,
  page,
  server,
  home,
}) => {
  const expectCount = async (where) => {
    const [{ count }] = await server.sql(`select count(*)::int from activities where ${where}`);
    await expect(page.getByRole('status').first()).toHaveText(`${count.toLocaleString('en')} games`);
  };
  await phone.tab('Library');
  await expectCount('14 between min_age_months and max_age_months');
  await phone.checkbox('Fits Mia').click();
  await expectCount('true');
  await phone.checkbox('Motor').click();
  await phone.tap('Filters');
  for (const name of ['No items', '5 min or less', 'Lively', 'Indoors']) await phone.checkbox(name).click();
  await phone.tap('Show games');
  await expectCount(
    `area = 'motor' and materials = '{}' and minutes <= 5 and energy = 'lively' and setting = 'indoors'`,
  );

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 900);
  await page.waitForTimeout(700);
  const cardAtThumb = () =>
    page.evaluate(() =>
      [490, 505]
        .map((y) => document.elementFromPoint(200, y).closest('[data-testid=activity-card]')?.textContent)
        .find(Boolean),
    );
  const before = await cardAtThumb();
  expect(await phone.cards.count()).toBeLessThan(40);
  await phone.cards.filter({ hasText: before }).click();
  await phone.tap('Mark done');
  await phone.tap('Back');
  await expect.poll(cardAtThumb).toBe(before);
  await expect(phone.checkbox('Motor')).toBeChecked();
  await expect.poll(() => home.parent.day(home.child).then(({ done, plays }) => done + plays)).toBe(1);
});

test('a search that finds nothing offers the whole library, and an older game warns above its steps', async ({
  phone,
  page,
  server,
  home: _,
}) => {
  const [{ title }] = await server.sql(
    `select title from activity_texts join activities on id = activity_id where is_free and min_age_months = 60 and locale = 'en' order by length(title) desc limit 1`,
  );
  await phone.tab('Library');
  await page.getByRole('searchbox').fill(title.toUpperCase());
  await phone.tap('Clear filters');
  await phone.openCard(0);
  await expect(phone.heading(title)).toBeVisible();
  await expect(phone.text('It may not be safe for Mia yet')).toBeVisible();
});

test('a skill tick shows its date, its progress and the chart with its numbers; a skill lists its games', async ({
  phone,
  page,
  home: _,
}) => {
  await phone.tab('Stages');
  await expect(phone.text('0 skills noticed')).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await expect(phone.heading(/^Sensory: 1 of \d noticed/)).toBeVisible();
  await expect(page.getByRole('figure').locator('svg')).toBeVisible();
  await phone.tap('Show numbers');
  await expect(page.getByRole('listitem')).toHaveText(['January 20271']);
  await phone.tap(/Noticed 11 January 2027/);
  await expect(phone.cards.nth(1)).toContainText('Sensory');
  await phone.tap('Back');
  await phone.tap('Later stage');
  await expect(phone.heading('18–23 months')).toBeVisible();
  await expect(phone.text('0% of this stage')).toBeVisible();
});

test('the chart draws when it is first opened with no connection', async ({ phone, page, home: _ }) => {
  phone.allowFailedRequests();
  await page.context().setOffline(true);
  await phone.tab('Stages');
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('figure').locator('svg')).toBeVisible();
});

test('the sample family has four months of history', async ({ phone }) => {
  await phone.launch();
  await phone.signIn('Sample family');
  await phone.tab('Calendar');
  for (let back = 0; back < 4; back++) await phone.tap('Previous month');
  await phone
    .radio(/September, 5\/5 done/)
    .first()
    .click();
  await expect(phone.cards).toContainText(Array(5).fill('Done'));
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin', locale: 'en-DE' });

  test('October 2027 has 31 days, each once, in weeks from Monday', async ({ phone, server }) => {
    server.clock.set('2027-10-20T09:00:00Z');
    await phone.launchAs((await server.family()).parent);
    await phone.tab('Calendar');
    await expect(phone.radio(/October/)).toHaveText(Array.from({ length: 31 }, (_, day) => String(day + 1)));
    const [monday, sunday] = [
      await phone.radio(/ 25 October/).boundingBox(),
      await phone.radio(/ 31 October/).boundingBox(),
    ];
    expect(sunday.y).toBe(monday.y);
    await phone.radio(/ 31 October/).click();
    await expect(phone.text('will be ready that morning')).toBeVisible();
  });
});

test('a denied reminder stays off and leads to system settings', async ({ phone, page, home: _ }) => {
  await phone.tab('Settings');
  await page.getByRole('switch').click();
  await phone.tap("Don't allow");
  await expect(page.getByRole('switch')).not.toBeChecked();
  await phone.tap('Allow notifications in system settings');
  await phone.tap('Allow');
  await page.getByRole('switch').click();
  await expect
    .poll(() => phone.standIn('reminder'))
    .toEqual({ hour: 8, minute: 0, text: "Today's 5 games are ready" });
});

test('the reminder follows its time and the language, and a tap on it opens Today', async ({
  phone,
  page,
  home: _,
}) => {
  await phone.tab('Settings');
  await page.getByRole('switch').click();
  await phone.tap('Allow');
  for (const time of ['06:30', '09:15', '07:45']) await page.getByLabel('Reminder time').fill(time);
  await phone.tap(/^Language/);
  await phone.radio('Deutsch').click();
  await expect
    .poll(() => phone.standIn('reminder'))
    .toEqual({ hour: 7, minute: 45, text: expect.stringContaining('Spiele') });
  await phone.dev('Fire the reminder');
  await phone.tap('Open');
  await expect(phone.heading('Heute')).toBeVisible();
});

test.describe('on a Polish phone', () => {
  test.use({ locale: 'pl-PL' });

  test('the app and its games are in Polish with nothing chosen', async ({ phone, server, home }) => {
    const [{ title }] = await server.sql(
      `select title from activity_texts where locale = 'pl' and activity_id = ${home.items[0].activity.id}`,
    );
    await expect(phone.text('Mia · 14 miesięcy')).toBeVisible();
    await expect(phone.cards.first()).toContainText(title);
  });
});
