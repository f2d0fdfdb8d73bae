import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {get} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {finished} from 'node:stream/promises';
import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {isoAt} from '@stridekin/core/clock';
import {zipStream} from '../../../server/features/export/zipStream';
import {MEGABYTE} from '../../../server/http/files';
import {eventually} from '../../support/circle';
import {serverForThisFile, TEST_START} from '../../support/testServer';
import {unzip} from '../../support/unzip';
import {addWorkout} from '../../support/workouts';

const server = serverForThisFile();
let address;

beforeAll(async () => {
  address = await server.app.listen({host: '127.0.0.1', port: 0});
});

async function startDownload({token}) {
  const headers = {authorization: `Bearer ${token}`};
  const request = get(`${address}/account/export`, {headers, agent: false});
  const [response] = await once(request, 'response');
  return response;
}

test('files are taken only as fast as they are read, and no more once the reader leaves', async () => {
  let taken = 0;
  let isClosed = false;
  async function* endlessFiles() {
    try {
      for (;;) {
        const content = randomBytes(MEGABYTE);
        yield {name: `${++taken}.jpg`, content, compress: false};
      }
    } finally {
      isClosed = true;
    }
  }

  const zip = zipStream(endlessFiles(), new Date(TEST_START));
  await once(zip, 'readable');
  for (let turn = 0; turn < 100; turn++) {
    await new Promise(setImmediate);
  }
  expect(taken).toBeLessThan(6);

  zip.destroy();
  await eventually(() => expect(isClosed).toBe(true));
});

test('a file that has been sent is not kept in memory', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const sent = [];
  let keptCount;
  async function* twentyFiles() {
    while (sent.length < 20) {
      const content = randomBytes(MEGABYTE);
      sent.push(new WeakRef(content));
      yield {name: `${sent.length}.jpg`, content, compress: false};
    }
    await new Promise(setImmediate);
    collectGarbage();
    keptCount = sent.filter(file => file.deref()).length;
  }

  await finished(zipStream(twentyFiles(), new Date(TEST_START)).resume());

  expect(keptCount).toBeLessThan(4);
});

test('more stalled readers than there are database connections hold nobody up', async () => {
  const athletes = [await server.signIn(), await server.signIn()];
  const fullJpeg = randomBytes(4 * MEGABYTE);
  for (const {id: userId} of athletes) {
    const photos = Array.from({length: 6}, () => ({
      userId,
      fullJpeg,
      key: randomUUID(),
      feedJpeg: Buffer.alloc(0),
      aspectRatio: 1,
      createdAt: isoAt(TEST_START),
    }));
    await server.db.insertInto('media').values(photos).execute();
  }

  const [first, ...others] = await Promise.all(
    Array.from({length: server.app.pool.options.max + 1}, (_, index) =>
      startDownload(athletes[index % 2]),
    ),
  );

  expect((await athletes[0].get('/account')).status).toBe(200);
  others.forEach(download => download.destroy());
  const files = await unzip(await buffer(first));
  const photos = Object.values(files).filter(file => file.equals(fullJpeg));
  expect(photos).toHaveLength(6);
});

test('a failure midway breaks the download, and what arrived is no ZIP', async () => {
  const athlete = await server.signIn();
  const workoutId = await addWorkout(athlete);
  await server.db
    .updateTable('routes')
    .set({deflated: Buffer.from('damaged')})
    .where('workoutId', '=', workoutId)
    .execute();

  const download = await startDownload(athlete);
  const arrived = [];
  download.on('data', chunk => arrived.push(chunk));

  await expect(finished(download)).rejects.toThrow('aborted');
  await expect(unzip(Buffer.concat(arrived))).rejects.toThrow(
    'central directory',
  );
});
