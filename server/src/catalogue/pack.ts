import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { bySkill } from '@daily-play/domain/activities';
import type { Library } from '@daily-play/domain/api/shapes';
import type { Area } from '@daily-play/domain/areas';
import type { Tier } from '@daily-play/domain/entitlement';
import type { Locale } from '@daily-play/domain/locales';
import type { Catalogue } from './catalogue';

export async function packLibrary(catalogue: Catalogue, locale: Locale, tier: Tier, area?: Area) {
  const edition = catalogue.in(locale);
  const inArea = (one: { area: Area }) => !area || one.area === area;
  const activities = [...catalogue.published.values()].filter(inArea);
  const uses = bySkill(activities);
  const library: Library = {
    activities: edition.activities(activities, tier),
    skills: [...edition.skills.values()]
      .filter(inArea)
      .map((skill) => ({ ...skill, activityIds: uses.get(skill.id)?.map(({ id }) => id) ?? [] })),
    materials: edition.materials,
  };
  const json = Buffer.from(JSON.stringify(library));
  return { etag: `"${hash('sha1', json, 'base64url')}"`, gzipped: await promisify(gzip)(json) };
}
