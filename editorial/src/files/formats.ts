import * as z from 'zod';
import { AREAS, type Area } from '@daily-play/domain/areas';
import { BANDS, bandKey, bandOf, type Band } from '@daily-play/domain/bands';
import { contentRows, type Content } from '@daily-play/domain/content';
import { LOCALES, type Locale } from '@daily-play/domain/locales';

/** Turns one entry of a YAML list into table rows. */
export type Format = z.ZodType<Partial<Content>>;

const activity = contentRows.activities.shape;
const { title, why, needs, steps, tip, easier, harder } = contentRows.activityTexts.shape;
const activityWords = { title, why, needs: needs.default(null), steps, tip, easier, harder };
const { id, minAgeMonths: month } = activity;
const { key } = contentRows.materials.shape;
const { text } = contentRows.cautionTexts.shape;
const { name } = contentRows.materialTexts.shape;
const { label } = contentRows.skillTexts.shape;
const source = contentRows.skillTexts.shape.source.default(null);
const ENGLISH = { locale: 'en', source: null } as const;

const caution: Format = z.strictObject({ key, text, until: month.optional() }).transform((entry) => ({
  cautions: [{ key: entry.key, untilMonths: entry.until ?? null }],
  cautionTexts: [{ cautionKey: entry.key, ...ENGLISH, text: entry.text }],
}));

const material: Format = z
  .strictObject({ key, name, minAge: month, caution: key.optional() })
  .transform((entry) => ({
    materials: [{ key: entry.key, minAgeMonths: entry.minAge, cautionKey: entry.caution ?? null }],
    materialTexts: [{ materialKey: entry.key, ...ENGLISH, name: entry.name }],
  }));

const skill = (area: Area): Format =>
  z
    .strictObject({ id, band: z.enum(BANDS.map(bandKey)), label, milestone: month.optional() })
    .transform((entry) => {
      const { start, end } = bandOf(parseInt(entry.band));
      return {
        skills: [
          {
            id: entry.id,
            area,
            ageBandStartMonths: start,
            ageBandEndMonths: end,
            milestoneMonths: entry.milestone ?? null,
          },
        ],
        skillTexts: [{ skillId: entry.id, ...ENGLISH, label: entry.label }],
      };
    });

const activityEntry = (area: Area, band: Band): Format =>
  z
    .strictObject({
      id,
      ages: z
        .tuple([month, month])
        .refine(([first]) => bandOf(first) === band, "the first month is outside this file's band"),
      minutes: activity.minutes,
      free: activity.isFree,
      status: activity.status.default('published'),
      strand: activity.strand,
      setting: activity.setting,
      energy: activity.energy,
      wordplay: activity.wordplay.default(false),
      materials: activity.materials,
      skills: activity.skillIds,
      ...activityWords,
    })
    .transform(
      ({
        id,
        ages,
        minutes,
        free,
        status,
        strand,
        setting,
        energy,
        wordplay,
        materials,
        skills,
        ...words
      }) => ({
        activities: [
          {
            id,
            area,
            minAgeMonths: ages[0],
            maxAgeMonths: ages[1],
            minutes,
            isFree: free,
            status,
            strand,
            setting,
            energy,
            wordplay,
            materials,
            skillIds: skills,
          },
        ],
        activityTexts: [{ activityId: id, ...ENGLISH, ...words }],
      }),
    );

const activityFiles = (format: (area: Area, band: Band) => Format) =>
  AREAS.flatMap((area) =>
    BANDS.map((band): [string, Format] => [`activities/${area}/${bandKey(band)}.yaml`, format(area, band)]),
  );

function translationFiles(locale: Locale): [string, Format][] {
  const translatedActivity: Format = z
    .strictObject({ id, source, ...activityWords })
    .transform(({ id, ...words }) => ({ activityTexts: [{ activityId: id, locale, ...words }] }));
  const translatedSkill: Format = z
    .strictObject({ id, source, label })
    .transform(({ id, ...words }) => ({ skillTexts: [{ skillId: id, locale, ...words }] }));
  const translatedCaution: Format = z
    .strictObject({ key, source, text })
    .transform(({ key, ...words }) => ({ cautionTexts: [{ cautionKey: key, locale, ...words }] }));
  const translatedMaterial: Format = z
    .strictObject({ key, source, name })
    .transform(({ key, ...words }) => ({ materialTexts: [{ materialKey: key, locale, ...words }] }));
  const files: [string, Format][] = [
    ['cautions.yaml', translatedCaution],
    ['materials.yaml', translatedMaterial],
    ...AREAS.map((area): [string, Format] => [`skills/${area}.yaml`, translatedSkill]),
    ...activityFiles(() => translatedActivity),
  ];
  return files.map(([path, format]) => [`translations/${locale}/${path}`, format]);
}

/** Every file that a content folder may hold, by its path. */
export const fileFormats = () =>
  new Map<string, Format>([
    ['cautions.yaml', caution],
    ['materials.yaml', material],
    ...AREAS.map((area): [string, Format] => [`skills/${area}.yaml`, skill(area)]),
    ...activityFiles(activityEntry),
    ...LOCALES.filter((locale) => locale !== 'en').flatMap(translationFiles),
  ]);
