import {randomUUID} from 'node:crypto';
import {clientFrameSchema} from '@stridekin/core/api/socket';
import {isoAt} from '@stridekin/core/clock';
import {z} from 'zod';
import {seededRandom} from '../../../dev/seededRandom';
import {connect, eventually} from '../../support/circle';
import {
  dumpTables,
  fullAccount,
  serverWithEveryFeature,
} from '../account/fullAccount';
import {run, toGpx, toZip} from '../imports/workoutFiles';
import {idsIn, requestSchema, routesOf, sample, send, urlOf} from './requests';

const TRIES = Number(process.env.MALFORMED_TRIES ?? 40);

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83c',
  '%_\\',
  "'; --",
  '<b>',
  'é'.repeat(1500),
];
const ODD_DATES = [
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '1970-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.9999999Z',
];
const ODD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308];
const ODD_VALUES = [
  ...ODD_TEXTS,
  ...ODD_DATES,
  ...ODD_NUMBERS,
  null,
  undefined,
  true,
  [],
  [[]],
  {},
  'constructor',
];

const BROKEN_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', 'null'],
  ['text/plain', 'hello'],
  ['application/x-www-form-urlencoded', 'email=%00&token=%'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
  ],
];

const server = serverWithEveryFeature();
const random = seededRandom(2);
let ana;
let source;

beforeAll(async () => {
  ({ana} = await fullAccount(server));
  const ids = idsIn(Object.values(await dumpTables(server)).flat());
  source = {
    random,
    today: isoAt(server.clock.now()).slice(0, 10),
    nextId: () => (random.chance(0.7) ? random.pick(ids) : randomUUID()),
  };
});

/** The same value with one part of it replaced by something odd. */
function spoil(value) {
  const keys = typeof value === 'object' && value ? Object.keys(value) : [];
  const filled = keys.filter(key => JSON.stringify(value[key]) !== '{}');
  if (filled.length === 0 || random.chance(0.05)) {
    return random.pick(ODD_VALUES);
  }
  const key = random.pick(filled);
  return Object.assign(value, {[key]: spoil(value[key])});
}

function oddSample(schema) {
  const value = sample(schema, source);
  return random.chance(0.7) ? spoil(value) : value;
}

function damage(file) {
  const bytes = Buffer.from(file);
  const at = Math.floor(random.between(0, bytes.length));
  return random.chance(0.3)
    ? bytes.subarray(0, at)
    : bytes.fill(random.pick([0, 45, 57, 255]), at, at + 1);
}

test('no frame makes the server fail', async () => {
  const phone = await connect(server.address, ana);
  const schemas = clientFrameSchema.options.map(frame =>
    z.toJSONSchema(frame, {io: 'input'}),
  );

  for (const schema of schemas) {
    for (let count = 0; count < TRIES; count++) {
      phone.send(oddSample(schema));
    }
  }
  phone.socket.send('{"type":');
  phone.socket.send(Buffer.from([0, 255, 254]));
  const lastId = randomUUID();
  phone.send({type: 'sos:cancel', id: lastId});
  await eventually(() => expect(phone.all('sos:ack').at(-1).id).toBe(lastId));

  const codes = new Set(phone.all('error').map(frame => frame.code));
  expect(codes).toContain('invalid_frame');
  expect(codes).not.toContain('server_error');
});

test('no damaged upload gives a 5xx', async () => {
  const [{mediaKey}] = (await ana.get('/stories')).body.items;
  const gpx = toGpx([run()]);
  const uploads = [
    ['/media', (await ana.get(`/media/${mediaKey}`)).bytes],
    ['/imports', gpx],
    ['/imports', await toZip({'run.gpx': gpx})],
  ];

  for (const [path, file] of uploads) {
    for (let count = 0; count < TRIES; count++) {
      const reply = await ana.upload(
        path,
        damage(file),
        random.pick(ODD_TEXTS),
      );
      expect(reply.status).toBeLessThan(500);
    }
  }
}, 180_000);

test('no request to any route gives a 5xx', async () => {
  const failures = new Map();

  for (const route of await routesOf(server)) {
    const schema = requestSchema(route);
    const check = (input, {status}) =>
      status >= 500 && failures.set(route.name, JSON.stringify(input));
    const takesInput = route.parameters || route.requestBody;
    for (let count = 0; count < (takesInput ? TRIES : 1); count++) {
      const request = oddSample(schema) ?? {};
      check(request, await send(ana, route, request));
    }
    for (const [type, body] of route.method === 'GET' ? [] : BROKEN_BODIES) {
      const url = urlOf(route, sample(schema, source));
      check(
        body,
        await ana.send(route.method, url, body, {'content-type': type}),
      );
    }
  }

  expect(failures).toEqual(new Map());
}, 600_000);
