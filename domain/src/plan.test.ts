import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { AREAS, FREE_AREAS } from './areas';
import { areaWeights, pickPlan, pickReplacement, pickSwap } from './plan';
import { poolFor } from './planning';

const activity = (id, area = 'motor', more = {}) => ({
  id,
  area,
  minAgeMonths: 12,
  maxAgeMonths: 24,
  isFree: true,
  skillIds: [],
  materials: [],
  ...more,
});
const library = AREAS.flatMap((area, a) => [1, 2, 3, 4, 5, 6].map((n) => activity(10 * a + n, area)));
const byId = (entries = {}) => new Map(Object.entries(entries).map(([id, value]) => [Number(id), value]));

function planning(
  activities,
  { tier = 'free', date = '2027-01-08', age = 14, offered, done, disliked, unticked, missing, seed = 1 } = {},
) {
  return {
    pool: poolFor(activities, age, tier),
    tier,
    date,
    offered: byId(offered),
    done: byId(done),
    disliked: new Set(disliked),
    untickedSkills: byId(unticked),
    missingMaterials: new Set(missing),
    random: seedrandom(String(seed)),
  };
}
const ids = (activities, options) =>
  pickPlan(planning(activities, options)).map(({ activity }) => activity.id);
const areas = (activities, options) =>
  pickPlan(planning(activities, options)).map(({ activity }) => activity.area);
const motor = (count) => Array.from({ length: count }, (_, index) => activity(index + 1));

test('a free plan splits 2-2-1, and the single rotates by date', () => {
  const plans = ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) =>
    areas(library, { date }).sort().join(' '),
  );
  expect(plans.sort()).toEqual([
    'motor motor sensory sensory speech',
    'motor motor sensory speech speech',
    'motor sensory sensory speech speech',
  ]);
});

test('an area weighs 1 + 2 × its share of the highest unticked count, or 1 when all are ticked', () => {
  expect(areaWeights(byId({ 1: 'sensory', 2: 'motor', 3: 'motor' })).map(({ weight }) => weight)).toEqual([
    2, 3, 1, 1, 1, 1, 1, 1, 1,
  ]);
  expect(areaWeights(byId()).map(({ weight }) => weight)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1]);
});

test('a premium plan has five different areas, and an area of weight 3 in 11 leads that share of plans', () => {
  const plans = Array.from({ length: 2000 }, (_, seed) =>
    areas(library, { tier: 'premium', unticked: { 1: 'social' }, seed }),
  );
  expect(new Set(plans.map((plan) => new Set(plan).size))).toEqual(new Set([5]));
  expect(plans.filter(([first]) => first === 'social').length / 2000).toBeCloseTo(0.273, 1);
});

test('the game longest without being offered comes first, and one rated 1 or 2 last', () => {
  expect(ids(motor(5), { offered: { 1: 3, 2: 80, 3: 20 }, disliked: [5] })).toEqual([4, 2, 3, 1, 5]);
});

test('ties are random', () => {
  expect(new Set(Array.from({ length: 60 }, (_, seed) => ids(motor(3), { seed })[0]))).toEqual(
    new Set([1, 2, 3]),
  );
});

test('for premium, a game for an unticked skill comes first once it has rested 30 days, and names the skill', () => {
  const activities = [activity(1), activity(2, 'motor', { skillIds: [7, 8] })];
  const first = (tier, rested) =>
    pickPlan(planning(activities, { tier, unticked: { 8: 'motor' }, offered: { 2: rested } }))[0];
  expect(first('premium', 31)).toMatchObject({ activity: { id: 2 }, skillId: 8 });
  expect(first('premium', 30)).toMatchObject({ activity: { id: 1 }, skillId: null });
  expect(first('free', 31)).toMatchObject({ activity: { id: 1 }, skillId: null });
});

test('a short pool gives up the spread of areas first', () => {
  const activities = [...motor(5), activity(9, 'speech')];
  expect(ids(activities, { done: { 9: 14 } }).sort()).toEqual([1, 2, 3, 4, 5]);
  expect(ids(activities, { done: { 9: 15 } })).toContain(9);
});

test('then the 14 days, oldest done first, and missing things last', () => {
  const activities = [...motor(4), activity(5, 'motor', { materials: [{ key: 'ball' }] })];
  expect(ids(activities, { done: { 1: 2, 2: 13, 3: 7 }, missing: ['ball'] })).toEqual([4, 2, 3, 1, 5]);
});

test('a swap stays in its area, gives up the 14 days if it must, and never brings a game back', () => {
  const day = planning([...motor(2), activity(9, 'speech')], { done: { 2: 1 } });
  expect(pickSwap(day, 'motor', new Set([1])).activity.id).toBe(2);
  expect(pickSwap(day, 'motor', new Set([1, 2]))).toBeNull();
});

test('a replacement comes from the area that the plan has least of', () => {
  expect(pickReplacement(planning(library), ['motor', 'sensory', 'motor'], new Set()).activity.area).toBe(
    'speech',
  );
});

test('whatever the library and history, a plan is as full as it can be and breaks no firm rule', () => {
  const anyActivity = fc.record({
    area: fc.constantFrom(...AREAS),
    minAgeMonths: fc.nat(16),
    maxAgeMonths: fc.integer({ min: 12, max: 30 }),
    isFree: fc.boolean(),
  });
  const history = fc.dictionary(fc.nat(60).map(String), fc.integer({ min: 1, max: 30 }), { size: 'medium' });
  const options = fc.record({
    tier: fc.constantFrom('free', 'premium'),
    offered: history,
    done: history,
    disliked: fc.array(fc.nat(60)),
    seed: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(anyActivity, { maxLength: 60, size: 'max' }), options, (facts, day) => {
      const activities = facts.map((one, id) => activity(id, one.area, one));
      const allowed = activities
        .filter((one) => one.minAgeMonths <= 14 && one.maxAgeMonths >= 14)
        .filter((one) => day.tier === 'premium' || (one.isFree && FREE_AREAS.includes(one.area)))
        .map(({ id }) => id);
      const isFresh = (id) => !(day.done[id] <= 14);
      const plan = ids(activities, day);
      expect(allowed).toEqual(expect.arrayContaining(plan));
      expect([plan.length, new Set(plan).size]).toEqual([Math.min(5, allowed.length), plan.length]);
      expect(plan.filter(isFresh)).toHaveLength(Math.min(5, allowed.filter(isFresh).length));
    }),
  );
});
