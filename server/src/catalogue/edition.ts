import { isUnlocked } from '@daily-play/domain/activities';
import type { Activity, OpenActivity, Skill } from '@daily-play/domain/api/shapes';
import type { Content, Row } from '@daily-play/domain/content';
import type { Tier } from '@daily-play/domain/entitlement';
import type { Locale } from '@daily-play/domain/locales';

export type Edition = ReturnType<typeof buildEdition>;

const byId = (a: { id: number }, b: { id: number }) => a.id - b.id;

/** The content as one language's readers get it. A text that is not translated is English as a whole. */
export function buildEdition(content: Content, locale: Locale) {
  const inLanguage = <Text extends { locale: Locale }, Key>(texts: Text[], keyOf: (text: Text) => Key) =>
    new Map(
      ['en', locale]
        .flatMap((wanted) => texts.filter((text) => text.locale === wanted))
        .map((text) => [keyOf(text), text]),
    );
  const cautionTexts = inLanguage(content.cautionTexts, (text) => text.cautionKey);
  const materialTexts = inLanguage(content.materialTexts, (text) => text.materialKey);
  const skillTexts = inLanguage(content.skillTexts, (text) => text.skillId);
  const activityTexts = inLanguage(content.activityTexts, (text) => text.activityId);
  const materials = new Map(content.materials.map((material) => [material.key, material]));
  const cautionEnds = new Map(content.cautions.map((caution) => [caution.key, caution.untilMonths]));

  function materialFor(activity: Row<'activities'>, key: string) {
    const material = materials.get(key);
    const name = materialTexts.get(key)?.name;
    if (!material || !name) return [];
    const { cautionKey, minAgeMonths } = material;
    const applies = cautionKey !== null && activity.minAgeMonths < (cautionEnds.get(cautionKey) ?? Infinity);
    const caution = applies ? cautionTexts.get(cautionKey)?.text : null;
    return caution === undefined ? [] : [{ key, name, caution, minAgeMonths }];
  }

  const activities = new Map<number, { open: OpenActivity; locked: Activity }>();
  const published: OpenActivity[] = [];
  for (const row of content.activities.toSorted(byId)) {
    const text = activityTexts.get(row.id);
    const items = row.materials.flatMap((key) => materialFor(row, key));
    // A game is never served without an item or a caution that belongs to it.
    if (!text || items.length < row.materials.length) continue;
    const { id, area, minAgeMonths, maxAgeMonths, minutes, isFree, setting, energy, skillIds } = row;
    const { title, why, needs, steps, tip, easier, harder } = text;
    const outline = {
      id,
      area,
      minAgeMonths,
      maxAgeMonths,
      minutes,
      isFree,
      setting,
      energy,
      usesItems: items.length > 0,
      locale: text.locale,
      title,
    };
    const open: OpenActivity = {
      ...outline,
      locked: false,
      why,
      needs,
      steps,
      tip,
      easier,
      harder,
      skillIds,
      materials: items,
    };
    activities.set(id, { open, locked: { ...outline, locked: true } });
    if (row.status === 'published') published.push(open);
  }

  const skills = new Map<number, Skill>();
  for (const { id, area, ageBandStartMonths, milestoneMonths } of content.skills.toSorted(byId)) {
    const label = skillTexts.get(id)?.label;
    if (label) skills.set(id, { id, area, label, ageBandStartMonths, milestoneMonths });
  }

  /** The one way that a game's text gets into a response. Withdrawn games are here too, for history. */
  function activity(id: number, tier: Tier) {
    const forms = activities.get(id);
    return forms && (isUnlocked(forms.open, tier) ? forms.open : forms.locked);
  }

  return {
    published,
    skills,
    materials: [...materialTexts]
      .map(([key, { name }]) => ({ key, name }))
      .sort((a, b) => (a.key < b.key ? -1 : 1)),
    activity,
    activities: (chosen: readonly { id: number }[], tier: Tier) =>
      chosen.flatMap(({ id }) => activity(id, tier) ?? []),
  };
}
