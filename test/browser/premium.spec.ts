import { expect, test } from './fixtures';

const VERIFY = '**/api/entitlement/verify';

async function buy(phone, outcome) {
  await phone.launch('/paywall');
  await phone.tap('Buy');
  await phone.tap(outcome);
}

test('cancelling says nothing; a refusal, an empty Restore and missing prices each say so', async ({
  phone,
  page,
  home,
}) => {
  await buy(phone, 'Cancel');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await buy(phone, 'Fail');
  await expect(page.getByRole('alert')).toContainText("didn't go through");
  await phone.tap('Restore');
  await expect(page.getByRole('alert')).toContainText('no active subscription');
  await phone.dev("Turn the store's prices off");
  await phone.launch('/paywall');
  await expect(phone.text("prices couldn't be loaded")).toBeVisible();
  await expect(phone.button('Buy')).toBeDisabled();
  expect(await home.parent.tier()).toBe('free');
});

test('a purchase that awaits approval completes by itself', async ({ phone, page, home: _ }) => {
  await page.clock.install();
  await buy(phone, 'Await approval (10 s)');
  await expect(page.getByRole('alert')).toContainText('Waiting for approval');
  await page.clock.fastForward(10_000);
  await expect(phone.button(/Switch child/)).toBeVisible();
});

test('a slow store gets "We\'ll confirm shortly" after 30 s, then completes with no further tap', async ({
  phone,
  page,
  home: _,
}) => {
  await page.clock.install();
  await buy(phone, 'Stall (35 s)');
  await expect(page.getByRole('alert')).toHaveText('Waiting for the App Store');
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('alert')).toHaveText("We'll confirm shortly");
  await expect(phone.button(/Switch child/)).toBeVisible();
});

test('a purchase that never reached the server completes at the next launch', async ({
  phone,
  page,
  home,
}) => {
  phone.allowFailedRequests();
  await page.route(VERIFY, (route) => route.abort());
  await Promise.all([page.waitForRequest(VERIFY), buy(phone, 'Succeed')]);
  await phone.quit();
  await page.unroute(VERIFY);
  expect(await home.parent.tier()).toBe('free');
  await phone.launch();
  await expect(phone.button(/Switch child/)).toBeVisible();
});

test('a renewal that only the store knows of is not taken for a lapse', async ({ phone, page, server }) => {
  const { parent } = await server.family();
  await parent.subscribe('2027-01-12T00:00:00Z');
  await parent.addChild(40);
  await phone.launchAs(parent);
  await phone.setStandIn('subscription', {
    productId: 'premium.monthly',
    transactionId: parent.sub,
    expiresAt: '2027-02-12T00:00:00.000Z',
  });
  await phone.quit();
  await page.route(VERIFY, (route) => setTimeout(() => route.continue().catch(() => {}), 1000));
  const visited = [];
  page.on('framenavigated', (frame) => visited.push(frame.url()));
  await phone.setClock('2027-01-12T09:00:00Z');
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/verify') && response.ok()),
    phone.launch(),
  ]);
  await expect(phone.text('Tuesday 12 January')).toBeVisible();
  await expect(phone.text('0/5 done')).toBeVisible();
  expect(visited.join()).not.toContain('choose-child');
});

test('after 72 hours offline paid games lock, nobody is archived, and a connection unlocks them', async ({
  phone,
  server,
}) => {
  const { parent } = await server.family({ premium: true });
  await parent.addChild(40);
  await phone.launchAs(parent);
  await phone.dev('Turn airplane mode on');
  await phone.setClock('2027-01-14T08:00:00Z');
  await phone.launch('/activity/40301');
  await expect(phone.button('Mark done')).toBeVisible();
  await phone.setClock('2027-01-14T10:00:00Z');
  await expect(phone.text('so that we can confirm your Premium')).toBeVisible();
  await phone.dev('Turn airplane mode off');
  await expect(phone.button('Mark done')).toBeVisible();
});

test('an archived child comes back after a renewal', async ({ phone, server }) => {
  const { parent, child } = await server.family({ premium: true });
  await parent.addChild(60, { name: 'Leo' });
  await parent.subscribe('2027-01-01T00:00:00Z');
  await parent.must('POST /children/:id/keep', { id: child.id });
  await phone.launchAs(parent);
  await phone.tap(/Switch child/);
  await phone.radio(/Leo.*Archived/).click();
  for (const name of ['Make active again', 'Buy', 'Succeed', 'Make active again']) await phone.tap(name);
  await expect(phone.cards).toContainText(Array(5).fill('For: '));
});

test('"Recommended next" changes as its skill is ticked', async ({ phone, server }) => {
  await phone.launchAs((await server.family({ premium: true })).parent);
  await phone.tab('Stages');
  await expect(phone.cards).toHaveCount(3);
  const [, skill] = (await phone.cards.first().textContent()).split('For: ');
  await phone.checkbox(skill).click();
  await expect(phone.cards.filter({ hasNotText: skill })).toHaveCount(3);
});
