import {DAY_MS} from '@stridekin/core/clock';
import {feedAfter} from '../../../src/api/storyOverlay';
import {saveLike, saveStory} from '../../../src/api/storyWrites';
import {Session} from '../../../src/tasks/Session';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';

const ANA = {id: 'ana', displayName: 'Ana'};
const DRAFT = {id: 'story', caption: 'Summit', workoutId: null, stats: null};
const OK = {status: 204};

/** Files that, like real ones, cannot be read once they are removed. */
function testFiles() {
  const present = new Set(['picked']);
  const read = ({uri}) => expect(present).toContain(uri);
  return {
    async keep(file) {
      read(file);
      present.add(`${file.uri} copy`);
      return {uri: `${file.uri} copy`};
    },
    remove: async ({uri}) => present.delete(uri),
    toFormData: async file => read(file),
  };
}

async function launch(device) {
  const session = new Session(device, ANA.id);
  await session.outbox.load();
  session.token.set('token');
  await settle();
  return session;
}

const feedOf = ({outbox}, fetched = []) =>
  feedAfter(outbox.writes.get(), fetched, ANA);

test('a story whose photo the server has since cleaned up can be sent again', async () => {
  let answerPost = () => ({status: 503});
  let hasPhoto = false;
  const network = testNetwork(({url}) => {
    hasPhoto ||= url === '/media';
    return url === '/media' ? OK : answerPost();
  });
  const device = createTestDevice({network, files: testFiles()});
  const before = await launch(device);
  await saveStory(before.outbox, DRAFT, {uri: 'picked'});
  await settle();
  before.stop();

  device.clock.jump(30 * DAY_MS);
  hasPhoto = false;
  answerPost = () => (hasPhoto ? OK : {status: 400, body: {message: 'Gone.'}});
  const after = await launch(device);
  const [refused] = feedOf(after);
  expect(refused).toMatchObject({isUnsent: true, refusal: 'Gone.'});

  await saveStory(after.outbox, refused, refused.photo);
  await settle();
  expect(feedOf(after)).toMatchObject([{caption: 'Summit', isUnsent: false}]);
});

test('a post and a like that the server already shows are not doubled', async () => {
  const session = await launch(createTestDevice({files: testFiles()}));
  await saveStory(session.outbox, DRAFT, {uri: 'picked'});
  await saveLike(session.outbox, DRAFT, true);

  const fetched = [{...DRAFT, liked: true, likeCount: 3}];
  expect(feedOf(session)).toMatchObject([{liked: true, likeCount: 1}]);
  expect(feedOf(session, fetched)).toEqual(fetched);
});
