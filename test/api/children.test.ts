import { serverForFile } from '../support/server';

const server = serverForFile();
const add = (parent, fields) =>
  parent.call('POST /children', { body: { name: 'Mia', birthDate: '2025-11-01', ...fields } });
const outcomes = async (calls) => (await Promise.all(calls)).map(({ code }) => code ?? 'ok').sort();

test('a birth date comes back as it was given, and a name as typed but trimmed', async () => {
  const parent = await server.signIn();
  await add(parent, { name: "  <b>Zoë</b>'; -- " });
  expect((await parent.must('GET /children')).children).toMatchObject([
    { name: "<b>Zoë</b>'; --", birthDate: '2025-11-01', dueDate: null, archived: false },
  ]);
});

test('a name is counted in code points', async () => {
  expect((await add(await server.signIn(), { name: '𠮷'.repeat(30) })).status).toBe(200);
});

test.each([
  ['name', '   '],
  ['name', 'a'.repeat(31)],
  ['name', 'a\u0000b'],
  ['name', 'a\nb'],
  ['name', '\ud800'],
  ['name', 7],
  ['birthDate', '2027-01-12'],
  ['birthDate', '2021-01-10'],
  ['birthDate', '2026-02-30'],
  ['birthDate', '1/2/2026'],
  ['dueDate', '2026-03-08'],
  ['dueDate', '0000-01-01'],
  ['avatarColor', 'url(x)'],
])('a %s of %j is refused by name', async (field, value) => {
  expect(await add(await server.signIn(), { [field]: value })).toMatchObject({
    status: 400,
    code: 'invalid',
    message: expect.stringMatching(`^${field}: `),
  });
});

test('an outgrown child can be renamed, and plays the games of month 72', async () => {
  const { parent, child } = await server.family({ months: 72 });
  server.clock.set('2027-06-01T09:00:00Z');
  expect(
    await parent.must('PATCH /children/:id', {
      id: child.id,
      body: { name: 'Maria', birthDate: child.birthDate },
    }),
  ).toMatchObject({ name: 'Maria' });
  expect(await parent.must('GET /today', { query: { childId: child.id } })).toMatchObject({
    ageMonths: 72,
    outgrown: true,
  });
});

test('the limits of one and six children hold under concurrent requests', async () => {
  const parent = await server.signIn();
  expect(await outcomes([1, 2, 3].map(() => add(parent)))).toEqual([
    'ok',
    'premium_required',
    'premium_required',
  ]);
  await parent.subscribe();
  expect(await outcomes([1, 2, 3, 4, 5, 6, 7].map(() => add(parent)))).toEqual([
    'child_limit',
    'child_limit',
    'ok',
    'ok',
    'ok',
    'ok',
    'ok',
  ]);
});

test('after a lapse nothing is archived until the parent chooses, and renewal lets them restore', async () => {
  const { parent, child: first } = await server.family({ premium: true });
  const second = await parent.addChild(40);
  const [item] = (await parent.plan(first)).items;
  const codeOf = async (route, child) =>
    (await parent.call(route, { id: child.id, query: { childId: child.id } })).code;
  const archived = async () => (await parent.must('GET /children')).children.map((child) => child.archived);
  expect(await codeOf('POST /children/:id/keep', second)).toBe('nothing_to_choose');

  await parent.subscribe('2027-01-01T00:00:00Z');
  expect(await parent.must('GET /me')).toMatchObject({ mustChooseChild: true });
  expect([await archived(), await codeOf('GET /today', first)]).toEqual([[false, false], 'choose_child']);

  await codeOf('POST /children/:id/keep', second);
  expect([
    await archived(),
    await codeOf('GET /today', first),
    await codeOf('POST /children/:id/restore', first),
  ]).toEqual([[true, false], 'archived', 'premium_required']);
  await parent.mark(item);
  expect(await parent.day(first)).toMatchObject({ done: 1 });

  await parent.subscribe();
  await codeOf('POST /children/:id/restore', first);
  expect(await archived()).toEqual([false, false]);
});
