import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@stridekin/core/clock';
import sharp from 'sharp';
import {addPhoto, addStory, aPicture, follow} from '../../support/stories';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

const statusOf = async (client, key) =>
  (await client.get(`/media/${key}`)).status;

test('a photo is stored upright, in two sizes, without its metadata', async () => {
  const ana = await server.signIn();
  const sideways = aPicture(3000, 2250)
    .withExif({
      IFD0: {Make: 'Telltale'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 52/1'},
    })
    .withMetadata({orientation: 6});
  const key = await addPhoto(ana, sideways);

  const sizes = {full: [1536, 2048], feed: [1080, 1440]};
  for (const [size, expected] of Object.entries(sizes)) {
    const {bytes, headers} = await ana.get(`/media/${key}?size=${size}`);
    const {width, height, exif, xmp} = await sharp(bytes).metadata();
    expect([width, height]).toEqual(expected);
    expect([exif, xmp]).toEqual([undefined, undefined]);
    expect(bytes.includes('Telltale')).toBe(false);
    expect(headers['cache-control']).toMatch(/^private/);
  }
});

test.each([
  ['a WebP', () => aPicture().webp()],
  ['a see-through PNG', () => aPicture().ensureAlpha(0.5).png()],
  ['a 16-bit grey PNG', () => aPicture().toColourspace('grey16').png()],
  ['a CMYK JPEG', () => aPicture().toColourspace('cmyk').jpeg()],
])('%s is taken, whatever its name', async (_, draw) => {
  const ana = await server.signIn();
  const {body} = await ana.upload('/media', await draw().toBuffer(), 'a.txt');
  const {bytes} = await ana.get(`/media/${body.mediaKey}`);
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64,
  });
});

async function claimingManyPixels() {
  const jpeg = await aPicture().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(20_000, frame + 5);
  jpeg.writeUInt16BE(20_000, frame + 7);
  return jpeg;
}

const cutShort = async () =>
  (await aPicture(800, 800).jpeg().toBuffer()).subarray(0, 900);

test.each([
  [415, /HEIC/, () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  [415, /not a JPEG/, () => Buffer.from('<svg width="9" height="9"/>')],
  [415, /not a JPEG/, () => Buffer.alloc(0)],
  [400, /damaged/, cutShort],
  [413, /64 megapixels/, claimingManyPixels],
  [413, /15 MB/, () => Buffer.alloc(16 * 1024 * 1024)],
])('a refusal (%i) names its cause: %s', async (status, cause, make) => {
  const ana = await server.signIn();
  expect(await ana.upload('/media', await make(), 'photo.jpg')).toMatchObject({
    status,
    body: {message: expect.stringMatching(cause)},
  });
});

test('an upload with an id can be repeated, but only by its owner', async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const id = randomUUID();
  const jpeg = await aPicture().jpeg().toBuffer();
  const send = client => client.upload(`/media?id=${id}`, jpeg, 'photo.jpg');

  expect((await send(ana)).body).toEqual({mediaKey: id});
  expect((await send(ana)).body).toEqual({mediaKey: id});
  expect((await send(ben)).status).toBe(409);
  expect(await statusOf(ben, id)).toBe(404);
});

test('a photo opens only for those who may see its story', async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const {mediaKey} = await addStory(ana);
  const unposted = await addPhoto(ana);
  expect(await statusOf(server.anonymous, mediaKey)).toBe(401);
  expect(await statusOf(ben, mediaKey)).toBe(404);

  await follow(ben, ana);
  expect(await statusOf(ben, mediaKey)).toBe(200);
  expect(await statusOf(ben, unposted)).toBe(404);
  expect((await ben.post('/stories', {mediaKey})).status).toBe(400);

  await ana.delete(`/followers/${ben.id}`);
  expect(await statusOf(ben, mediaKey)).toBe(404);
});

test('an upload waits two weeks for its story, and is then cleaned up', async () => {
  const ana = await server.signIn();
  const [late, abandoned] = [await addPhoto(ana), await addPhoto(ana)];

  server.clock.advance(13 * DAY_MS);
  await server.app.jobs.runChores();
  expect((await ana.post('/stories', {mediaKey: late})).status).toBe(200);

  server.clock.advance(2 * DAY_MS);
  await server.app.jobs.runChores();
  expect(await statusOf(ana, late)).toBe(200);
  expect(await statusOf(ana, abandoned)).toBe(404);
});
