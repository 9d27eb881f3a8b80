import { dump, load } from 'js-yaml';
import { checkContent } from '@daily-play/editorial/checks/check-content';
import { checkFloors } from '@daily-play/editorial/checks/floors';
import { checkWording, findUnlistedItems } from '@daily-play/editorial/checks/wording';
import { writtenActivities } from '@daily-play/editorial/checks/written';
import { parseFiles, readFiles } from '@daily-play/editorial/files/read';
import { formatFinding, placed } from '@daily-play/editorial/finding';
import { fingerprint } from '@daily-play/editorial/rows';

const PATH = 'activities/motor/12-17.yaml';
const english = readFiles('content').filter(({ path }) => !path.startsWith('translations'));
const lists = english.filter(({ path }) => !path.startsWith('activities'));
const [game, ...others] = load(english.find(({ path }) => path === PATH).text);

function findingsFor(files) {
  const { content, places, findings } = parseFiles([
    ...lists,
    ...Object.entries(files).map(([path, entries]) => ({
      path,
      text: typeof entries === 'string' ? entries : dump(entries),
    })),
  ]);
  const { faults, toTranslate } = checkContent(content);
  return placed([...findings, ...faults, ...toTranslate.filter(({ cause }) => cause !== 'missing')], places)
    .map(formatFinding)
    .join('\n');
}

test('a sound game has no findings, also as Windows saves it', () => {
  expect(findingsFor({ [PATH]: [game] })).toBe('');
  expect(
    findingsFor({ 'Activities/Motor/12-17.YML': `\uFEFF${dump([game]).replaceAll('\n', '\r\n')}\r\n` }),
  ).toBe('');
});

test.each([
  [{ minutes: 45 }, 'minutes'],
  [{ steps: ['One.', 'Two.'] }, 'steps'],
  [{ tip: undefined }, 'tip'],
  [{ colour: 'red' }, 'Unrecognized key: "colour"'],
  [{ ages: [18, 20] }, "ages: the first month is outside this file's band"],
  [{ ages: [12, 28] }, 'its ages span 16 months'],
  [{ ages: [14, 12] }, 'its last month is before its first'],
  [{ strand: 'songs' }, 'strand "songs"'],
  [{ skills: [1] }, 'skill 1 does not exist'],
  [{ materials: ['ladder'] }, '"ladder" is not on the list'],
  [{ materials: ['ball', 'ball'] }, 'it lists an item twice'],
  [{ materials: ['dice'] }, '"dice" is safe from month 48'],
  [
    { steps: ['Go.', 'Stop.', 'Rest.'], why: 'Fun.', tip: 'Smile.', easier: 'Less.', harder: 'More.' },
    'it has 7 words',
  ],
  [{ harder: 'Never use Balloons.' }, '"Balloons" can choke'],
  [{ harder: 'Try something magnetic.' }, '"magnetic" can choke'],
  [{ easier: 'Drape it around their little neck.' }, '"around their little neck"'],
  [{ tip: 'Add a sticker.' }, '"sticker" is a small part'],
  [{ why: 'This game boosts balance in every possible way.' }, '"boosts" promises a result'],
])('a game with %j is caught, by file, id and cause', (change, cause) => {
  expect(findingsFor({ [PATH]: [{ ...game, ...change }] })).toContain(`${PATH}: game 20301: ${cause}`);
});

const stock = (one) => ({ ...one, steps: one.steps.with(0, 'Sit down on the floor and smile at them.') });

