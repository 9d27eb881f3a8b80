import { generateKeyPairSync } from 'node:crypto';
import { createStandInIssuer } from '../../dev/server/issuer';
import { serverForFile, startServer } from '../support/server';

const server = serverForFile();
const refresh = (refreshToken) => server.call('POST /auth/refresh', { body: { refreshToken } });

async function credentials(claims = {}, issuer = server.issuer) {
  const { nonce } = await server.must('POST /auth/nonce');
  return { nonce, identityToken: await issuer.sign({ sub: 'someone', nonce, ...claims }) };
}
const statusOf = async (body) => (await server.call('POST /auth/apple', { body })).status;

test('a token with no e-mail signs in, and an e-mail already stored is kept', async () => {
  const emailOf = async (claims) =>
    (await (await server.signIn({ sub: 'anna', ...claims })).must('GET /me')).user.email;
  expect([await emailOf(), await emailOf({ email: 'a@example.com' }), await emailOf()]).toEqual([
    null,
    'a@example.com',
    'a@example.com',
  ]);
});

test.each([
  { aud: 'another.app' },
  { iss: 'https://example.com' },
  { exp: 1 },
  { exp: undefined },
  { nonce: 'other' },
  { nonce: undefined },
  { sub: undefined },
])('an identity token with %p is refused', async (claims) => {
  expect(await statusOf(await credentials(claims))).toBe(401);
});

test('an identity token signed with another key is refused', async () => {
  expect(
    await statusOf(await credentials({}, await createStandInIssuer('dev.dailyplay.app', server.clock))),
  ).toBe(401);
});

test('a nonce works once, even when sent several times at the same moment', async () => {
  const body = await credentials();
  expect((await Promise.all([body, body, body].map(statusOf))).sort()).toEqual([200, 401, 401]);
});

test('a nonce lasts 10 minutes', async () => {
  const body = await credentials({ exp: 9e9 });
  server.clock.set('2027-01-11T09:10:30Z');
  expect(await statusOf(body)).toBe(401);
});

test('an access token lasts 15 minutes, also once it has been seen', async () => {
  const { accessToken: token } = await server.signIn();
  server.clock.set('2027-01-11T09:14:00Z');
  expect((await server.call('GET /me', { token })).status).toBe(200);
  server.clock.set('2027-01-11T09:15:30Z');
  expect((await server.call('GET /me', { token })).code).toBe('unauthorized');
});

test('a refresh token stays valid until a successor is used, and is stored hashed', async () => {
  const { refreshToken: first } = await server.signIn();
  const kept = (await refresh(first)).body.refreshToken;
  const lost = (await refresh(first)).body.refreshToken;
  expect(JSON.stringify(await server.sql('select * from refresh_tokens'))).not.toContain(kept);
  expect(
    [await refresh(kept), await refresh(first), await refresh(lost)].map(({ status }) => status),
  ).toEqual([200, 401, 401]);
});

test('a refresh token lasts a year from its last use', async () => {
  const [used, idle] = [await server.signIn(), await server.signIn()];
  server.clock.set('2027-12-01T09:00:00Z');
  await refresh(used.refreshToken);
  server.clock.set('2028-02-01T09:00:00Z');
  expect([(await refresh(used.refreshToken)).status, (await refresh(idle.refreshToken)).status]).toEqual([
    200, 401,
  ]);
});

test("signing out ends this device's session and no other", async () => {
  const [phone, other] = [
    await server.signIn({ sub: 'two-phones' }),
    await server.signIn({ sub: 'two-phones' }),
  ];
  await server.must('POST /auth/sign-out', { body: (await refresh(phone.refreshToken)).body });
  expect([(await refresh(phone.refreshToken)).status, (await refresh(other.refreshToken)).status]).toEqual([
    401, 200,
  ]);
});

test('rotating the signing key signs nobody out', async () => {
  const [old, next] = [1, 2].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey);
  const [before, during, after] = await Promise.all(
    [[old], [next, old], [next]].map((signingKeys) =>
      startServer({ databaseUrl: server.databaseUrl, signingKeys }),
    ),
  );
  const { accessToken: token, refreshToken } = await before.signIn();
  const renewed = await after.must('POST /auth/refresh', { body: { refreshToken } });
  const answers = [
    await during.call('GET /me', { token }),
    await after.call('GET /me', { token }),
    await after.call('GET /me', { token: renewed.accessToken }),
  ];
  await Promise.all([before, during, after].map(({ app }) => app.close()));
  expect(answers.map(({ status }) => status)).toEqual([200, 401, 200]);
});
