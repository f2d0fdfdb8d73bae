import {createCoachChat} from '../../../src/tasks/coach/CoachChat';
import {Session} from '../../../src/tasks/Session';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';

const ANSWERED = {status: 200, body: {reply: {text: 'Keep it easy.'}}};

function chatWith(answer, overrides = {}) {
  const device = createTestDevice({network: testNetwork(answer), ...overrides});
  const session = new Session(device, 'ana');
  const chat = session.task(createCoachChat);
  return {
    ...device,
    session,
    chat,
    questions: () => chat.state.get().questions,
  };
}

test('a question cut off by a restart waits for a retry under the same id', async () => {
  const before = chatWith(() => new Promise(() => {}));
  before.chat.ask('Am I on track?');
  await settle();

  const {chat, network, questions} = chatWith(() => ANSWERED, {
    storage: before.storage,
  });
  await settle();
  expect(questions()[0].problem).toMatch(/app closed/);
  expect(network.requests).toEqual([]);

  await chat.send(questions()[0]);
  expect(network.requests[0].body).toEqual(before.network.requests[0].body);
  expect(questions()).toMatchObject([
    {reply: ANSWERED.body.reply, problem: undefined},
  ]);
});

test('a double tap asks once', async () => {
  const {chat, network} = chatWith(() => ANSWERED);
  await Promise.all([chat.ask('Am I on track?'), chat.ask('Am I on track?')]);
  expect(network.requests).toHaveLength(1);
});

test('a failed question can go back into the input, beside what is there', async () => {
  const failure = {code: 'coach_failed', message: 'Not counted.'};
  const {session, chat, questions} = chatWith(() => ({
    status: 503,
    body: failure,
  }));
  await chat.ask('How far?');
  expect(questions()[0].problem).toBe('Not counted.');

  session.drafts.change({coach: 'And how fast?'});
  chat.takeBack(questions()[0]);
  expect(session.drafts.get().coach).toBe('How far? And how fast?');
  expect(questions()).toEqual([]);
});

test('offline and with a full disk, a warning sign is answered, and only it is sent later', async () => {
  const {chat, network, storage, questions} = chatWith(() => ANSWERED);
  network.isOnline.set(false);
  storage.isFull = true;
  await chat.ask('I feel dizzy');
  await chat.ask('How far?');
  expect(questions()[0].referral).toMatch(/stop exercising/);

  network.isOnline.set(true);
  await settle();
  expect(network.requests.map(({body}) => body.text)).toEqual(['I feel dizzy']);
});
