import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A relay to the test's PostgreSQL that can be cut, or can swallow traffic as a dead router would. */
export async function createDatabaseLink(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const sockets = new Set();
  let state = 'up';

  const relay = createServer((near) => {
    sockets.add(near.on('error', () => {}));
    if (state === 'cut') near.destroy();
    if (state !== 'up') return;
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    sockets.add(far.on('error', () => {}));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const link = {
    url: `postgres://${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}@127.0.0.1:${relay.address().port}/${database}`,
    cut() {
      state = 'cut';
      sockets.forEach((socket) => socket.destroy());
    },
    /** The connections that were open stay dead for good, even after `restore`. */
    hang() {
      state = 'hung';
      sockets.forEach((socket) => socket.unpipe());
    },
    restore: () => (state = 'up'),
    close() {
      link.cut();
      relay.close();
    },
  };
  return link;
}
