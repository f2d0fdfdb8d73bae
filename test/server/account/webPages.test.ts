import {MINUTE_MS} from '@stridekin/core/clock';
import {linkTokenIn} from '../../support/MemoryMailer';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

const BILLING_WARNING = 'does not cancel a subscription';

const submit = (url, fields) =>
  server.anonymous.send('POST', url, String(new URLSearchParams(fields)), {
    'content-type': 'application/x-www-form-urlencoded',
  });

const linkWith = mail => `/account/confirm-deletion?token=${linkTokenIn(mail)}`;

async function linkFor({email}) {
  await submit('/account/delete', {email: ` ${email.toUpperCase()} `});
  return linkWith(server.mailer.lastTo(email));
}

const exists = async athlete => (await athlete.get('/account')).status === 200;

test('the deletion page answers alike whether or not the address has an account', async () => {
  const email = 'maybe@example.com';
  const without = await submit('/account/delete', {email});
  expect(server.mailer.lastTo(email).text).toContain('nothing to delete');

  await server.signIn({email});
  const withAccount = await submit('/account/delete', {email});

  expect(withAccount).toMatchObject({status: 200, body: without.body});
  expect(server.mailer.lastTo(email).text).toContain(BILLING_WARNING);
});

test('opening the link and pressing its button delete nothing; typing the word does', async () => {
  const athlete = await server.signIn();
  const link = await linkFor(athlete);

  expect((await server.anonymous.get(link)).body).toContain(BILLING_WARNING);
  expect((await submit(link, {word: ''})).body).toContain(
    'Nothing was deleted',
  );
  expect((await server.anonymous.post(link)).status).toBe(400);
  expect(await exists(athlete)).toBe(true);

  const {body} = await submit(link, {word: 'Delete '});
  expect(body).toContain('Your account is deleted');
  expect(await exists(athlete)).toBe(false);
});

test('a link lasts 15 minutes, and never reaches a later account of the address', async () => {
  const athlete = await server.signIn();
  const late = await linkFor(athlete);
  server.clock.jump(15 * MINUTE_MS);
  expect(await submit(late, {word: 'DELETE'})).toMatchObject({
    status: 410,
    body: expect.stringContaining('That link has expired'),
  });

  const leftOver = await linkFor(athlete);
  await athlete.delete('/account');
  const again = await server.signIn({email: athlete.email});
  expect((await submit(leftOver, {word: 'DELETE'})).status).toBe(410);
  expect(await exists(again)).toBe(true);
});

test('a sign-in link cannot delete an account', async () => {
  const athlete = await server.signIn();
  await server.anonymous.post('/auth/link', {email: athlete.email});
  await submit(linkWith(server.mailer.lastTo(athlete.email)), {word: 'DELETE'});
  expect(await exists(athlete)).toBe(true);
});

test('a mistyped address, or too many mails, is explained on the page', async () => {
  expect(await submit('/account/delete', {email: '<b>ana'})).toMatchObject({
    status: 400,
    headers: {'content-type': expect.stringContaining('text/html')},
    body: expect.stringContaining('Enter an email address'),
  });

  const ask = () => submit('/account/delete', {email: 'often@example.com'});
  await Promise.all(Array.from({length: 10}, ask));
  expect((await ask()).body).toContain('Too many emails to this address');
});

test.each([
  ['privacy', 'refunded receipt'],
  ['limits', 'Emergency services are not contacted'],
  ['terms', 'renews each month'],
])(
  'the %s page is on the web for the stores to link to',
  async (name, words) => {
    const {body} = await server.anonymous.get(`/policies/${name}`);
    expect(body).toContain(words);
  },
);
