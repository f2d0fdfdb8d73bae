import {randomUUID} from 'node:crypto';
import {codeIn, linkTokenIn} from '../support/MemoryMailer';
import {expect, test} from './support/fixtures';

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

async function mailsTo(api, email) {
  const {body} = await api().get('/dev/mail');
  return body.filter(mail => mail.to === email);
}

async function askForMail(phone, email) {
  await phone.field('Email').fill(email);
  await phone.tap('Email me a sign-in link');
  await expect(phone.heading('Check your email')).toBeVisible();
}

test('the mailed code signs in, and a mistake is named', async ({
  openPhone,
  newAthlete,
  api,
}) => {
  const {email} = await newAthlete({email: newEmail()});
  const phone = await openPhone();
  await phone.inspect('welcome');

  await phone.field('Email').fill('sam@');
  await phone.tap('Email me a sign-in link');
  await expect(phone.text(/^Enter an email address/)).toBeVisible();

  await askForMail(phone, ` ${email.toUpperCase()} `);
  const [mail] = await mailsTo(api, email);
  await phone
    .field('Code')
    .fill(codeIn(mail) === '111111' ? '222222' : '111111');
  await phone.tap('Sign in');
  await expect(phone.text(/That code is not right/)).toBeVisible();
  await phone.inspect('code');

  await phone.field('Code').fill(codeIn(mail));
  await phone.tap('Sign in');
  await expect(phone.heading(/, Sam$/)).toBeVisible();
});

test('a used link offers a new one, which the dev inbox opens', async ({
  openPhone,
  newAthlete,
  api,
}) => {
  const {email} = await newAthlete({email: newEmail()});
  const phone = await openPhone();
  await askForMail(phone, email);
  const token = linkTokenIn((await mailsTo(api, email))[0]);
  await api().post('/auth/verify', {token});

  await phone.openLink(`stridekin://sign-in?token=${token}`);
  await expect(phone.text(/has expired or was already used/)).toBeVisible();
  await phone.inspect('link-expired');
  await phone.tap('Send a new link');
  await expect(phone.heading('Check your email')).toBeVisible();

  await phone.resize({width: 1200, height: 900});
  const letters = phone.page.getByRole('article').filter({hasText: email});
  await expect(letters).toHaveCount(2);
  await letters.first().getByRole('button', {name: 'Open link'}).click();
  await expect(phone.heading(/, Sam$/)).toBeVisible();
});

test("someone else's link does not take over a signed-in phone", async ({
  openPhone,
  newAthlete,
  api,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  const link = await api().post('/dev/sign-in-link', {email: newEmail()});

  await phone.openLink(`stridekin://sign-in?token=${link.body.token}`);

  await expect(
    phone.text(`already signed in as ${athlete.email}`),
  ).toBeVisible();
});

test('the app reopens signed in without a network, and a second tab is a second phone', async ({
  openPhone,
  newAthlete,
}) => {
  const phone = await openPhone(await newAthlete());
  await phone.setOnline(false);

  await phone.relaunch();
  const otherTab = await phone.page.context().newPage();
  await otherTab.goto('/');

  await expect(otherTab.getByLabel('Email', {exact: true})).toBeVisible();
  await expect(phone.heading(/, Sam$/)).toBeVisible();
  await phone.inspect('home-offline');
  await phone.tap('Offline');
  await expect(phone.heading('Everything is synced')).toBeVisible();
  await phone.inspect('sync-offline');
});
