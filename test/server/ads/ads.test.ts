import {spawnSync} from 'node:child_process';
import {adsCommand} from '../../../server/features/ads/adsCommand';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();
const SHOES = {
  sponsor: 'Fell & Field',
  title: 'Trail shoes, 20% off',
  text: 'For <b>muddy</b> Sundays.',
  link: 'https://shop.example.com/trail?from=app',
};

const ads = (...args) => adsCommand(server.db, args);
const optionsOf = ad =>
  Object.entries(ad).flatMap(([name, value]) => [`--${name}`, value]);

async function adsOn(tier) {
  const user = await server.signIn({tier});
  return (await user.get('/ads')).body.items;
}

beforeEach(() => server.db.deleteFrom('ads').execute());

test("the operator's ads take the place of Stridekin's own until removed", async () => {
  const [number] = /\d+/.exec(await ads('add', ...optionsOf(SHOES)));
  expect(await adsOn('free')).toEqual([{...SHOES, button: 'Learn more'}]);
  expect(await ads('list')).toContain(`${number}. ${SHOES.title}`);

  await ads('remove', number);
  const own = {sponsor: 'Stridekin', link: 'stridekin://subscription'};
  expect(await adsOn('free')).toMatchObject([own, own]);
});

test.each(['lite', 'pro'])('%s is sent no ads', async tier => {
  await ads('add', ...optionsOf(SHOES));
  expect(await adsOn(tier)).toEqual([]);
});

test.each([
  'http://example.com',
  'tel:999',
  'intent://a',
  'https://',
  'example.com',
])('an ad cannot link to %s', async link => {
  await expect(ads('add', ...optionsOf({...SHOES, link}))).rejects.toThrow(
    'The link must be an https:// or stridekin:// address.',
  );
});

test.each([
  [['add'], 'The sponsor cannot be empty.'],
  [['add', '--colour', 'red'], 'Usage:'],
  [['publish'], 'Usage:'],
  [['remove', '99999999999'], 'Give one number'],
  [['remove', '404'], 'Give one number'],
])('%j says what to type', async (args, advice) => {
  await expect(ads(...args)).rejects.toThrow(advice);
});

test('npm run ads needs only the address of the database', async () => {
  const args = ['run', '-s', 'ads', '--', 'add', ...optionsOf(SHOES)];
  const env = {...process.env, DATABASE_URL: server.database.url};
  expect(spawnSync('npm', args, {env, encoding: 'utf8'})).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Added ad \d+\.\n$/),
  });
  expect(await adsOn('free')).toMatchObject([SHOES]);
});
