import fc from 'fast-check';
import { serverForFile } from '../support/server';

const server = serverForFile();

async function withPlan(options) {
  const { parent, child } = await server.family(options);
  const skills = async (query) =>
    (await parent.must('GET /skills', { query: { childId: child.id, ...query } })).skills;
  return { parent, child, skills, item: (await parent.plan(child)).items[0] };
}

test('a game done on Monday and sent on Wednesday is done on Monday, and can no longer be undone', async () => {
  const { parent, child, item } = await withPlan();
  const monday = parent.stamp();
  server.clock.set('2027-01-13T09:00:00Z');
  await parent.mark(item, { ...monday, rating: 4 });
  expect((await parent.mark(item, { done: false })).code).toBe('day_closed');
  expect(await parent.day(child, '2027-01-11')).toMatchObject({
    done: 1,
    plays: 0,
    entries: { 0: { status: 'done', rating: 4 } },
  });
  expect(await parent.day(child)).toMatchObject({ done: 0, entries: [] });
});

test('the newest write wins in any order of arrival, with any repeats', async () => {
  const writes = fc.uniqueArray(fc.record({ minute: fc.integer({ min: 10, max: 59 }), on: fc.boolean() }), {
    selector: ({ minute }) => minute,
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(writes, async (arrivals) => {
      const { parent, child, item } = await withPlan();
      for (const { minute, on } of [...arrivals, arrivals[0]]) {
        const at = `2027-01-11T08:${minute}:00Z`;
        await parent.mark(item, { done: on, at });
        await parent.write('POST /plays', child, { activityId: 40301, done: on, at });
        await parent.write('POST /skill-ticks', child, { skillId: 2031, ticked: on, at });
        await parent.write('POST /favourites', child, { activityId: 20301, favourite: on, at });
      }
      const count = Number(arrivals.toSorted((a, b) => b.minute - a.minute)[0].on);
      expect(await parent.day(child)).toMatchObject({ done: count, plays: count });
      expect(await parent.must('GET /progress', { query: { childId: child.id } })).toMatchObject({
        ticks: { length: count },
        favourites: { length: count },
      });
    }),
    { numRuns: 15 },
  );
});

test.each([
  ['on a tie the later arrival wins', '2027-01-11T08:00:00Z', '2027-01-11T09:00:00+01:00'],
  ["an `at` in the server's future counts as now", '2030-01-01T00:00:00Z', '2027-01-11T09:30:00Z'],
])('%s', async (_, doneAt, undoneAt) => {
  const { parent, child, item } = await withPlan();
  await parent.mark(item, { at: doneAt });
  server.clock.set('2027-01-11T10:00:00Z');
  await parent.mark(item, { done: false, at: undoneAt });
  expect(await parent.day(child)).toMatchObject({ done: 0 });
});

test.each([
  ['localDate', '2027-01-13'],
  ['localDate', '2025-01-01'],
  ['rating', 6],
  ['rating', 2.5],
  ['at', 'now'],
  ['done', 'yes'],
])('a %s of %j is refused by name', async (field, value) => {
  const { parent, child, item } = await withPlan();
  const refusal = { code: 'invalid', message: expect.stringMatching(`^${field}: `) };
  expect(await parent.mark(item, { [field]: value })).toMatchObject(refusal);
  expect(
    await parent.write('POST /plays', child, { activityId: 20301, done: true, [field]: value }),
  ).toMatchObject(refusal);
});

test('a done for an item that was swapped meanwhile is kept as a play', async () => {
  const { parent, child, item } = await withPlan();
  await parent.swap(item);
  await parent.mark(item);
  expect(await parent.day(child)).toMatchObject({ done: 0, plays: 1 });
});

test('a done that races a swap is never lost', async () => {
  for (let round = 0; round < 15; round++) {
    const { parent, child, item } = await withPlan();
    await Promise.all([
      parent.swap(item),
      new Promise((resolve) => setTimeout(resolve, round)).then(() => parent.mark(item)),
    ]);
    const { done, plays } = await parent.day(child);
    expect(done + plays).toBe(1);
  }
});

test('a game or skill that does not exist is not found', async () => {
  const { parent, child } = await withPlan();
  expect((await parent.write('POST /plays', child, { activityId: 1, done: true })).code).toBe('not_found');
  expect((await parent.write('POST /skill-ticks', child, { skillId: 1, ticked: true })).code).toBe(
    'not_found',
  );
});

test('a tick keeps its date, and stays when the child moves to the next band', async () => {
  const { parent, child, skills } = await withPlan();
  await parent.write('POST /skill-ticks', child, { skillId: 2031, ticked: true, localDate: '2027-01-03' });
  server.clock.set('2027-07-01T09:00:00Z');
  expect((await skills()).filter((skill) => skill.tickedAt)).toEqual([]);
  expect((await skills({ band: 12 })).filter((skill) => skill.tickedAt)).toMatchObject([
    { id: 2031, tickedAt: '2027-01-03' },
  ]);
});

test('recommendations are three games from three areas, and change as their skills are ticked', async () => {
  const { parent, child } = await withPlan({ premium: true });
  const recommended = async () =>
    (await parent.must('GET /recommendations', { query: { childId: child.id } })).activities;
  const before = await recommended();
  expect(new Set(before.map(({ area }) => area)).size).toBe(3);
  for (const skillId of before[0].skillIds)
    await parent.write('POST /skill-ticks', child, { skillId, ticked: true });
  expect((await recommended()).filter(({ id }) => id !== before[0].id)).toHaveLength(3);
});
