import {addStory, feedOf, follow} from '../support/stories';
import {expect, test} from './support/fixtures';

test('a friend is found by name, approves the follow, and is unfollowed', async ({
  newAthlete,
  openPhone,
}) => {
  const zoe = await newAthlete({displayName: 'Zoë Håkansson'});
  await addStory(zoe, {caption: 'Hill repeats'});
  const phone = await openPhone(await newAthlete());
  await phone.openTab('Stories');
  await phone.tap('Find people');
  await phone.field('Search by name').fill('zoe hakan');
  await expect(phone.button('Follow Zoë Håkansson')).toBeVisible();
  await phone.inspect('people-search');
  await phone.tap('Follow Zoë Håkansson');
  await expect(phone.text('Waiting for approval')).toBeVisible();

  const hers = await openPhone(zoe);
  await hers.openTab('Stories');
  await hers.tap('1 follow request');
  await expect(hers.button('Approve Sam')).toBeVisible();
  await hers.inspect('people-requests');
  await hers.tap('Approve Sam');
  await expect(hers.heading('No requests')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.text('Hill repeats')).toBeVisible();
  await phone.tap('People');
  await phone.tap('Options for Zoë Håkansson');
  await phone.answer('Unfollow');
  await expect(phone.heading('You follow nobody yet')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.heading('No stories yet')).toBeVisible();
});

test('followers can be removed, blocked and unblocked', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const kit = await newAthlete({displayName: 'Kit'});
  const lou = await newAthlete({displayName: 'Lou'});
  await addStory(athlete);
  await follow(kit, athlete);
  await follow(lou, athlete);
  const phone = await openPhone(athlete);
  await phone.openLink('stridekin://people');
  await phone.openTab('Followers');
  await expect(phone.text('Kit')).toBeVisible();
  await phone.inspect('people-followers');

  await phone.tap('Options for Kit');
  await phone.answer('Remove follower');
  await phone.tap('Options for Lou');
  await phone.answer('Block');
  await expect(phone.heading('Block Lou?')).toBeVisible();
  await phone.answer('Block');
  await expect(phone.heading('No followers yet')).toBeVisible();
  expect([await feedOf(kit), await feedOf(lou)]).toEqual([[], []]);

  await phone.tap('Blocked people');
  await expect(phone.button('Unblock Lou')).toBeVisible();
  await phone.inspect('people-blocked');
  await phone.tap('Unblock Lou');
  await expect(phone.heading('Nobody is blocked')).toBeVisible();
});
