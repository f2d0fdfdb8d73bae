import {randomUUID} from 'node:crypto';
import {changeSettings} from '@stridekin/core/api/account';
import {approveFollower, askToFollow} from '@stridekin/core/api/people';
import {likeStory} from '@stridekin/core/api/stories';
import {listWorkouts} from '@stridekin/core/api/workouts';
import {HOUR_MS} from '@stridekin/core/clock';
import {usesGps} from '@stridekin/core/workout/activity';
import {storePhoto} from '../../../server/features/media/photos';
import {addStory} from '../../../server/features/stories/stories';
import type {DemoAccount, DemoWorld} from '../DemoAccount';
import {drawLandscape, type Light} from '../landscape';
import type {DemoName} from '../people';

interface Post {
  by: DemoName;
  light: Light;
  caption: string;
  /** Which of the author's outings it is about, counted from the latest. */
  outing?: number;
  likedBy: DemoName[];
}

const POSTS: Post[] = [
  {
    by: 'ben',
    light: 'dawn',
    caption: 'Had the ridge to myself. The marathon legs are coming along.',
    outing: 0,
    likedBy: ['cleo'],
  },
  {
    by: 'cleo',
    light: 'mist',
    caption: 'Nearly stayed in. Then the mist lifted, and there were two deer.',
    outing: 1,
    likedBy: ['ana', 'ben'],
  },
  {
    by: 'ana',
    light: 'dusk',
    caption: 'Up the park hill without walking, for the first time!',
    outing: 1,
    likedBy: ['ben', 'rosa'],
  },
  {
    by: 'rosa',
    light: 'noon',
    caption: 'Found the bench where I will be cheering on race day.',
    likedBy: ['ana'],
  },
];

const askTo = (follower: DemoAccount, {user: {id}}: DemoAccount) =>
  follower.call(askToFollow, {params: {id}});

async function follow(follower: DemoAccount, followed: DemoAccount) {
  await askTo(follower, followed);
  await followed.call(approveFollower, {params: {id: follower.user.id}});
}

async function publish(world: DemoWorld, post: Post) {
  const {app, now} = world;
  const {user, call} = world[post.by];
  const {items} = await call(listWorkouts, {query: {}});
  const workout = items
    .filter(({type}) => usesGps(type))
    .find((_, index) => index === post.outing);
  const postedAt = workout
    ? Math.min(now, Date.parse(workout.startAt) + 3 * HOUR_MS)
    : now - 30 * HOUR_MS;

  const key = randomUUID();
  const upload = await drawLandscape(post.light);
  const story = {mediaKey: key, caption: post.caption, workoutId: workout?.id};
  await call(changeSettings, {body: {communityRulesAccepted: true}});
  await storePhoto(app.db, {key, userId: user.id, upload}, postedAt);
  const params = await addStory(app.db, user, story, postedAt);
  for (const name of post.likedBy) {
    await world[name].call(likeStory, {params, body: {liked: true}});
  }
}

export default async function seedStories(world: DemoWorld) {
  const {ana, ben, cleo} = world;
  await follow(ana, cleo);
  await follow(ben, cleo);
  await follow(cleo, ben);
  await askTo(cleo, ana);
  await Promise.all(POSTS.map(post => publish(world, post)));
}
