import { randomUUID } from 'node:crypto';
import { endpoints } from '@daily-play/domain/api/endpoints';
import { ErrorBody } from '@daily-play/domain/api/shapes';
import { addMonths } from '@daily-play/domain/dates';
import { buildDevServer } from '../../dev/server/build-dev-server';
import { runSql } from '../../dev/server/database';
import { scratchDatabase } from './database';

/** A Monday. */
export const START = '2027-01-11T09:00:00.000Z';

/** The real server on a scratch database, with shorthands for being its users. */
export async function startServer(options = {}) {
  const databaseUrl = options.databaseUrl ?? (await scratchDatabase());
  const server = await buildDevServer({ logLevel: 'error', ...options, databaseUrl });
  const { app, clock, issuer } = server;
  clock.set(START);
  const today = () => clock.now().toISOString().slice(0, 10);

  /** Every answer is checked against the contract on its way through. */
  async function call(route, { id, query, body, token, headers } = {}) {
    const [method, path] = route.split(' ');
    const response = await app.inject({
      method,
      url: path.replace(':id', id),
      query,
      body,
      headers: { 'x-local-date': today(), ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const answer = response.json();
    (response.statusCode === 200 ? endpoints[route]?.response : ErrorBody)?.parse(answer);
    return {
      status: response.statusCode,
      code: answer.error?.code,
      message: answer.error?.message,
      body: answer,
      headers: response.headers,
    };
  }

  async function must(route, request) {
    const { status, body } = await call(route, request);
    if (status !== 200) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  async function signIn(claims = {}) {
    const sub = claims.sub ?? randomUUID();
    const { nonce } = await must('POST /auth/nonce');
    const identityToken = await issuer.sign({ sub, nonce, ...claims });
    const tokens = await must('POST /auth/apple', {
      body: { identityToken, nonce, authorizationCode: `code-${sub}` },
    });
    // A fresh token each time, so that tests can move the clock freely.
    const token = () => server.services.accessTokens.sign(tokens.userId, clock.now());
    const stamp = () => ({ at: clock.now().toISOString(), localDate: today() });
    const user = {
      ...tokens,
      sub,
      token,
      stamp,
      call: async (route, request) => call(route, { token: await token(), ...request }),
      must: async (route, request) => must(route, { token: await token(), ...request }),
      addChild: (months = 14, fields = {}) =>
        user.must('POST /children', {
          body: { name: 'Mia', birthDate: addMonths(today(), -months), ...fields },
        }),
      plan: async (child) => (await user.must('GET /today', { query: { childId: child.id } })).plan,
      mark: (item, fields = {}) =>
        user.call('POST /plan-items/:id/done', { id: item.id, body: { done: true, ...stamp(), ...fields } }),
      swap: (item) => user.call('POST /plan-items/:id/swap', { id: item.id }),
      write: (route, child, fields) =>
        user.call(route, { body: { childId: child.id, ...stamp(), ...fields } }),
      day: async (child, date = today()) =>
        (
          await user.must('GET /calendar', { query: { childId: child.id, month: date.slice(0, 7) } })
        ).days.find((day) => day.date === date),
      subscribe: (expiresAt = '2099-01-01T00:00:00Z') =>
        user.must('POST /dev/purchase', { body: { productId: 'premium.monthly', expiresAt } }),
      tier: async () => (await user.must('GET /me')).entitlement.tier,
      async invite(adult) {
        return adult.call('POST /family/join', { body: await user.must('POST /family/invites') });
      },
    };
    return user;
  }

  async function family({ months = 14, premium = false } = {}) {
    const parent = await signIn();
    if (premium) await parent.subscribe();
    return { parent, child: await parent.addChild(months) };
  }

  return {
    ...server,
    databaseUrl,
    call,
    must,
    signIn,
    family,
    today,
    sql: async (text) => (await runSql(databaseUrl, text)).rows,
  };
}

/** One server for a jest file, with its clock put back before each test. */
export function serverForFile(options) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startServer(options)));
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.app.close());
  return server;
}

export async function eventually(check, timeoutMs = 20_000) {
  for (const end = Date.now() + timeoutMs; ; await new Promise((resolve) => setTimeout(resolve, 100))) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}
