import { eventually, serverForFile } from '../support/server';

const server = serverForFile();
const gameIds = (plan) => plan.items.map((item) => item.activity.id);

test('a free child of any month from 6 to 72 gets a 2-2-1 plan and three swaps', async () => {
  for (let months = 6; months <= 72; months++) {
    const { parent, child } = await server.family({ months });
    const { items } = await parent.plan(child);
    const split = ['sensory', 'motor', 'speech'].map(
      (area) => items.filter((item) => item.activity.area === area).length,
    );
    expect(split.sort()).toEqual([1, 2, 2]);
    for (let swaps = 0; swaps < 3; swaps++) items.push((await parent.swap(items.at(-1))).body);
    const fitting = items.filter(
      ({ activity }) => activity.isFree && activity.minAgeMonths <= months && months <= activity.maxAgeMonths,
    );
    expect(new Set(gameIds({ items: fitting })).size).toBe(8);
  }
});

test('born on 31 August: the baby list on 27 February, with no plan made, and a plan on the 28th', async () => {
  const parent = await server.signIn();
  const child = await parent.addChild(0, { birthDate: '2026-08-31' });
  server.clock.set('2027-02-27T09:00:00Z');
  const { babyActivities, ...day } = await parent.must('GET /today', { query: { childId: child.id } });
  expect(day).toMatchObject({ ageMonths: 5, plan: null });
  expect(
    babyActivities.map((one) => (one.locked ? 'l' : 'f') + (one.maxAgeMonths >= 5 ? '+' : '-')).join(''),
  ).toMatch(/^(f\+)+(f-)*(l\+)+(l-)*$/);
  expect(await server.sql(`select from daily_plans where child_id = '${child.id}'`)).toEqual([]);
  server.clock.set('2027-02-28T09:00:00Z');
  expect((await parent.plan(child)).items).toHaveLength(5);
});

test('a baby born early is planned for by corrected age', async () => {
  const parent = await server.signIn();
  const child = await parent.addChild(0, { birthDate: '2026-07-01', dueDate: '2026-09-01' });
  expect(await parent.must('GET /today', { query: { childId: child.id } })).toMatchObject({
    ageMonths: 4,
    plan: null,
  });
});

test("the plan is that of the device's date, which must be today somewhere", async () => {
  const { parent, child } = await server.family();
  server.clock.set('2027-01-08T22:30:00Z');
  const on = (date) =>
    parent.call('GET /today', { query: { childId: child.id }, headers: { 'x-local-date': date } });
  expect([
    (await on('2027-01-09')).body.date,
    (await on('2027-01-10')).code,
    (await on('today')).code,
  ]).toEqual(['2027-01-09', 'wrong_date', 'invalid']);
});

test('simultaneous first opens get one plan, and reading again never re-draws it', async () => {
  const { parent, child } = await server.family();
  const plans = await Promise.all(Array.from({ length: 8 }, () => parent.plan(child)));
  expect(plans).toEqual(Array(8).fill(await parent.plan(child)));
});

test('a swap keeps the place and the area, and a retry is free', async () => {
  const { parent, child } = await server.family();
  const item = (await parent.plan(child)).items[2];
  const [first, retry] = await Promise.all([parent.swap(item), parent.swap(item)]);
  expect(first.body).toMatchObject({
    id: retry.body.id,
    position: 3,
    status: 'pending',
    activity: { area: item.activity.area },
  });
  expect(await parent.plan(child)).toMatchObject({ swapsLeft: 2, items: { 2: first.body, length: 5 } });
});

test('the limit of three swaps holds under concurrent requests', async () => {
  const { parent, child } = await server.family();
  const answers = await Promise.all((await parent.plan(child)).items.map(parent.swap));
  expect(answers.map(({ code }) => code ?? 'ok').sort()).toEqual([
    'ok',
    'ok',
    'ok',
    'swap_limit',
    'swap_limit',
  ]);
});

test("only a pending item of today's plan can be swapped", async () => {
  const { parent, child } = await server.family();
  const [done, pending] = (await parent.plan(child)).items;
  await parent.mark(done);
  expect((await parent.swap(done)).code).toBe('not_pending');
  server.clock.set('2027-01-12T09:00:00Z');
  expect((await parent.swap(pending)).code).toBe('day_closed');
});

