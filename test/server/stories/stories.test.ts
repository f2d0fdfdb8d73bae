import {randomUUID} from 'node:crypto';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {joinCircle} from '../../support/circle';
import {
  addPhoto,
  addStory,
  captionsSeenBy,
  feedOf,
  follow,
} from '../../support/stories';
import {serverForThisFile} from '../../support/testServer';
import {addWorkout} from '../../support/workouts';

const server = serverForThisFile();

async function anaAndFollower() {
  const ana = await server.signIn({displayName: 'Ana'});
  const ben = await server.signIn({displayName: 'Ben'});
  await follow(ben, ana);
  return [ana, ben];
}

test.each([
  ['500 letters', 'a'.repeat(500), 200],
  ['500 emoji', '🏃'.repeat(500), 200],
  ['500 letters with loose accents', 'e\u0301'.repeat(500), 200],
  ['501 letters', 'a'.repeat(501), 400],
])('a caption of %s', async (_, caption, status) => {
  const ana = await server.signIn();
  const mediaKey = await addPhoto(ana);
  expect((await ana.post('/stories', {mediaKey, caption})).status).toBe(status);
});

test('the feed holds your own, your circle’s and approved follows’ stories', async () => {
  const people = [];
  for (const name of ['me', 'member', 'watched', 'followed', 'asked', 'fan']) {
    people.push(await server.signIn());
    server.clock.advance(1);
    await addStory(people.at(-1), {caption: name});
  }
  const [me, member, watched, followed, asked, fan] = people;
  await joinCircle(me, member);
  await follow(me, member);
  await joinCircle(watched, me);
  await follow(me, followed);
  await me.put(`/following/${asked.id}`);
  await follow(fan, me);

  expect(await captionsSeenBy(me)).toEqual([
    'followed',
    'watched',
    'member',
    'me',
  ]);
  expect(JSON.stringify(await feedOf(me))).not.toContain('@');
});

test('pages of any size neither skip nor repeat, even within one moment', async () => {
  const [ana, ben] = await anaAndFollower();
  const cleo = await server.signIn();
  await follow(ben, cleo);
  const newestFirst = [];
  for (const authors of [[cleo], [ana, ben, ana, cleo], [ana], [ana, ben]]) {
    server.clock.advance(1);
    const posted = await Promise.all(authors.map(author => addStory(author)));
    newestFirst.unshift(
      ...posted
        .map(({id}) => id)
        .sort()
        .reverse(),
    );
  }

  for (const limit of [1, 2, 3, 8]) {
    const seen = [];
    for (let query = ''; query !== null;) {
      const {body} = await ben.get(`/stories?limit=${limit}${query}`);
      seen.push(...body.items.map(story => story.id));
      query = body.nextCursor && `&cursor=${body.nextCursor}`;
    }
    expect(seen).toEqual(newestFirst);
  }
});

test('a repeated post makes one story, and cannot bring back a deleted one', async () => {
  const [ana, ben] = await anaAndFollower();
  const story = await addStory(ana, {id: randomUUID(), caption: 'Mine'});
  expect((await ana.post('/stories', story)).status).toBe(200);
  await expect(addStory(ben, {id: story.id})).rejects.toThrow('taken');
  await ben.delete(`/stories/${story.id}`);
  expect(await captionsSeenBy(ben)).toEqual(['Mine']);

  await ana.delete(`/stories/${story.id}`);
  await ana.post('/stories', story);
  expect((await ana.delete(`/stories/${story.id}`)).status).toBe(204);
  expect(await feedOf(ben)).toEqual([]);
  expect((await ana.get(`/media/${story.mediaKey}`)).status).toBe(404);
});

test('each person who sees a story can like it once', async () => {
  const [ana, ben] = await anaAndFollower();
  const {id} = await addStory(ana);
  const like = (client, liked) => client.put(`/stories/${id}/like`, {liked});
  const stranger = await server.signIn();

  await Promise.all([ana, ben, ben, stranger].map(each => like(each, true)));
  expect(await feedOf(ben)).toMatchObject([{likeCount: 2, liked: true}]);

  await like(ana, false);
  await like(ana, false);
  expect(await feedOf(ana)).toMatchObject([{likeCount: 1, liked: false}]);

  await server.db.deleteFrom('users').where('id', '=', ben.id).execute();
  expect(await feedOf(ana)).toMatchObject([{likeCount: 0}]);
});

test('a late repeat of a like does not undo taking it back', async () => {
  const ana = await server.signIn();
  const url = `/stories/${(await addStory(ana)).id}/like`;
  const like = {liked: true, changeId: randomUUID()};
  for (const change of [like, {liked: false}, like]) {
    await ana.put(url, change);
  }
  expect(await feedOf(ana)).toMatchObject([{likeCount: 0}]);
});

test('a follower learns a workout’s type, distance and time, and no more', async () => {
  const [ana, ben] = await anaAndFollower();
  const workoutId = await addWorkout(ana, {hr: 150, notes: 'Sore knee'});
  await addStory(ana, {workoutId});

  const [story] = await feedOf(ben);
  expect(story.stats).toEqual({type: 'run', distanceM: 5000, movingS: 1500});
  expect(JSON.stringify(story)).not.toMatch(/"lat|"lon|route|Hr|knee/);
  for (const part of ['', '/route']) {
    expect((await ben.get(`/workouts/${workoutId}${part}`)).status).toBe(404);
  }
});

test('a story outlives its workout, even one deleted before it was sent', async () => {
  const ana = await server.signIn();
  const workoutId = await addWorkout(ana);
  await addStory(ana, {workoutId});
  await ana.delete(`/workouts/${workoutId}`);
  await addStory(ana, {workoutId});

  const unlinked = {workoutId: null, stats: null};
  expect(await feedOf(ana)).toMatchObject([unlinked, unlinked]);
});

test('neither a locked workout nor someone else’s can be posted', async () => {
  const [ana, ben] = await anaAndFollower();
  const startAt = isoAt(server.clock.now() - 120 * DAY_MS);
  const workoutId = await addWorkout(ana, {startAt});
  await expect(addStory(ana, {workoutId})).rejects.toThrow('Lite');

  await addStory(ben, {workoutId: await addWorkout(ana)});
  expect(await feedOf(ben)).toMatchObject([{stats: null}]);
});

test('a deleted account’s stories and photos go at once', async () => {
  const [ana, ben] = await anaAndFollower();
  const {mediaKey} = await addStory(ana);
  await server.db
    .updateTable('users')
    .set({deletedAt: isoAt(server.clock.now())})
    .where('id', '=', ana.id)
    .execute();

  expect(await feedOf(ben)).toEqual([]);
  expect((await ben.get(`/media/${mediaKey}`)).status).toBe(404);
  expect((await ben.get('/people/following')).body.items).toEqual([]);
});
