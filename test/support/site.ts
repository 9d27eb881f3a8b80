import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves an exported app, with the API of `app` under /api. */
export async function serveSite(app, folder = 'dev/dist') {
  await app.ready();
  const files = sirv(folder, { single: true, etag: true });
  const site = createServer((request, response) => {
    if (!request.url.startsWith('/api/')) return files(request, response);
    request.url = request.url.slice('/api'.length);
    app.routing(request, response);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  return {
    url: `http://127.0.0.1:${site.address().port}`,
    close() {
      site.close();
      site.closeAllConnections();
    },
  };
}