test("upgrading keeps today's cards, and the next plan has five areas and names skills", async () => {
  const { parent, child } = await server.family();
  const before = await parent.plan(child);
  await parent.subscribe();
  expect(await parent.plan(child)).toEqual(before);
  server.clock.set('2027-01-12T09:00:00Z');
  const { items } = await parent.plan(child);
  expect(
    new Set(
      items
        .filter((item) => item.activity.skillIds.includes(item.skill.id))
        .map((item) => item.activity.area),
    ).size,
  ).toBe(5);
});

test('after a lapse, pending paid games are replaced at no cost, and a done one stays, locked', async () => {
  const { parent, child } = await server.family({ premium: true });
  const paid = (await parent.plan(child)).items.find((item) => !item.activity.isFree);
  await parent.mark(paid);
  await parent.subscribe('2027-01-01T00:00:00Z');
  const [plan, again] = await Promise.all([parent.plan(child), parent.plan(child)]);
  expect(plan).toEqual(again);
  expect(plan).toMatchObject({ swapsLeft: 3, items: { length: 5 } });
  expect(plan.items.filter((item) => !item.activity.isFree)).toMatchObject([
    { id: paid.id, status: 'done', activity: { locked: true } },
  ]);
});

test('a corrected birth date replaces the games that no longer fit', async () => {
  const { parent, child } = await server.family({ months: 60 });
  await parent.plan(child);
  await parent.must('PATCH /children/:id', { id: child.id, body: { birthDate: '2026-01-01' } });
  expect((await parent.plan(child)).items.filter((item) => item.activity.minAgeMonths <= 12)).toHaveLength(5);
});

describe('what the family has said of games', () => {
  async function withAllButFive(action) {
    const { parent, child } = await server.family({ months: 30 });
    const { activities } = await parent.must('GET /activities', { query: { area: 'motor' } });
    const fitting = activities
      .filter((one) => one.isFree && one.minAgeMonths <= 30 && one.maxAgeMonths >= 30)
      .map(({ id }) => id);
    for (const [index, activityId] of fitting.entries())
      await action(
        (fields) => parent.write('POST /plays', child, { activityId, done: true, ...fields }),
        index < 5,
      );
    const offered = (await parent.plan(child)).items.filter((item) => item.activity.area === 'motor');
    return {
      spared: fitting.slice(0, 5),
      offered: gameIds({ items: [...offered, (await parent.swap(offered[0])).body] }),
    };
  }

  test('a play 14 days ago keeps a game out', async () => {
    const { spared, offered } = await withAllButFive((play, isSpared) =>
      play({ localDate: isSpared ? '2026-12-27' : '2026-12-28' }),
    );
    expect(spared).toEqual(expect.arrayContaining(offered));
  });

  test('a rating of 2 puts a game last however long ago, until it is rated better', async () => {
    const { spared, offered } = await withAllButFive(async (play, isSpared) => {
      await play({ rating: 2, localDate: '2026-06-01', at: '2026-06-01T10:00:00Z' });
      if (isSpared) await play({ rating: 4, localDate: '2026-07-01', at: '2026-07-01T10:00:00Z' });
    });
    expect(spared).toEqual(expect.arrayContaining(offered));
  });

  test('plans, swaps and recommendations avoid what the home lacks', async () => {
    const { parent, child } = await server.family({ months: 30, premium: true });
    await parent.must('PUT /missing-materials', {
      body: { keys: (await parent.must('GET /activities')).materials.map(({ key }) => key) },
    });
    const { items } = await parent.plan(child);
    const swapped = (await parent.swap(items.find((item) => item.activity.area !== 'self-care'))).body;
    const { activities } = await parent.must('GET /recommendations', { query: { childId: child.id } });
    expect(
      [...[...items, swapped].map((item) => item.activity), ...activities].map((one) => one.materials.length),
    ).toEqual(Array(9).fill(0));
    await parent.must('PUT /missing-materials', { body: { keys: ['ball'] } });
    expect((await parent.must('GET /me')).missingMaterials).toEqual(['ball']);
  });
});

test('a withdrawn game is replaced, and with no alternative a swap is not spent', async () => {
  const { parent, child } = await server.family();
  const before = await parent.plan(child);
  const [lonely, withdrawn] = before.items;
  await server.sql(
    `update activities set status = 'draft' where id = ${withdrawn.activity.id} or area = '${lonely.activity.area}' and id not in (${gameIds(before)})`,
  );
  await eventually(async () =>
    expect(gameIds(await parent.plan(child))).not.toContain(withdrawn.activity.id),
  );
  expect((await parent.swap(lonely)).code).toBe('no_alternative');
  expect(await parent.plan(child)).toMatchObject({ swapsLeft: 3, items: { length: 5 } });
});
