import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import Negotiator from 'negotiator';
import type { Library } from '@daily-play/domain/api/shapes';
import type { Area } from '@daily-play/domain/areas';
import { getOrMake, groupBy } from '@daily-play/domain/collections';
import type { Tier } from '@daily-play/domain/entitlement';
import type { Locale } from '@daily-play/domain/locales';
import type { Router } from '../http/router';
import type { Services } from '../services';
import type { Catalogue } from './catalogue';

async function packLibrary(catalogue: Catalogue, locale: Locale, tier: Tier, area?: Area) {
  const edition = catalogue.in(locale);
  const inArea = (one: { area: Area }) => !area || one.area === area;
  const activities = [...catalogue.published.values()].filter(inArea);
  const uses = groupBy(
    activities.flatMap(({ id, skillIds }) => skillIds.map((skillId) => ({ id, skillId }))),
    (use) => use.skillId,
  );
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

export function catalogueRoutes(router: Router, { catalogue }: Services) {
  const packs = new WeakMap<Catalogue, Map<string, ReturnType<typeof packLibrary>>>();

  router.signedIn('GET /activities', async ({ query, account, request, reply }) => {
    const current = catalogue();
    const variant = [query.locale ?? account.user.locale, account.tier, query.area] as const;
    const made = getOrMake(packs, current, () => new Map());
    const { etag, gzipped } = await getOrMake(made, variant.join(), () => packLibrary(current, ...variant));

    reply.headers({ etag: `W/${etag}`, vary: 'accept-encoding' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();
    reply.type('application/json; charset=utf-8');
    if (new Negotiator(request).encoding(['gzip']))
      return reply.header('content-encoding', 'gzip').send(gzipped);
    return reply.send(Readable.from(gzipped).pipe(createGunzip()));
  });
}
