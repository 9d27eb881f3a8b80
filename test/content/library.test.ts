import { spawnSync } from 'node:child_process';
import seedrandom from 'seedrandom';
import { ageOn } from '@daily-play/domain/age';
import { addDays, addMonths } from '@daily-play/domain/dates';
import { pickPlan } from '@daily-play/domain/plan';
import { untickedAreas } from '@daily-play/domain/skills';
import { parseFiles, readFiles } from '@daily-play/editorial/files/read';
import { buildCatalogue } from '@daily-play/server/catalogue/catalogue';

test('`npm run content:check` passes, with every free game in every language', () => {
  const { status, stdout } = spawnSync('npm', ['run', '--silent', 'content:check'], { encoding: 'utf8' });
  expect(stdout).toContain('Missing translations: 0. Findings: 0.');
  expect(status).toBe(0);
});

test.each([
  ['premium', 6],
  ['free', 12],
])(
  'a %s child who plays all five games daily from month %i to 72 never repeats one within 14 days',
  (tier, firstMonth) => {
    const catalogue = buildCatalogue(parseFiles(readFiles('content')).content);
    const birth = { birthDate: '2027-01-01', dueDate: null };
    const [random, recent, repeats] = [seedrandom(tier), [], []];

    for (
      let date = addMonths(birth.birthDate, firstMonth);
      !ageOn(birth, date).outgrown;
      date = addDays(date, 1)
    ) {
      const { pools, skills } = catalogue.atAge(ageOn(birth, date).months);
      const history = new Map(
        recent
          .slice(0, 90)
          .flatMap((ids, index) => ids.map((id) => [id, index + 1]))
          .reverse(),
      );
      const nothing = new Set();
      const planning = {
        pool: pools[tier],
        tier,
        date,
        offered: history,
        done: history,
        disliked: nothing,
        missingMaterials: nothing,
        untickedSkills: untickedAreas(skills, nothing),
        random,
      };
      const ids = pickPlan(planning).map(({ activity }) => activity.id);
      if (new Set(ids.filter((id) => !(history.get(id) <= 14))).size < 5) repeats.push(date);
      recent.unshift(ids);
    }
    expect(recent.length).toBeGreaterThan(1800);
    expect(repeats).toEqual([]);
  },
);
