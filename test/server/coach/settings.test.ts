import {configuredCoach} from '../../../server/features/coach/chatCompletions';
import {serverForThisFile} from '../../support/testServer';
import {ask} from './modelServer';

const server = serverForThisFile();

test('without COACH_URL the coach is unavailable, counts nothing and still refers', async () => {
  expect(configuredCoach({COACH_URL: ' '}, server.clock)).toBeUndefined();
  const athlete = await server.signIn();

  expect(await ask(athlete)).toMatchObject({
    status: 503,
    body: {code: 'coach_unavailable'},
  });
  expect((await ask(athlete, 'I fainted')).body.reply.isReferral).toBe(true);
  expect((await athlete.get('/coach/usage')).body).toMatchObject({
    isAvailable: false,
    remaining: 10,
  });
});

test.each([
  ['COACH_URL', '127.0.0.1:8080'],
  ['COACH_URL', 'http://user:secret@127.0.0.1:8080/v1'],
  ['COACH_API_KEY', 'two\nlines'],
  ['COACH_TIMEOUT_S', '600'],
])('a bad %s stops the start with advice', (name, value) => {
  expect(() => configuredCoach({[name]: value}, server.clock)).toThrow(
    `Set ${name} to`,
  );
});
