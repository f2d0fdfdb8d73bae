import {gunzipSync} from 'node:zlib';
import Fastify from 'fastify';
import {z} from 'zod';
import {answerErrors} from '../../../server/http/errors';
import {encodeReplies} from '../../../server/http/replies';

const item = z.discriminatedUnion('locked', [
  z.object({locked: z.literal(true)}),
  z.object({locked: z.literal(false), title: z.string()}),
]);
const schema = {response: {200: z.object({items: z.array(item)})}};

async function replyWith(answer) {
  const app = Fastify();
  answerErrors(app);
  await encodeReplies(app);
  app.get('/', {schema}, async () => answer);
  return app.inject({url: '/', headers: {'accept-encoding': 'gzip'}});
}

test('a reply loses the fields outside its schema, at every depth', async () => {
  const reply = await replyWith({
    secret: 1,
    items: [
      {locked: true, title: 'Hidden'},
      {locked: false, title: 'Run', notes: 'Private'},
    ],
  });
  expect(reply.json()).toEqual({
    items: [{locked: true}, {locked: false, title: 'Run'}],
  });
});

test('a reply that breaks its schema is not sent', async () => {
  const reply = await replyWith({items: [{locked: false, title: {id: 1}}]});
  expect(reply.statusCode).toBe(500);
  expect(reply.json().code).toBe('server_error');
});

test.each([1000, 10_000])('a reply of %i items is compressed', async count => {
  const items = Array(count).fill({locked: false, title: 'Run'});
  const {rawPayload} = await replyWith({items});
  expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual({items});
});
