import { dump, load } from 'js-yaml';
import { readFiles } from '@daily-play/editorial/files/read';
import { importFiles } from '@daily-play/editorial/import-files';
import { withDatabase } from '@daily-play/server/db/connection';
import { runSql } from '../../dev/server/database';
import { scratchDatabase } from '../support/database';

const PATH = 'activities/thinking/12-17.yaml';
let url;
beforeEach(async () => (url = await scratchDatabase()));

const sql = async (text) => (await runSql(url, text)).rows?.flatMap(Object.values);
const titles = () =>
  sql(`select title from activity_texts where activity_id in (40301, 40302, 40303) order by activity_id`);
const retitled = (titleById) => (games) =>
  games.map((game) => ({ ...game, title: titleById[game.id] ?? game.title }));

function release(change = (games) => games) {
  const files = readFiles('content').map((file) =>
    file.path === PATH ? { path: PATH, text: dump(change(load(file.text))) } : file,
  );
  return withDatabase(url, (db) => importFiles(db, files));
}

test('importing the same content changes nothing, so no server reloads', async () => {
  const version = await sql('select version from content_state');
  expect(await release()).toEqual({ changedRows: 0, conflicts: [] });
  expect(await sql('select version from content_state')).toEqual(version);
});

test("a release never overwrites an editor's change, and lists the conflict until it is settled", async () => {
  await sql(`update activity_texts set title = 'By the editor' where activity_id in (40301, 40302)`);
  const change = retitled({ 40302: 'Second', 40303: 'Third' });
  expect(await release(change)).toMatchObject({
    changedRows: 1,
    conflicts: [{ place: PATH, subject: 'game 40302' }],
  });
  expect(await titles()).toEqual(['By the editor', 'By the editor', 'Third']);
  expect((await release(change)).conflicts).toHaveLength(1);
  expect((await release(retitled({ 40302: 'By the editor' }))).conflicts).toEqual([]);
});

test('a game that leaves the files is withdrawn, and is published again when it returns', async () => {
  const status = () => sql('select status from activities where id = 40301');
  await release((games) => games.slice(1));
  expect(await status()).toEqual(['draft']);
  await release();
  expect(await status()).toEqual(['published']);
});

test('a broken file changes nothing', async () => {
  const before = await titles();
  await expect(release(retitled({ 40301: 'Fine', 40302: 'Balloon Party' }))).rejects.toThrow(
    `${PATH}: game 40302: "Balloon"`,
  );
  expect(await titles()).toEqual(before);
});
