/** A family with some history, and a well-formed request for each route that aims at it. */
export async function familyAndRequests(server, { premium = true, months = 14 } = {}) {
  const { parent: owner, child } = await server.family({ premium, months });
  const [adult, removed, stranger, third] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  for (const joiner of [adult, removed, third]) await owner.invite(joiner);
  await owner.must('DELETE /family/adults/:id', { id: removed.userId });

  const [first, second] = (await owner.plan(child))?.items ?? [child, child];
  const { nonce } = await server.must('POST /auth/nonce');
  const facts = { productId: 'premium.yearly', expiresAt: '2020-01-01T00:00:00Z' };
  const query = { childId: child.id, locale: 'en' };
  const write = { childId: child.id, ...owner.stamp() };
  const requests = {
    'GET /health': {},
    'POST /auth/nonce': {},
    'POST /auth/apple': {
      body: {
        nonce,
        identityToken: await server.issuer.sign({ sub: 'new', nonce }),
        authorizationCode: 'code',
      },
    },
    'POST /auth/refresh': { body: { refreshToken: third.refreshToken } },
    'POST /auth/sign-out': { body: { refreshToken: third.refreshToken } },
    'POST /app-store/notifications': {
      body: { signedPayload: await server.appStore.signNotification({ type: 'TEST' }) },
    },
    'GET /me': {},
    'PATCH /me': { body: { locale: 'en', reminderEnabled: true, reminderTime: '07:30' } },
    'GET /children': {},
    'POST /children': {
      body: {
        name: 'Leo',
        birthDate: '2026-01-01',
        dueDate: '2026-02-01',
        avatarColor: 'blue',
        requestKey: 'key',
      },
    },
    'PATCH /children/:id': {
      id: child.id,
      body: { name: 'Maria', birthDate: child.birthDate, dueDate: null },
    },
    'POST /children/:id/keep': { id: child.id },
    'POST /children/:id/restore': { id: child.id },
    'POST /plan-items/:id/done': { id: first.id, body: { done: true, rating: 3, ...owner.stamp() } },
    'POST /plan-items/:id/swap': { id: second.id },
    'POST /plays': { body: { ...write, activityId: 40301, done: true, rating: 3 } },
    'POST /skill-ticks': { body: { ...write, skillId: 2031, ticked: true } },
    'POST /favourites': { body: { ...write, activityId: 40301, favourite: true } },
    'GET /today': { query },
    'GET /calendar': { query: { ...query, month: '2027-01' } },
    'GET /activities': { query: { locale: 'en', area: '' } },
    'GET /skills': { query: { ...query, band: 12 } },
    'GET /progress': { query },
    'GET /recommendations': { query },
    'PUT /missing-materials': { body: { keys: ['ball'] } },
    'POST /missing-materials': { body: { key: 'ball', missing: true, at: write.at } },
    'POST /entitlement/verify': { body: { signedTransaction: await server.appStore.signTransaction(facts) } },
    'POST /family/invites': {},
    'POST /family/join': { body: await owner.must('POST /family/invites') },
    'GET /me/export': {},
    'DELETE /family/adults/:id': { id: third.userId },
    'DELETE /children/:id': { id: child.id },
    'DELETE /me': {},
  };
  return { owner, adult, removed, stranger, child, requests };
}
