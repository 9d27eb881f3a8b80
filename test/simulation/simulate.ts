import seedrandom from 'seedrandom';
import { START } from '../support/server';
import { createPhone } from './phone';

const CHECK_EVERY = 500;
const HOUR = 3_600_000;

/** What the server holds, in the model's terms. A row that stood twice would be listed twice. */
async function serverState(server, childId) {
  const rows = await server.sql(`
    select format('game %s on %s = %s', activity_id, date, coalesce(rating, 0)) as fact from (
      select child_id, activity_id, date, rating from plan_items where status = 'done'
      union all select child_id, activity_id, date, rating from plays where done) played where child_id = '${childId}'
    union all
    select format('skill %s = %s', skill_id, ticked_at) from skill_ticks where child_id = '${childId}' and ticked_at is not null`);
  return rows.map(({ fact }) => fact);
}

/** Two adults tick away on two phones. The model knows only what they tapped and what their clocks said. */
export async function simulate(server, { seed, writes }) {
  const random = seedrandom(String(seed));
  const below = (limit) => Math.floor(random() * limit);
  const oneOf = (list) => list[below(list.length)];
  const events = {};
  const tally = (name) => (events[name] = (events[name] ?? 0) + 1);

  const { parent, child } = await server.family();
  const partner = await server.signIn();
  await parent.invite(partner);
  const skillIds = (await server.sql('select id from skills order by id')).map(({ id }) => id);
  const paidIds = (await server.sql('select id from activities where not is_free order by id limit 200')).map(
    ({ id }) => id,
  );

  let now = Date.parse(START);
  const adults = [];
  for (const [index, { sub }] of [parent, partner].entries()) {
    // Half a second apart, so that the two phones' stamps never tie.
    const adult = { zone: 0, lag: 0, stamps: [] };
    const time = () => now - adult.lag - 1000 - 500 * index;
    adult.clock = {
      now: () => new Date(time()),
      today: () => new Date(time() + adult.zone * HOUR).toISOString().slice(0, 10),
    };
    adult.phone = await createPhone({ server, sub, random, clock: adult.clock, tally });
    adults.push(adult);
  }

  const model = new Map();
  function tap(adult, change, key, value) {
    const stamp = Math.max(adult.clock.now().getTime(), (adult.stamps.at(-1) ?? 0) + 1);
    adult.stamps.push(stamp);
    if (stamp > (model.get(key)?.stamp ?? 0)) model.set(key, { stamp, value });
    adult.phone.push({ childId: child.id, ...change });
  }

  const wrong = new Set();
  async function check() {
    for (const { phone } of adults) {
      phone.isReliable = true;
      await phone.send();
    }
    const expected = new Set(
      [...model].filter(([, { value }]) => value !== null).map(([key, { value }]) => `${key} = ${value}`),
    );
    for (const fact of await serverState(server, child.id))
      if (!expected.delete(fact)) wrong.add(`extra or misdated: ${fact}`);
    for (const fact of expected) wrong.add(`missing: ${fact}`);
  }

  for (let written = 1; written <= writes; written++) {
    now += 1000 * (1 + below(600));
    server.clock.set(new Date(now).toISOString());
    const adult = oneOf(adults);
    const { phone, clock } = adult;
    phone.isReliable = false;
    const happens = (name, chance) => random() < chance && tally(name);
    if (happens('zoneChange', 0.01)) adult.zone = below(24) - 9;
    if (happens('clockChange', 0.01)) adult.lag = below(4) * HOUR;
    if (happens('signalChange', adult.isAway ? 0.02 : 0.01)) adult.isAway = !adult.isAway;

    const date = clock.today();
    if (!adult.isAway && (adult.day?.date !== date || random() < 0.02))
      adult.day = (await phone.call('GET /today', { query: { childId: child.id } })) ?? adult.day;
    const item = adult.day?.date === date && random() < 0.4 ? oneOf(adult.day.plan.items) : null;
    if (item && !adult.isAway && happens('swap', 0.03))
      await phone.call('POST /plan-items/:id/swap', { params: item, query: {} });

    const isOn = random() < 0.7;
    if (item || random() < 0.5) {
      const activity = item?.activity ?? { id: oneOf(paidIds) };
      const rating = isOn ? oneOf([null, 1, 3, 5]) : null;
      const change = { kind: 'done', item: item && { id: item.id, date }, activity, done: isOn, rating };
      tap(adult, change, `game ${activity.id} on ${date}`, isOn ? (rating ?? 0) : null);
    } else {
      const skillId = oneOf(skillIds);
      tap(adult, { kind: 'skill', skillId, ticked: isOn }, `skill ${skillId}`, isOn ? date : null);
    }
    if (!adult.isAway) await phone.send();
    if (written % CHECK_EVERY === 0 || written === writes) await check();
  }

  // A repeat straight after its original is a retry. Apart from those, the server must have heard each tap once, in order.
  const undelivered = adults.flatMap(({ stamps, phone }) =>
    stamps.filter((stamp, index) => Date.parse(phone.acknowledged[index]) !== stamp),
  );
  return {
    writes,
    days: Math.round((now - Date.parse(START)) / (24 * HOUR)),
    events,
    undelivered: undelivered.length,
    wrong: [...wrong],
    notices: adults.flatMap(({ phone }) => phone.notices),
  };
}
