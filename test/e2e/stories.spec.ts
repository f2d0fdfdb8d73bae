import {addStory, captionsSeenBy, feedOf, follow} from '../support/stories';
import {expect, test} from './support/fixtures';
import {choosePhoto} from './support/pictures';
import {recordWorkout} from './support/workouts';

const POSTER = {communityRulesAccepted: true};
const stories = phone => phone.page.getByRole('article');

async function startStory(phone, caption, photo?) {
  await phone.openTab('Stories');
  await phone.tap('Post a story');
  await choosePhoto(phone, photo);
  await phone.field('Caption').fill(caption);
}

test('acceptance 11: a caption of 600 characters is refused, and one of 500 is posted', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await phone.openTab('Stories');
  await expect(phone.heading('No stories yet')).toBeVisible();
  await phone.inspect('stories-empty');
  await phone.tap('Post a story');
  await phone.tap('Post');
  await expect(phone.text('Choose a photo for your story.')).toBeVisible();
  await choosePhoto(phone);

  await phone.field('Caption').fill('Run🏃!'.repeat(120));
  await phone.tap('Post');
  await expect(phone.text('600 / 500')).toBeVisible();
  await expect(phone.text('can have up to 500 characters')).toBeVisible();
  await phone.inspect('story-too-long');
  expect(await feedOf(athlete)).toEqual([]);

  const caption = 'Run🏃!'.repeat(100);
  await phone.field('Caption').fill(caption);
  await phone.tap('Post');
  await expect(phone.heading('Community rules')).toBeVisible();
  await phone.inspect('story-rules');
  await phone.answer('Agree and post');
  await expect(stories(phone)).toContainText(caption);
  await expect.poll(() => captionsSeenBy(athlete)).toEqual([caption]);
});

test('a story posted offline keeps its photo through a restart', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete(POSTER);
  const phone = await openPhone(athlete);
  await phone.setOnline(false);
  await startStory(phone, 'No signal up here');
  await phone.tap('Post');
  await expect(phone.text('It posts once you are online')).toBeVisible();

  await phone.relaunch();
  await phone.openTab('Stories');
  await expect(phone.text('It posts once you are online')).toBeVisible();
  await phone.inspect('story-waiting');

  await phone.setOnline(true);
  await expect(phone.button('Like')).toBeVisible();
  const feed = await feedOf(athlete);
  expect(feed).toMatchObject([{caption: 'No signal up here'}]);
  expect((await athlete.get(`/media/${feed[0].mediaKey}`)).status).toBe(200);
});

test('a refused photo says why, and its story can be deleted', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete(POSTER));
  await startStory(phone, 'Oops', Buffer.from('\0\0\0\x18ftypheic'));
  await phone.tap('Post');
  await expect(phone.text('That is a HEIC photo')).toBeVisible();
  await phone.inspect('story-refused');

  const retried = phone.page.waitForResponse(/\/media\?/);
  await phone.tap('Try again');
  await retried;
  await expect(stories(phone)).toContainText(/HEIC.*Oops/);

  await phone.tap('Options for Your story');
  await phone.answer('Delete story');
  await phone.answer('Delete');
  await expect(phone.heading('No stories yet')).toBeVisible();
  await expect(phone.text('could not be synced')).toBeHidden();
});

test('a workout is posted with its card, and a follower sees and likes it', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete(POSTER);
  const friend = await newAthlete({units: 'mi'});
  await follow(friend, athlete);
  const phone = await openPhone(athlete);
  await phone.openLink(`stridekin://workout/${await recordWorkout(athlete)}`);
  await phone.tap('Post as story');
  await expect(phone.page.getByRole('img', {name: /preview/})).toBeVisible();
  await phone.inspect('story-from-workout');
  await phone.tap('Post');
  await expect(phone.button('Like')).toBeVisible();

  const other = await openPhone(friend);
  await other.openTab('Stories');
  await expect(stories(other)).toContainText('3.11 mi · 25:00 · 8:03 /mi');
  await expect(stories(other).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1080,
  );
  await other.setOnline(false);
  await other.tap('Like');
  await expect(other.text('1 like')).toBeVisible();
  await other.setOnline(true);
  await expect.poll(() => feedOf(athlete)).toMatchObject([{likeCount: 1}]);
  await expect(other.text('1 like')).toBeVisible();
  await other.inspect('story-liked');
});

test('a reported story leaves the feed', async ({newAthlete, openPhone}) => {
  const [reader, author] = [await newAthlete(), await newAthlete()];
  await follow(reader, author);
  await addStory(author);
  const phone = await openPhone(reader);
  await phone.openTab('Stories');
  await phone.tap('Options for Sam’s story');
  await phone.answer('Report');
  await phone.answer('Spam or impersonation');
  await expect(phone.heading('No stories yet')).toBeVisible();
});

test('the feed has a labelled ad on Free, and none on Pro', async ({
  openPhone,
}) => {
  const ads = phone => phone.page.getByRole('group', {name: 'Advertisement'});
  const ana = await openPhone({email: 'ana@stridekin.test'});
  await ana.openTab('Stories');
  await expect(stories(ana)).toHaveCount(4);
  await expect(ads(ana)).toHaveCount(1);
  await ana.inspect('stories');
  await ana.tap('Open the photo by Ben Okafor');
  await expect(ana.heading('Ben Okafor')).toBeVisible();
  await ana.inspect('story-photo');

  const ben = await openPhone({email: 'ben@stridekin.test'});
  await ben.openTab('Stories');
  await expect(stories(ben)).toHaveCount(3);
  await expect(ads(ben)).toHaveCount(0);
});
