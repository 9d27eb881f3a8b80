import { serverForFile } from '../support/server';

const server = serverForFile();
const join = async (code, user) =>
  (await (user ?? (await server.signIn())).call('POST /family/join', { body: { code } })).code ?? 'joined';
const codeFrom = async (owner) => (await owner.must('POST /family/invites')).code;

async function couple() {
  const { parent: owner, child } = await server.family();
  const adult = await server.signIn({ email: 'sam@example.com' });
  await owner.invite(adult);
  return { owner, adult, child };
}

test('a code works once, however it is typed, and for 48 hours', async () => {
  const { parent } = await server.family();
  const [first, second] = [await codeFrom(parent), await codeFrom(parent)];
  server.clock.set('2027-01-13T08:59:00Z');
  expect([await join(` ${first.toLowerCase().replace('-', ' ')} `), await join(first)]).toEqual([
    'joined',
    'not_found',
  ]);
  server.clock.set('2027-01-13T09:01:00Z');
  expect(await join(second)).toBe('not_found');
});

test('an account with children of its own is told why it cannot join, and the code is not spent', async () => {
  const code = await codeFrom((await server.family()).parent);
  expect([await join(code, (await server.family()).parent), await join(code)]).toEqual([
    'has_children',
    'joined',
  ]);
});

test('three adults may join, also when five try at once', async () => {
  const { parent } = await server.family();
  const outcomes = await Promise.all([1, 2, 3, 4, 5].map(async () => join(await codeFrom(parent))));
  expect(outcomes.sort()).toEqual(['family_full', 'family_full', 'joined', 'joined', 'joined']);
});

test('adults share the plan and keep their own settings, and the owner sees who joined', async () => {
  const { owner, adult, child } = await couple();
  expect(await adult.plan(child)).toEqual(await owner.plan(child));
  await adult.must('PATCH /me', { body: { locale: 'pl', reminderTime: '07:15' } });
  expect(await owner.must('GET /me')).toMatchObject({
    user: { locale: 'en', reminderTime: '08:00' },
    family: { adults: [{ email: 'sam@example.com' }] },
  });
});

test("any adult's subscription covers the family, and after a lapse the others get the first child's free plan", async () => {
  const { owner, adult, child } = await couple();
  await adult.subscribe('2027-01-12T00:00:00Z');
  const second = await owner.addChild(40);
  server.clock.set('2027-01-12T09:00:00Z');
  expect([
    (await owner.must('GET /me')).mustChooseChild,
    (await adult.must('GET /me')).mustChooseChild,
  ]).toEqual([true, false]);
  expect((await adult.plan(child)).items.filter((item) => item.activity.isFree)).toHaveLength(5);
  expect((await adult.call('GET /today', { query: { childId: second.id } })).code).toBe('choose_child');
});

test.each(['DELETE /family/adults/:id', 'DELETE /me'])(
  "an adult who goes by %s takes their subscription and none of the children's history",
  async (route) => {
    const { owner, adult, child } = await couple();
    await adult.subscribe();
    await adult.mark((await adult.plan(child)).items[0]);
    await adult.must(route, { id: adult.userId });
    expect([await owner.tier(), (await owner.day(child)).done]).toEqual(['free', 1]);
  },
);

test("the owner's deletion removes the children for everyone, and the others may start their own family", async () => {
  const { owner, adult } = await couple();
  await owner.must('DELETE /me');
  await adult.addChild(20, { name: 'Leo' });
  expect((await adult.must('GET /children')).children).toMatchObject([{ name: 'Leo' }]);
});
