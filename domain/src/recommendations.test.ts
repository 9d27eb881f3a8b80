import { pickTogether, recommend } from './recommendations';

const activity = (id, area, skillIds, more) => ({
  id,
  area,
  skillIds,
  minAgeMonths: 24,
  maxAgeMonths: 48,
  isFree: false,
  materials: [],
  ...more,
});
const choice = (activities, missing) => ({
  activities,
  date: '2027-01-08',
  missingMaterials: new Set(missing),
});

describe('recommendations', () => {
  const activities = [
    activity(1, 'motor', [11]),
    activity(2, 'motor', [12]),
    activity(3, 'speech', [21]),
    activity(4, 'social', [31], { materials: [{ key: 'ball' }] }),
    activity(5, 'thinking', [41], { minAgeMonths: 40 }),
  ];
  const picks = (unticked, missing) =>
    recommend({
      ...choice(activities, missing),
      ageMonths: 30,
      untickedSkills: new Map(unticked.map((id) => [id, 'motor'])),
    });
  const areas = (...given) =>
    picks(...given)
      .map(({ activity }) => activity.area)
      .sort();

  test('are three fitting games from different areas', () =>
    expect(areas([11, 12, 21, 31, 41])).toEqual(['motor', 'social', 'speech']));
  test('repeat an area only when they must', () =>
    expect(areas([11, 12, 21])).toEqual(['motor', 'motor', 'speech']));
  test('avoid what the home lacks', () =>
    expect(areas([11, 12, 21, 31], ['ball'])).toEqual(['motor', 'motor', 'speech']));
  test('are none once every skill is ticked', () => expect(picks([])).toEqual([]));
});

describe('a game to play together', () => {
  const children = (...ages) => ages.map((ageMonths) => ({ ageMonths, archived: false }));
  const withPegs = choice([
    activity(1, 'motor', [], { minAgeMonths: 36, materials: [{ key: 'clothes-peg', minAgeMonths: 36 }] }),
  ]);

  test('names the children whom it fits', () =>
    expect(pickTogether({ ...withPegs, children: children(36, 48, 60) }).children).toEqual(children(36, 48)));
  test('needs two of them', () =>
    expect(pickTogether({ ...withPegs, children: children(36, 60) })).toBeNull());
  test('uses nothing unsafe for the youngest, who may not be playing', () =>
    expect(pickTogether({ ...withPegs, children: children(10, 36, 48) })).toBeNull());
});
