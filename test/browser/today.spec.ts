import { API } from '../support/phone';
import { expect, test } from './fixtures';

test('a game is done and rated, another swapped, and a restart finds it all', async ({ phone, home }) => {
  await phone.openCard(0);
  const { why, steps, tip, easier, harder } = home.items[0].activity;
  for (const text of [why, ...steps, tip, easier, harder])
    await expect(phone.text(text).first()).toBeVisible();
  await phone.tap('Mark done');
  await phone.radio('4 stars').click();
  await phone.tap('Back');
  await phone.openCard(1);
  await phone.tap('Swap · 3 left');
  await expect(phone.button('Swap · 2 left')).toBeVisible();

  await phone.launch();
  const plan = await home.parent.plan(home.child);
  expect(plan).toMatchObject({ swapsLeft: 2, items: { 0: { status: 'done', rating: 4 } } });
  await expect(phone.cards).toContainText(plan.items.map((item) => item.activity.title));
  await expect(phone.text('1/5 done')).toBeVisible();
});

test('a cancelled sign-in says nothing, and a failed one says to try again', async ({ phone, page }) => {
  await phone.launch();
  await phone.signIn('Cancel');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await phone.signIn('Fail');
  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
});

test.describe('in Kyiv', () => {
  test.use({ timezoneId: 'Europe/Kyiv' });

  test("Home left open moves to the new day's plan at local midnight", async ({ phone, home }) => {
    await phone.page.setViewportSize({ width: 320, height: 568 });
    await phone.tickCard(4);
    // A jump of 13 hours expires the token of any request that is on its way.
    phone.allowFailedRequests();
    await phone.setClock('2027-01-11T22:30:00Z');
    await expect(phone.text('Tuesday 12 January')).toBeInViewport();
    await expect(phone.text('0/5 done')).toBeVisible();
    expect((await home.parent.day(home.child, '2027-01-12')).entries).toHaveLength(5);
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a birth date reads as it was typed; a due date shows both ages; deleting asks first', async ({
    phone,
    page,
  }) => {
    await phone.launch();
    await phone.signIn();
    await phone.addChild('Mia', '2025-11-01');
    await phone.tab('Settings');
    await phone.tap(/^Mia/);
    await expect(page.getByLabel('Birth date')).toHaveValue('2025-11-01');
    await phone.checkbox('Born more than 3 weeks early').click();
    await page.getByLabel('Due date').fill('2026-01-01');
    await phone.tap('Save');
    await expect(phone.heading('Today')).toBeVisible();
    await expect(phone.text('Corrected age: 12 months')).toBeVisible();
    await expect(phone.text('Mia · 14 months')).toBeVisible();

    await phone.tab('Settings');
    await phone.tap(/^Mia/);
    await phone.tap('Delete child');
    await expect(phone.heading('Delete Mia?')).toBeVisible();
    await phone.tap('Delete child');
    await expect(phone.heading('Add child')).toBeVisible();
  });
});

test('a form keeps what was typed when saving fails, and asks before discarding it', async ({
  phone,
  page,
  home: _,
}) => {
  phone.allowFailedRequests();
  await page.route('**/api/children/*', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'unavailable', message: '' } } }),
  );
  await phone.tab('Settings');
  await phone.tap(/^Mia/);
  await page.getByLabel('Name').fill('Maria');
  await phone.tap('Save');
  await expect(page.getByRole('alert')).toContainText("We can't answer just now");
  await phone.tap('Back');
  await phone.tap('Cancel');
  await expect(page.getByLabel('Name')).toHaveValue('Maria');
  await phone.tap('Back');
  await phone.tap('Discard changes');
  await expect(phone.heading('Settings')).toBeVisible();
});

test('saving again after a lost reply adds the child once, as last typed', async ({
  phone,
  page,
  server,
}) => {
  const { parent } = await server.family({ premium: true });
  await phone.launchAs(parent);
  phone.allowFailedRequests();
  await phone.tap(/Switch child/);
  await phone.tap('Add child');
  let repliesToLose = 1;
  await page.route('**/api/children', (route) =>
    route.request().method() === 'POST' && repliesToLose-- > 0
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await phone.addChild('Leo', '2024-01-01');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await phone.addChild('Leon', '2024-01-01');
  await expect(phone.text('Leon · 36 months')).toBeVisible();
  expect((await parent.must('GET /children')).children).toMatchObject([{ name: 'Mia' }, { name: 'Leon' }]);
});

test('a morning launch renews the token first, and asks for each thing once', async ({
  phone,
  page,
  home: _,
}) => {
  const asked = [];
  await phone.quit();
  await phone.setClock('2027-01-12T08:00:00Z');
  page.on('request', (request) => API.test(request.url()) && asked.push(new URL(request.url()).pathname));
  await Promise.all([page.waitForResponse('**/api/calendar*'), phone.launch()]);
  await expect(phone.text('0/5 done')).toBeVisible();
  expect([asked[0], ...asked.slice(1).sort()]).toEqual(
    ['auth/refresh', 'activities', 'calendar', 'children', 'me', 'progress', 'today'].map(
      (path) => `/api/${path}`,
    ),
  );
});

test('an outgrown child gets a note and still a plan', async ({ phone, server }) => {
  const { parent } = await server.family({ months: 72 });
  server.clock.set('2027-03-01T09:00:00Z');
  await phone.launchAs(parent);
  await expect(phone.text('Mia has outgrown our age range')).toBeVisible();
  await expect(phone.cards).toHaveCount(5);
});
