import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {ManualClock} from '../../../dev/ManualClock';
import {configuredCoach} from '../../../server/features/coach/chatCompletions';
import {serverForThisFile} from '../../support/testServer';

export const sends = (status, body) => response =>
  response
    .writeHead(status, {'content-type': 'application/json'})
    .end(typeof body === 'string' ? body : JSON.stringify(body));

export const says = (content, {finish = 'stop', ...fields} = {}) =>
  sends(200, {
    choices: [
      {finish_reason: finish, message: {role: 'assistant', content, ...fields}},
    ],
  });

export const replies = (reply, change = null) =>
  says(JSON.stringify({reply, change}));

/** A chat-completions server on loopback that does as `behaviour` says. */
class ModelServer extends EventEmitter {
  /** Runs the deadline, apart from the API's own clock. */
  clock = new ManualClock(0);
  requests = [];
  behaviour;

  http = createServer(async (request, response) => {
    const {url, headers} = request;
    this.requests.push({url, headers, body: await json(request), response});
    this.behaviour?.(response);
    this.emit('request');
  });

  async receives(count) {
    while (this.requests.length < count) {
      await once(this, 'request');
    }
  }

  get lastMessages() {
    return this.requests.at(-1).body.messages;
  }
}

/** The real server, with its real client pointed at a `ModelServer`. */
export function coachServerForThisFile() {
  const model = new ModelServer();
  const services = {};
  beforeAll(async () => {
    await once(model.http.listen(0, '127.0.0.1'), 'listening');
    const environment = {
      COACH_URL: `http://127.0.0.1:${model.http.address().port}/v1/`,
      COACH_MODEL: 'house-model',
      COACH_API_KEY: 'house-key',
    };
    services.coachModel = configuredCoach(environment, model.clock);
  });
  beforeEach(() => {
    model.requests = [];
    model.behaviour = replies('Keep it easy.');
  });
  afterAll(() => {
    model.http.close().closeAllConnections();
  });
  return {model, server: serverForThisFile({services})};
}

export const ask = (athlete, text = 'Am I on track?', id = randomUUID()) =>
  athlete.post('/coach/messages', {id, text});

export const usedBy = async athlete =>
  (await athlete.get('/coach/usage')).body.coachMessages;

export const chatOf = async athlete =>
  (await athlete.get('/coach/messages')).body.items;

export const times = (count, send) =>
  Promise.all(Array.from({length: count}, (_, index) => send(index)));
