import {HOUR_MS, MINUTE_MS} from '@stridekin/core/clock';
import {codeIn, linkTokenIn} from '../../support/MemoryMailer';
import {clientOf, serverForThisFile} from '../../support/testServer';

const logLines = [];
const server = serverForThisFile({
  services: {logStream: {write: line => logLines.push(line)}},
  environment: {LOG_LEVEL: 'debug'},
});

async function askForMail(email) {
  await server.anonymous.post('/auth/link', {email});
  const mail = server.mailer.sent.at(-1);
  return {mail, token: linkTokenIn(mail), code: codeIn(mail)};
}

const verify = body => server.anonymous.post('/auth/verify', body);
const otherCode = code => (code === '000000' ? '000001' : '000000');

test('a mailed link signs in once, however many try it together', async () => {
  const {token} = await askForMail('ana@example.com');

  const replies = await Promise.all([1, 2, 3, 4].map(() => verify({token})));

  expect(replies.map(reply => reply.status).sort()).toEqual([
    200, 400, 400, 400,
  ]);
  const {sessionToken} = replies.find(reply => reply.status === 200).body;
  const account = await clientOf(server.app, sessionToken).get('/account');
  expect(account.body).toMatchObject({email: 'ana@example.com', tier: 'free'});
});

test('an address with capitals and spaces is the same account', async () => {
  const first = await server.signIn({email: 'ben@example.com'});
  const {code} = await askForMail('  Ben@Example.COM ');

  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
  const {body} = await verify({email: 'BEN@example.com ', code: spaced});

  expect(body.user.id).toBe(first.id);
});

test('link and code last 15 minutes', async () => {
  const early = await askForMail('cleo@example.com');
  const late = await askForMail('cleo@example.com');

  server.clock.jump(15 * MINUTE_MS - 1);
  expect((await verify({token: early.token})).status).toBe(200);

  server.clock.jump(1);
  const byCode = await verify({email: 'cleo@example.com', code: late.code});
  expect(byCode.body.code).toBe('link_expired');
  expect((await verify({token: late.token})).body.code).toBe('link_expired');
});

test('five wrong codes end the code, but not its link', async () => {
  const email = 'dev@example.com';
  const {code, token} = await askForMail(email);

  const guesses = await Promise.all(
    Array.from({length: 8}, () => verify({email, code: otherCode(code)})),
  );

  const counted = guesses.filter(guess => guess.body.code === 'wrong_code');
  expect(counted).toHaveLength(5);
  expect((await verify({email, code})).body.code).toBe('link_expired');
  expect((await verify({token})).status).toBe(200);
});

test('the page behind the link opens the app and uses nothing up', async () => {
  const {mail, token} = await askForMail('eli@example.com');
  const path = /https:\/\/stridekin\.test(\S+)/.exec(mail.text)[1];

  const page = await server.anonymous.get(path);

  expect(page.body).toContain(`stridekin://sign-in?token=${token}`);
  expect((await verify({token})).status).toBe(200);
});

test('markup in a token stays text on that page', async () => {
  const page = await server.anonymous.get('/auth/open?token="><b>hi');
  expect(page.status).toBe(200);
  expect(page.body).not.toContain('<b>');
});

test('an address gets ten mails an hour', async () => {
  const ask = () =>
    server.anonymous.post('/auth/link', {email: 'fay@example.com'});
  await Promise.all(Array.from({length: 10}, ask));

  expect((await ask()).body).toEqual({
    code: 'rate_limited',
    message: 'Too many emails to this address. Try again in 1 h.',
  });
  server.clock.jump(HOUR_MS);
  expect((await ask()).status).toBe(200);
});

test('a mistyped address is refused with the cause', async () => {
  const reply = await server.anonymous.post('/auth/link', {email: 'ana@'});
  expect(reply.status).toBe(400);
  expect(reply.body.message).toMatch(/^Enter an email address/);
});

test('a mail that cannot be sent is reported', async () => {
  server.mailer.failing = true;
  const reply = await server.anonymous.post('/auth/link', {
    email: 'gus@example.com',
  });
  server.mailer.failing = false;
  expect([reply.status, reply.body.code]).toEqual([503, 'mail_failed']);
});

test('signing out ends that session and no other', async () => {
  const phone = await server.signIn({email: 'hal@example.com'});
  const tablet = await server.signIn({email: 'hal@example.com'});

  expect((await phone.post('/auth/sign-out')).status).toBe(204);

  expect((await phone.get('/account')).status).toBe(401);
  expect((await tablet.get('/account')).status).toBe(200);
});

test('a JSON header without a body is refused only where a body is needed', async () => {
  const athlete = await server.signIn();
  const post = path =>
    athlete.send('POST', path, undefined, {'content-type': 'application/json'});

  expect((await post('/auth/link')).status).toBe(400);
  expect((await post('/auth/sign-out')).status).toBe(204);
});

test('neither the log nor the database holds a token', async () => {
  const {token} = await askForMail('ida@example.com');
  await server.anonymous.get(`/auth/open?token=${token}`);
  const athlete = await server.signIn();

  const {rows} = await server.app.pool.query(
    `select encode(token_hash, 'escape') from sign_in_links
     union select encode(token_hash, 'escape') from access_tokens`,
  );
  const kept = JSON.stringify(rows) + logLines.join('');

  expect(kept).toContain('/auth/open');
  expect(kept).not.toContain(token);
  expect(kept).not.toContain(athlete.token);
  expect(kept).not.toContain('@example.com');
});

test('expired links are cleared away', async () => {
  await askForMail('jo@example.com');
  server.clock.jump(HOUR_MS);

  await server.app.jobs.runChores();

  const links = await server.db.selectFrom('signInLinks').selectAll().execute();
  expect(links).toEqual([]);
});
