import {randomUUID} from 'node:crypto';
import {isoAt} from '@stridekin/core/clock';
import {seededRandom} from '../../../dev/seededRandom';
import {issueToken} from '../../../server/features/auth/accessTokens';
import {joinCircle, openSocket} from '../../support/circle';
import {clientOf} from '../../support/testServer';
import {
  dumpTables,
  fullAccount,
  serverWithEveryFeature,
} from '../account/fullAccount';
import {idsIn, requestSchema, routesOf, sample, send} from './requests';
import {RULES} from './rules';

const server = serverWithEveryFeature();
const random = seededRandom(1);

let ana;
let routes;
let anasRows;
let anasIds;
let secrets;
const outsiders = {};

const allRows = async () => Object.values(await dumpTables(server)).flat();

async function keyOf(user, kind) {
  const grant = {userId: user.id, kind};
  const {token} = await issueToken(server.db, grant, server.clock.now());
  return clientOf(server.app, token);
}

beforeAll(async () => {
  const account = await fullAccount(server);
  ana = account.ana;
  outsiders['a stranger'] = await server.signIn({tier: 'pro'});
  outsiders['a removed member'] = await server.signIn({tier: 'pro'});
  const linkId = await joinCircle(ana, outsiders['a removed member']);
  const sos = {type: 'sos:send', id: randomUUID(), lat: 52.5, lon: 13.4};
  await account.phone.ask(sos, 'sos:ack');
  await ana.delete(`/circle/links/${linkId}`);

  routes = await routesOf(server);
  const removedId = outsiders['a removed member'].id;
  const rows = (await allRows()).filter(row => row.includes(ana.id));
  anasRows = rows.filter(row => !row.includes(removedId));
  anasIds = idsIn(rows);
  secrets = [
    ana.email,
    '"First"',
    '<trkpt',
    '"lat":52.5',
    'Am I on track?',
    'By Ana',
    'Hi Ben',
    'Ana’s month',
    'history.zip',
    'image/',
  ];
});

function requestWith(route, nextId) {
  const today = isoAt(server.clock.now()).slice(0, 10);
  const request = sample(requestSchema(route), {random, today, nextId});
  // Always the whole first page, so that a list hides nothing.
  delete request.query.limit;
  delete request.query.cursor;
  return request;
}

/** Calls each route with each of Ana's ids, and gives what of hers came back. */
async function secretsShownTo(client, someRoutes) {
  const shown = new Map();
  for (const route of someRoutes) {
    const takesIds = JSON.stringify(requestSchema(route)).includes('uuid');
    for (const id of takesIds ? anasIds : [ana.id]) {
      const reply = await send(
        client,
        route,
        requestWith(route, () => id),
      );
      const text = `${reply.headers['content-type']} ${reply.bytes}`;
      for (const secret of secrets.filter(each => text.includes(each))) {
        shown.set(secret, route.name);
      }
    }
  }
  return shown;
}

test('every route has a stated rule, and every rule a route', () => {
  expect(routes.map(route => route.name).sort()).toEqual(
    Object.keys(RULES).sort(),
  );
});

test.each([
  ['no token', 401, null],
  ["a watch's key", 403, 'watch'],
  ['an import key', 403, 'import'],
  ["the app's token", 403, 'app'],
])('%s gets %i wherever the rule does not name it', async (_, status, kind) => {
  const client = kind ? await keyOf(ana, kind) : server.anonymous;
  const closed = routes.filter(
    ({name}) => RULES[name] !== 'anyone' && !RULES[name].includes(kind),
  );

  expect(closed).not.toEqual([]);
  for (const route of closed) {
    const reply = await send(client, route, requestWith(route, randomUUID));
    expect([route.name, reply.status]).toEqual([route.name, status]);
  }
});

test.each(['watch', 'import'])('a %s key opens no socket', async kind => {
  const socket = await openSocket(server.address);
  socket.send({type: 'auth', sessionToken: (await keyOf(ana, kind)).token});
  expect(await socket.closed).toBe(4401);
});

test('the walk finds every secret when Ana makes it herself', async () => {
  const reads = routes.filter(route => route.method === 'GET');
  const shown = await secretsShownTo(ana, reads);
  expect([...shown.keys()].sort()).toEqual([...secrets].sort());
});

test.each(['a stranger', 'a removed member'])(
  "%s who knows Ana's ids sees and changes nothing of hers",
  async who => {
    const open = routes.filter(route => !route.endsSession);

    const shown = await secretsShownTo(outsiders[who], open);

    expect(shown).toEqual(new Map());
    const rowsNow = new Set(await allRows());
    expect(anasRows.filter(row => !rowsNow.has(row))).toEqual([]);
  },
  180_000,
);