test.each([
  ['broken YAML', { [PATH]: '- id: 1\n title: x' }, `${PATH}: line 2`],
  ['a file in the wrong place', { 'activities/moter/12-17.yaml': [game] }, 'is not a content file'],
  ['a reused id', { [PATH]: [game, { ...others[0], id: 20301 }] }, 'game 20301: this id is already used'],
  [
    'a free game in a paid area',
    { 'activities/social/12-17.yaml': [{ ...game, free: true }] },
    'can be free',
  ],
  [
    'a repeated title',
    { [PATH]: [game, { ...others[0], title: game.title.toUpperCase() }] },
    'repeats that of game 20301',
  ],
  [
    'a game told twice',
    { [PATH]: [game, { ...others[0], steps: game.steps.with(0, 'Begin.') }] },
    'of their trigrams with game 20301',
  ],
  [
    'a library that is much alike',
    { [PATH]: others.slice(0, 2).map(stock) },
    'library: the median game shares',
  ],
  ['a stock sentence', { [PATH]: others.slice(0, 4).map(stock) }, 'stands in 4 games'],
])('%s is caught', (_, files, finding) => {
  expect(findingsFor(files)).toContain(finding);
});

test('words for a second reading, and unlisted items, are listed only on request', () => {
  const doubtful = [
    { ...game, tip: 'Keep the wooden spoon well away from the stairs, if you can manage it.' },
  ];
  const { content } = parseFiles([...lists, { path: PATH, text: dump(doubtful) }]);
  const notes = [
    ...checkWording(writtenActivities(content), 'review'),
    ...findUnlistedItems(content, writtenActivities(content)),
  ];
  expect(notes.map(({ cause }) => cause)).toEqual(
    expect.arrayContaining(['"stairs" may be a hazard', '"wooden-spoon" is named but not listed']),
  );
  expect(findingsFor({ [PATH]: doubtful })).toBe('');
});

test.each([
  ['pl', {}, /^$/],
  ['pl', { steps: ['a', 'b', 'c'] }, /game 20301 \(pl\): it has 3 steps/],
  ['pl', { tip: 'Daj your child piłkę.' }, /has English left in it/],
  ['pl', { tip: 'Дай piłkę.' }, /has Cyrillic letters/],
  ['de', { title: 'Die Familiennachrichten' }, /too long for a card's title/],
  ['uk', {}, /is not in Cyrillic/],
  ['pl', { source: 'abcdef12' }, /stale/],
  ['pl', { source: undefined }, /add source: '\w{8}'/],
  ['pl', { id: 20399 }, /no English original/],
])('a %s translation with %j gives %p', (locale, change, finding) => {
  const words = {
    title: 'Tytuł',
    why: 'Bo tak',
    needs: game.needs && 'Stoi',
    steps: game.steps.map(() => 'Krok'),
    tip: 'Rada',
    easier: 'Mniej',
    harder: 'Więcej',
  };
  const translation = { id: game.id, source: fingerprint('activityTexts', game), ...words, ...change };
  expect(findingsFor({ [PATH]: [game], [`translations/${locale}/${PATH}`]: [translation] })).toMatch(finding);
});

describe('floors', () => {
  const { content } = parseFiles(english);
  const games = writtenActivities(content);
  const each = (change) => games.map((one) => ({ ...one, ...change }));

  test.each([
    ['library: 2099 published games', games.slice(0, 2099), content.skills],
    [
      'social, month 24: 0 games fit; the floor is 25',
      games.filter(({ area }) => area !== 'social'),
      content.skills,
    ],
    ['motor, month 6: 0 free games fit; the floor is 14', each({ isFree: false }), content.skills],
    ['band 0-5: 0 games need no items', each({ materials: ['ball'] }), content.skills],
    ['band 0-5: 0 games take 10 minutes or less', each({ minutes: 11 }), content.skills],
    ['skill 2031: 0 games of its ages practise it', each({ skillIds: [1011] }), content.skills],
    ['library: 431 skills', games, content.skills.slice(0, 431)],
    ['motor, band 0-5: 0 skills', games, content.skills.filter(({ area }) => area !== 'motor')],
    ['month 15: 12 milestones; the floor is 13', games, content.skills.filter(({ id }) => id !== 2031)],
  ])('%s', (finding, published, skills) => {
    expect(
      checkFloors({ ...content, skills }, published)
        .map(formatFinding)
        .join('\n'),
    ).toContain(finding);
  });
});
