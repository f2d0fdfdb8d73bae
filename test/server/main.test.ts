import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {createThrowAwayDatabase} from '../../dev/server/databases';
import {openMailbox} from '../../dev/server/mailbox';
import {linkTokenIn} from '../support/MemoryMailer';
import {testEnvironment} from '../support/testServer';

let database;
beforeAll(async () => {
  database = await createThrowAwayDatabase();
});
afterAll(() => database.drop());

function startProcess(changes) {
  const args = [require.resolve('tsx/cli'), 'server/main.ts'];
  const env = {...process.env, ...testEnvironment(database.url), ...changes};
  return spawn(process.execPath, args, {env});
}

async function complaintOf(changes) {
  const server = startProcess(changes);
  const [complaint, [code]] = await Promise.all([
    text(server.stderr),
    once(server, 'exit'),
  ]);
  expect(code).toBe(1);
  return complaint;
}

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const address = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (address) {
      return address;
    }
  }
  throw new Error(await text(server.stderr));
}

test('a missing setting gives one sentence that says what to do', async () => {
  expect(await complaintOf({SMTP_URL: ''})).toMatch(/^Set SMTP_URL to .*\.\n$/);
});

test('so does a database that cannot be reached', async () => {
  const url = new URL(database.url);
  url.pathname += '_missing';
  expect(await complaintOf({DATABASE_URL: url.href})).toMatch(
    /^Cannot reach the database .* correct DATABASE_URL\.\n$/,
  );
});

test('the production server migrates, mails over SMTP and shuts down cleanly', async () => {
  const mailbox = await openMailbox();
  const server = startProcess({SMTP_URL: mailbox.url, LOG_LEVEL: 'info'});
  const exited = once(server, 'exit');
  try {
    const address = await addressOf(server);
    const post = (path, body) =>
      fetch(address + path, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify(body),
      });

    await post('/auth/link', {email: 'ana@example.com'});
    const token = linkTokenIn(mailbox.mails[0]);
    const openApi = await (await fetch(`${address}/openapi.json`)).json();

    expect((await post('/auth/verify', {token})).status).toBe(200);
    expect((await fetch(`${address}/health`)).status).toBe(200);
    expect((await post('/dev/sign-in-link', {})).status).toBe(404);
    expect(Object.keys(openApi.paths)).toContain('/auth/verify');
  } finally {
    server.kill('SIGTERM');
    await mailbox.close();
  }
  expect((await exited)[0]).toBe(0);
});
