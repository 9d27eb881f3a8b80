import { randomUUID } from 'node:crypto';
import { ageOn } from '@daily-play/domain/age';
import { addDays, addMonths, type LocalDate } from '@daily-play/domain/dates';
import { upsertUser } from '@daily-play/server/auth/queries';
import { insertChild } from '@daily-play/server/children/queries';
import { writeIfNewest } from '@daily-play/server/db/newest-wins';
import { markItem } from '@daily-play/server/plans/done';
import { getToday } from '@daily-play/server/plans/today';
import type { Services } from '@daily-play/server/services';

const DAYS = 122;
/** How many games were played on each day, over and over. */
const HABIT = [2, 1, 3, 0, 2, 5, 1, 2, 0, 4, 1, 3, 2];

/** A new parent with a toddler and four months of days, planned and ticked by the server's own code. Gives their subject. */
export async function createSampleFamily({ db, catalogue }: Services, lastDay: LocalDate) {
  const authSubject = `sample-${randomUUID().slice(0, 8)}`;
  const createdAt = new Date(addDays(lastDay, -DAYS));
  const { id: userId } = await upsertUser(db, {
    authSubject,
    email: 'sample@example.com',
    appleToken: null,
    createdAt,
  });
  const child = await insertChild(db, {
    userId,
    name: 'Mia',
    birthDate: addDays(addMonths(lastDay, -16), -9),
    createdAt,
  });
  const childId = child.id;
  const noticed = new Set<number>();

  for (let ago = DAYS; ago > 0; ago--) {
    const today = addDays(lastDay, -ago);
    const now = new Date(`${today}T10:00Z`);
    const caller = { userId, now, today };
    const { plan } = await getToday(db, catalogue(), caller, { childId });
    for (const item of plan?.items.slice(0, HABIT[ago % HABIT.length]) ?? []) {
      await markItem(db, caller, item.id, {
        localDate: today,
        done: true,
        rating: ago % 4 === 0 ? 5 : null,
        at: now.toISOString(),
      });
    }

    const { skills, pools } = catalogue().atAge(ageOn(child, today).months);
    const waiting = skills.filter(({ id }) => !noticed.has(id));
    const skill = ago % 5 === 0 && waiting[(ago * 7) % waiting.length];
    if (skill) {
      noticed.add(skill.id);
      await writeIfNewest(db, 'skillTicks', { childId, skillId: skill.id, tickedAt: today, writtenAt: now });
    }
    const extra = ago % 9 === 2 && pools.free.get('motor')?.[ago % 7];
    if (extra)
      await writeIfNewest(db, 'plays', {
        childId,
        date: today,
        activityId: extra.id,
        done: true,
        writtenAt: now,
      });
  }
  return authSubject;
}
