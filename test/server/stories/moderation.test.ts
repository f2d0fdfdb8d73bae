import {rm} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {moderateCommand} from '../../../server/features/moderation/moderateCommand';
import {addStory, feedOf, follow} from '../../support/stories';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();
const moderate = (...args) => moderateCommand(server.db, args);
const firstNumber = async () => (await moderate('list')).split('.')[0];
const NONE = 'There are no open reports.';

async function reportedStory(caption = 'Buy now') {
  const ana = await server.signIn({displayName: 'Ana'});
  const ben = await server.signIn();
  await follow(ben, ana);
  const story = await addStory(ana, {caption});
  const report = {userId: ana.id, storyId: story.id, reason: 'spam'};
  await ben.post('/reports', report);
  await ben.post('/reports', report);
  return {ana, ben, story, report, number: await firstNumber()};
}

beforeEach(() => server.db.deleteFrom('reports').execute());

test('the operator sees a report once, as plain text, and its photo', async () => {
  const {number} = await reportedStory('Buy\n\x1b[2Jnow');
  expect((await moderate()).split('\n')).toEqual([
    expect.stringContaining('Spam or impersonation'),
    expect.stringMatching(/Story by "Ana" .*: "Buy \[2Jnow"$/),
  ]);
  const file = await moderate('photo', number);
  expect((await sharp(file).metadata()).width).toBe(64);
  await rm(path.dirname(file), {recursive: true});
});

test('a dismissed story stays for everyone but its reporter', async () => {
  const {ana, ben, number} = await reportedStory();
  await moderate('dismiss', number);
  expect(await moderate()).toBe(NONE);
  expect(await feedOf(ana)).toHaveLength(1);
  expect(await feedOf(ben)).toEqual([]);
});

test('removing takes the one story and its photo', async () => {
  const {ana, story, number} = await reportedStory();
  const other = await addStory(ana);
  await moderate('remove', number);
  expect(await moderate()).toBe(NONE);
  expect(await feedOf(ana)).toMatchObject([other]);
  expect((await ana.get(`/media/${story.mediaKey}`)).status).toBe(404);
});

test('a reported person can lose their name and stories', async () => {
  const rude = await server.signIn({displayName: 'Rude'});
  await addStory(rude);
  const ben = await server.signIn();
  await ben.post('/reports', {userId: rude.id, reason: 'abuse'});
  const number = await firstNumber();

  await expect(moderate('remove', number)).rejects.toThrow('about a person');
  await moderate('clear', number);
  expect(await feedOf(rude)).toEqual([]);
  expect((await ben.get('/people?name=rude')).body.items).toEqual([]);
});

test('only those who see a story can report it', async () => {
  const {report} = await reportedStory();
  const stranger = await server.signIn();
  expect((await stranger.post('/reports', report)).status).toBe(404);
});

test('a mistyped command says what to type', async () => {
  await expect(moderate('remove')).rejects.toThrow('Usage');
  await expect(moderate('remove', '999')).rejects.toThrow('no open report');
});
