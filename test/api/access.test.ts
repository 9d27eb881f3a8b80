import { endpoints } from '@daily-play/domain/api/endpoints';
import { familyAndRequests } from '../support/every-route';
import { serverForFile } from '../support/server';

const server = serverForFile();

const ROLES = ['owner', 'adult', 'removed', 'stranger', 'deleted', 'nobody'];
const ANYONE = [200, 200, 200, 200, 200, 200];
const SIGNED_IN = [200, 200, 200, 200, 401, 401];
const THE_FAMILY = [200, 200, 404, 404, 401, 401];
const THE_OWNER = [200, 403, 404, 404, 401, 401];
const ANY_OWNER = [200, 403, 200, 200, 401, 401];

const STATUSES = {
  'GET /health': ANYONE,
  'POST /auth/nonce': ANYONE,
  'POST /auth/apple': ANYONE,
  'POST /auth/refresh': ANYONE,
  'POST /auth/sign-out': ANYONE,
  'POST /app-store/notifications': ANYONE,
  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'DELETE /me': SIGNED_IN,
  'GET /me/export': SIGNED_IN,
  'GET /children': SIGNED_IN,
  'POST /children': ANY_OWNER,
  'PATCH /children/:id': THE_OWNER,
  'DELETE /children/:id': THE_OWNER,
  'POST /children/:id/keep': [409, 403, 404, 404, 401, 401],
  'POST /children/:id/restore': THE_OWNER,
  'GET /today': THE_FAMILY,
  'POST /plan-items/:id/done': THE_FAMILY,
  'POST /plan-items/:id/swap': THE_FAMILY,
  'POST /plays': THE_FAMILY,
  'GET /calendar': THE_FAMILY,
  'GET /activities': SIGNED_IN,
  'GET /skills': THE_FAMILY,
  'GET /progress': THE_FAMILY,
  'POST /skill-ticks': THE_FAMILY,
  'GET /recommendations': THE_FAMILY,
  'POST /favourites': THE_FAMILY,
  'PUT /missing-materials': SIGNED_IN,
  'POST /missing-materials': SIGNED_IN,
  'POST /entitlement/verify': SIGNED_IN,
  'POST /family/invites': ANY_OWNER,
  'POST /family/join': [409, 409, 200, 200, 401, 401],
  'DELETE /family/adults/:id': THE_OWNER,
};

test('the table has every route of the contract, and the server has no other', () => {
  expect(Object.keys(STATUSES).sort()).toEqual(Object.keys(endpoints).sort());
  const served = server.app.printRoutes({ commonPrefix: false }).replace(/.*\/dev\/.*/g, '');
  expect(served.match(/GET|POST|PUT|PATCH|DELETE/g)).toHaveLength(Object.keys(STATUSES).length);
});

test.each(Object.entries(STATUSES))(`%s answers ${ROLES.join(', ')} with %j`, async (route, expected) => {
  const statuses = [];
  for (const role of ROLES) {
    const { requests, child, ...users } = await familyAndRequests(server);
    if (role === 'deleted') await users.adult.must('DELETE /me');
    const { status, body } = await { ...users, deleted: users.adult, nobody: server }[role].call(
      route,
      requests[route],
    );
    statuses.push(status);
    if (role !== 'owner' && role !== 'adult') expect(JSON.stringify(body)).not.toContain(child.id);
  }
  expect(statuses).toEqual(expected);
});

test.each([
  ['a toddler', { premium: false }],
  ['a baby', { premium: false, months: 3 }],
  ['a lapsed subscription', { premium: true }],
])('no route gives locked text to a free parent with %s', async (_, options) => {
  const { owner, requests } = await familyAndRequests(server, options);
  await owner.subscribe('2027-01-01T00:00:00Z');
  const seen = new Set();
  for (const [route, request] of Object.entries(requests))
    JSON.stringify((await owner.call(route, request)).body, (_, value) => seen.add(value) && value);

  const phrases = await server.sql(`
      select phrase, bool_or(is_free) as is_free
      from activities join activity_texts on activity_id = id, unnest(steps || array[why, tip, easier, harder]) phrase group by 1`);
  expect(new Set(phrases.filter(({ phrase }) => seen.has(phrase)).map((row) => row.is_free))).toEqual(
    new Set([true]),
  );
});
