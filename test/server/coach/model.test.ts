import {SECOND_MS} from '@stridekin/core/clock';
import {athleteWithPlan} from '../plans/requests';
import {
  ask,
  chatOf,
  coachServerForThisFile,
  replies,
  says,
  sends,
  usedBy,
} from './modelServer';

const {server, model} = coachServerForThisFile();

async function expectUncounted(athlete, answer) {
  expect(await answer).toMatchObject({
    status: 503,
    body: {code: 'coach_failed'},
  });
  expect(await usedBy(athlete)).toBe(0);
  expect(await chatOf(athlete)).toEqual([]);
}

test('the request has the key, the model, a token limit and a nested schema', async () => {
  await ask(await athleteWithPlan(server));
  const [{url, headers, body}] = model.requests;

  expect(url).toBe('/v1/chat/completions');
  expect(headers.authorization).toBe('Bearer house-key');
  expect(body).toMatchObject({model: 'house-model', max_tokens: 700});
  const {change} = body.response_format.json_schema.schema.properties;
  expect(change.anyOf[0].properties.session.enum).toContain(
    'Long run on Sun 7 Mar',
  );
});

test.each(
  Object.entries({
    'an overloaded server': sends(503, {error: {message: 'busy'}}),
    'a wrong key': sends(401, {error: {message: 'Invalid API Key'}}),
    'its own rate limit': sends(429, {message: 'slow down'}),
    'an oversized prompt': sends(400, {error: {message: 'too long'}}),
    'an error with status 200': sends(200, {error: {message: 'oops'}}),
    'a web page': sends(200, '<html>Sign in</html>'),
    'no choices': sends(200, {choices: []}),
    'a dropped connection': response => response.destroy(),
    'a redirect': response => response.writeHead(307, {location: '/v2'}).end(),
    'a blank reply': says(' \n'),
    'an empty reply field': replies(''),
    'only reasoning': says(null, {reasoning: 'Let me see'}),
    'an unfinished thought': says('<think>Let me see'),
    'truncated prose': says('You should', {finish: 'length'}),
    'truncated JSON': says('{"reply": "You sh', {finish: 'length'}),
    'broken JSON that claims to be whole': says('{"reply": "You sh'),
  }),
)('%s is a failure that is not counted', async (_, behaviour) => {
  const athlete = await server.signIn();
  model.behaviour = behaviour;
  await expectUncounted(athlete, ask(athlete));
});

test.each([
  ['never answers', undefined],
  ['stalls in mid-reply', response => response.writeHead(200).write('{')],
])('a server that %s times out, uncounted', async (_, behaviour) => {
  const athlete = await server.signIn();
  model.behaviour = behaviour;
  const answer = ask(athlete);
  await model.receives(1);
  expect(await usedBy(athlete)).toBe(1);
  model.clock.advance(45 * SECOND_MS);
  await expectUncounted(athlete, answer);
});

test.each(
  Object.entries({
    'plain prose': says('Go **gently**.\n'),
    'a reasoning field': says('Go gently.', {reasoning_content: 'Secret'}),
    'think tags': says('<think>Secret {"a"</think>\n{"reply": "Go gently."}'),
    'a thought with only its end': says('Secret\n</think>\n\nGo gently.'),
    'a thought after the reply': says('Go gently.<think>Secret</think>'),
    'a thought inside the JSON': replies('Secret</think>Go gently.'),
    'fenced JSON': says('Sure:\n```json\n{"reply": "Go gently."}\n```'),
    'JSON of its own design': says('{"answer": "Go gently.", "change": "no"}'),
    'prose and then JSON': says('Go gently.\n{"change": null}'),
    'characters that cannot be stored': replies('Go\0 gently.\ud800'),
  }),
)('%s gives a clean reply', async (_, behaviour) => {
  model.behaviour = behaviour;
  const {body} = await ask(await server.signIn());
  expect(body.reply).toMatchObject({role: 'coach', text: 'Go gently.'});
});

test('a proposal comes as an edit, and changes nothing by itself', async () => {
  const athlete = await athleteWithPlan(server);
  const before = await athlete.plan();
  model.behaviour = replies('Try Saturday.', {
    action: 'swap',
    session: 'Long run on Sun 7 Mar',
    toDay: 'Sat 6 Mar',
  });

  expect((await ask(athlete)).body.reply.proposal).toEqual({
    type: 'swap',
    sessionId: before.sessions.find(({kind}) => kind === 'long').id,
    title: 'Long run',
    date: '2027-03-07',
    toDate: '2027-03-06',
  });
  expect(await athlete.plan()).toEqual(before);
});

test.each([
  {action: 'skip', session: 'Marathon on Fri 5 Mar'},
  {action: 'swap', session: 'Long run on Sun 7 Mar', toDay: ''},
  {action: 'swap', session: 'Long run on Sun 7 Mar', toDay: 'Sun 14 Mar'},
  {action: 'swap', session: 'Intervals on Thu 4 Mar', toDay: 'Sun 28 Feb'},
])(
  'an impossible proposal is withheld, and the reply says so (%#)',
  async change => {
    model.behaviour = replies('Try this.', change);
    const {reply} = (await ask(await athleteWithPlan(server))).body;
    expect(reply.proposal).toBeUndefined();
    expect(reply.text).toMatch(/^Try this.*nothing to apply/s);
  },
);
