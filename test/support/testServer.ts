import {randomUUID} from 'node:crypto';
import {createThrowAwayDatabase} from '../../dev/server/databases';
import {ManualClock} from '../../dev/ManualClock';
import {buildApp} from '../../server/app';
import {readSettings} from '../../server/settings';
import {linkTokenIn, MemoryMailer} from './MemoryMailer';
import {TEST_START} from './testStart';

export {TEST_START};

export function testEnvironment(databaseUrl) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'hello@stridekin.test',
    PUBLIC_URL: 'https://stridekin.test',
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
}

/** Calls the API as the holder of the token. Replies are `{status, body}`. */
export function clientOf(app, token?) {
  const send = async (method, url, payload?, headers = {}) => {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
    });
    const isJson = reply.headers['content-type']?.includes('application/json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      bytes: reply.rawPayload,
      headers: reply.headers,
    };
  };
  return {
    token,
    send,
    get: url => send('GET', url),
    post: (url, body?) => send('POST', url, body),
    put: (url, body?) => send('PUT', url, body),
    patch: (url, body) => send('PATCH', url, body),
    delete: url => send('DELETE', url),
    upload(url, bytes, fileName) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), fileName);
      return send('POST', url, form);
    },
  };
}

/** The real server on a database of its own, with a clock that stands still. */
export async function startTestServer({services = {}, environment = {}} = {}) {
  const database = await createThrowAwayDatabase();
  const clock = new ManualClock(TEST_START);
  const mailer = new MemoryMailer();
  const settings = readSettings({
    ...testEnvironment(database.url),
    ...environment,
  });
  const instances = [];

  /** One more instance on the same database, clock and mailer. */
  async function addInstance() {
    const instance = await buildApp(settings, {clock, mailer, ...services});
    await instance.ready();
    instances.push(instance);
    return instance;
  }

  const app = await addInstance();
  const anonymous = clientOf(app);

  async function setTier(userId, tier) {
    const until = '2100-01-01T00:00:00.000Z';
    await app.db
      .updateTable('users')
      .set({
        liteUntil: tier === 'lite' ? until : null,
        proUntil: tier === 'pro' ? until : null,
      })
      .where('id', '=', userId)
      .execute();
  }

  /** Signs in through the mailed link, as a new user unless `email` is given. */
  async function signIn({
    email = `${randomUUID()}@example.com`,
    tier = undefined,
    ...changes
  } = {}) {
    await anonymous.post('/auth/link', {email});
    const token = linkTokenIn(mailer.lastTo(email));
    const {body} = await anonymous.post('/auth/verify', {token});
    const client = clientOf(app, body.sessionToken);
    await client.patch('/account', changes);
    if (tier) {
      await setTier(body.user.id, tier);
    }
    return {...client, id: body.user.id, email};
  }

  async function stop() {
    await Promise.all(instances.map(instance => instance.close()));
    await database.drop();
  }

  return {
    app,
    db: app.db,
    database,
    clock,
    mailer,
    anonymous,
    addInstance,
    signIn,
    setTier,
    stop,
  };
}

/** One server for all the tests of a file. Its fields are there once they run. */
export function serverForThisFile(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server;
}
