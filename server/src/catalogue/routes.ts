import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import Negotiator from 'negotiator';
import { getOrMake } from '@daily-play/domain/collections';
import type { Router } from '../http/router';
import type { Services } from '../services';
import type { Catalogue } from './catalogue';
import { packLibrary } from './pack';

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
