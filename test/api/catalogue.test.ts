import { gunzipSync } from 'node:zlib';
import { eventually, serverForFile } from '../support/server';

const server = serverForFile();
let parent;
beforeAll(async () => (parent = await server.signIn()));

const games = async (locale = 'en') =>
  (await parent.must('GET /activities', { query: { locale, area: 'motor' } })).activities;
const game = async (id, locale) => (await games(locale)).find((one) => one.id === id);

test('the library is compressed, and sent again only when it, the language or the tier differs', async () => {
  const user = await server.signIn();
  const get = async (locale, etag = '') =>
    server.app.inject({
      url: `/activities?locale=${locale}`,
      headers: {
        authorization: `Bearer ${await user.token()}`,
        'x-local-date': server.today(),
        'accept-encoding': 'gzip',
        'if-none-match': etag,
      },
    });
  const { rawPayload, headers } = await get('en');
  expect(JSON.parse(gunzipSync(rawPayload)).activities.length).toBeGreaterThanOrEqual(2100);
  expect([(await get('en', headers.etag)).statusCode, (await get('pl', headers.etag)).statusCode]).toEqual([
    304, 200,
  ]);
  await user.subscribe();
  expect((await get('en', headers.etag)).statusCode).toBe(200);
});

test('a caution is printed only on games that start before its age ends', async () => {
  const uses = (await games()).flatMap((one) =>
    (one.materials ?? [])
      .filter(({ key }) => key === 'sock')
      .map(({ caution }) => `${one.minAgeMonths < 36} ${caution}`),
  );
  expect(new Set(uses)).toEqual(
    new Set(['true Check for loose threads, cords and small parts.', 'false null']),
  );
});

test("an editor's new game and changed text reach a running server", async () => {
  await server.sql(`
    insert into activities (id, area, min_age_months, max_age_months, minutes, is_free, status, strand, skill_ids, materials)
    values (20399, 'motor', 12, 17, 5, true, 'published', 'jumping', '{2031}', '{ball}');
    insert into activity_texts values (20399, 'en', null, 'New', 'Why', null, '{a,b,c}', 'Tip', 'Easier', 'Harder');
    update activity_texts set title = 'Edited' where activity_id = 20301 and locale = 'en'`);
  await eventually(async () => expect(await game(20301)).toMatchObject({ title: 'Edited' }));
  expect(await game(20399, 'pl')).toMatchObject({
    locale: 'en',
    title: 'New',
    materials: [{ name: 'Piłka' }],
  });
});

test.each([
  ['update activities set min_age_months = 40 where id = 20301', 'ages_in_order'],
  ['update activities set minutes = 0 where id = 20301', 'minutes'],
  ['update activities set is_free = true where id = 40301', 'free_only_in_free_areas'],
  [`update activities set materials = '{dice}' where id = 20301`, 'game 20301 uses "dice"'],
  [`update activities set materials = '{null}' where id = 20301`, 'game 20301 uses'],
  [`update materials set min_age_months = 48 where key = 'ball'`, 'uses "ball"'],
  [`update activities set skill_ids = '{1}' where id = 20301`, 'game 20301 names skill 1'],
  [`update activity_texts set steps = '{one,"",three}' where activity_id = 20301`, 'steps'],
  [`update activity_texts set title = ' ' where activity_id = 20301`, 'title'],
  [`delete from activity_texts where activity_id = 20301`, 'game 20301 is published with no English text'],
])('the tables refuse: %s', async (change, cause) => {
  await expect(server.sql(change)).rejects.toThrow(cause);
});

test('a bad row that gets past the constraints costs only its own game', async () => {
  const before = await games();
  await server.sql(
    `alter table activities drop constraint activities_minutes_check; update activities set minutes = 0 where id = 20302`,
  );
  await eventually(async () => expect(await games()).toEqual(before.filter(({ id }) => id !== 20302)));
});
