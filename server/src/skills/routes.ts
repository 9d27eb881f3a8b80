import { ageOn } from '@daily-play/domain/age';
import { ApiError } from '@daily-play/domain/api/errors';
import { recommend } from '@daily-play/domain/recommendations';
import { tickDates, untickedAreas } from '@daily-play/domain/skills';
import { checkedStamp } from '../children/stamp';
import { writeIfNewest } from '../db/newest-wins';
import { OK, type Router } from '../http/router';
import type { Services } from '../services';
import { getProgress } from './queries';

export function skillRoutes(router: Router, { db, catalogue }: Services) {
  router.selfChecking('GET /progress', async ({ userId, query }) => {
    const { ticks, favourites } = await getProgress(db, userId, query.childId);
    return { ticks, favourites };
  });

  router.signedIn('GET /skills', async ({ userId, today, account, query }) => {
    const child = await getProgress(db, userId, query.childId);
    const dates = tickDates(child.ticks);
    const translated = catalogue().in(query.locale ?? account.user.locale).skills;
    const { skills } = catalogue().atAge(query.band ?? ageOn(child, today).months);
    return {
      skills: skills.map((skill) => ({
        ...(translated.get(skill.id) ?? skill),
        tickedAt: dates.get(skill.id) ?? null,
      })),
    };
  });

  router.selfChecking('POST /skill-ticks', async (call) => {
    const { skillId, ticked, localDate } = call.body;
    await writeIfNewest(db, 'skillTicks', {
      ...(await checkedStamp(db, call)),
      skillId,
      tickedAt: ticked ? localDate : null,
    });
    return OK;
  });

  router.signedIn('GET /recommendations', async ({ userId, today, account, query }) => {
    const child = await getProgress(db, userId, query.childId);
    if (account.tier === 'free') throw new ApiError('premium_required', 'Recommendations need Premium.');
    const ageMonths = ageOn(child, today).months;
    const { pools, skills } = catalogue().atAge(ageMonths);
    const picks = recommend({
      activities: [...pools.premium.values()].flat(),
      date: today,
      ageMonths,
      untickedSkills: untickedAreas(skills, tickDates(child.ticks)),
      missingMaterials: new Set(account.missingMaterials),
    });
    const edition = catalogue().in(query.locale ?? account.user.locale);
    return {
      activities: edition.activities(
        picks.map((pick) => pick.activity),
        account.tier,
      ),
    };
  });
}
