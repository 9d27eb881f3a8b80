import { createDevice } from '@daily-play/mobile/src/data/device';
import { memoryPorts } from '../support/memory-ports';

const FAULTS = { dropped: 0.05, unavailable: 0.03, loginPage: 0.02, lostReply: 0.05, killed: 0.02 };

/** The app's real session and queue, on a network and a phone that misbehave. */
export async function createPhone({ server, sub, random, clock, tally }) {
  const disk = memoryPorts();
  const phone = { isReliable: true, acknowledged: [], notices: [] };
  let device, reconnect;

  function drawFault() {
    let draw = phone.isReliable ? 1 : random();
    return Object.keys(FAULTS).find((name) => (draw -= FAULTS[name]) < 0);
  }

  function launch() {
    let isKilled = false;
    const whileAlive = (port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, method]) => [
          name,
          (...args) => (isKilled ? undefined : method(...args)),
        ]),
      );

    async function fetch(url, { method, headers, body }) {
      // The probe for a connection runs on real time, so it is left out to keep a seed's run the same.
      if (url === '/health') return Response.json({ ok: true });
      const fault = isKilled ? 'dropped' : drawFault();
      if (fault) tally(fault);
      if (fault === 'dropped') throw new TypeError('No signal');
      if (fault === 'loginPage') return new Response('<h1>Log in</h1>');
      if (fault === 'unavailable')
        return Response.json({ error: { code: 'unavailable', message: '' } }, { status: 503 });

      const response = await server.app.inject({ url, method, headers, body });
      const { at } = JSON.parse(body ?? '{}');
      if (response.statusCode === 401) tally('expiredToken');
      if (response.statusCode === 200 && at && at !== phone.acknowledged.at(-1)) phone.acknowledged.push(at);
      if (fault === 'lostReply') throw new TypeError('No signal');
      if (fault === 'killed') {
        isKilled = true;
        launch();
      }
      return new Response(response.body, { status: response.statusCode });
    }

    device = createDevice({
      ...disk,
      storage: whileAlive(disk.storage),
      keychain: whileAlive(disk.keychain),
      clock,
      network: { fetch, onChange: (listener) => (reconnect = listener) },
      signIn: {
        request: async (nonce) => ({ identityToken: await server.issuer.sign({ sub, nonce }) }),
        onRevoked() {},
      },
    });
    device.notice.subscribe((notice) => isKilled || phone.notices.push(notice));
  }

  launch();
  await device.session.signIn();
  const account = () => device.session.state.getState().account;

  return Object.assign(phone, {
    push: (change) => account().queue.push(change),
    call: (route, request) =>
      account()
        .api.call(route, request)
        .catch(() => undefined),
    async send() {
      const [{ queue }, signalReturns] = [account(), reconnect];
      const stop = queue.start({ onSent: async () => {}, onEmptied() {} });
      await Promise.all([queue.flush(), queue.flush()]);
      stop();
      // This ends the probing of an app that was killed meanwhile.
      signalReturns(true);
    },
  });
}
