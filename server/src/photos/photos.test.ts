import { randomBytes } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { MAX_PHOTO_BYTES, thumbnailUrl } from '@nearpaw/domain';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { photos } from '../db/schema';
import { newPhoto, plainImage, upload } from '../testing/photos';
import { serverForSuite, type Person } from '../testing/testServer';

const server = serverForSuite();
let me: Person;
beforeAll(async () => void (me = await server.person()));

const download = async (url: string) => (await server.api.inject(url)).rawPayload;

async function stored(bytes: Buffer, type?: string) {
  const reply = await upload(server, me, bytes, type);
  expect(reply).toMatchObject({ status: 201 });
  return download(reply.body.url);
}

async function expectColour(image: Buffer, rgb: number[], { left = 5, within = 6 } = {}) {
  const pixel = await sharp(image).extract({ left, top: 5, width: 1, height: 1 }).raw().toBuffer();
  const off = Math.max(...rgb.map((value, channel) => Math.abs(value - pixel[channel]!)));
  expect(off, `${[...pixel]} for ${rgb}`).toBeLessThanOrEqual(within);
}

const refusal = (status: number, words: string) => ({
  status,
  body: { message: expect.stringContaining(words) },
});

const noise = (width: number, height: number) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });

it('turns a geotagged 4000x3000 JPEG with orientation 6 upright, and keeps no metadata', async () => {
  const corner = await plainImage(400, 400, 'red').png().toBuffer();
  const original = await plainImage(4000, 3000, 'blue')
    .composite([{ input: corner, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Sample secret' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Sample secret</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(await sharp(original).metadata()).toMatchObject({ width: 4000, orientation: 6 });
  expect(original.includes('Sample secret')).toBe(true);

  const { url } = (
    await upload(server, me, Buffer.concat([original, Buffer.from('Sample secret')]))
  ).body;
  for (const [address, width, height] of [
    [url, 1200, 1600],
    [thumbnailUrl(url), 320, 427],
  ]) {
    const bytes = await download(address);
    const header = await sharp(bytes).metadata();
    expect(header).toMatchObject({ format: 'jpeg', width, height });
    for (const part of ['exif', 'xmp', 'iptc', 'icc', 'orientation']) {
      expect(header).not.toHaveProperty(part);
    }
    expect(bytes.includes('Sample secret')).toBe(false);
    await expectColour(bytes, [255, 0, 0], { left: width - 5 });
    await expectColour(bytes, [0, 0, 255]);
  }
});

it.each([
  [40, 30, 40, 30],
  [1, 1, 1, 1],
  [3200, 800, 1600, 400],
  [8000, 1, 1600, 1],
])('stores %ix%i as %ix%i', async (wide, high, width, height) => {
  const bytes = await stored(await plainImage(wide, high).png().toBuffer());
  expect(await sharp(bytes).metadata()).toMatchObject({ width, height });
});

const RUST = [180, 90, 60];
const rust = () => plainImage(40, 30, `rgb(${RUST})`).removeAlpha();

it.each([
  ['a progressive JPEG', () => rust().jpeg({ progressive: true }), RUST],
  ['a Display P3 JPEG', () => rust().withIccProfile('p3').jpeg(), RUST],
  ['a 16-bit PNG', () => rust().toColourspace('rgb16').png(), RUST],
  ['a 16-bit Display P3 PNG', () => rust().withIccProfile('p3').toColourspace('rgb16').png(), RUST],
  [
    'an interlaced PNG with a palette',
    () => rust().png({ palette: true, progressive: true }),
    RUST,
  ],
  ['a grey PNG', () => plainImage(40, 30, 'grey').toColourspace('b-w').png(), [128, 128, 128]],
  [
    'a 16-bit grey PNG',
    () => plainImage(40, 30, 'grey').toColourspace('grey16').png(),
    [128, 128, 128],
  ],
  ['a clear PNG', () => plainImage(40, 30, 'transparent').png(), [255, 255, 255]],
  [
    'a clear 16-bit PNG',
    () => plainImage(40, 30, 'transparent').toColourspace('rgb16').png(),
    [255, 255, 255],
  ],
  ['a half-clear PNG', () => plainImage(40, 30, 'rgba(0, 0, 255, 0.5)').png(), [127, 127, 255]],
])('keeps the colour of %s', async (_, image, rgb) => {
  await expectColour(await stored(await image().toBuffer()), rgb);
});

it.each([
  ['with', () => rust().withIccProfile('cmyk')],
  ['without', rust],
])('keeps the colour of a CMYK JPEG %s a profile, as nearly as ink allows', async (_, image) => {
  const bytes = await stored(await image().toColourspace('cmyk').jpeg().toBuffer());
  expect(await sharp(bytes).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
  await expectColour(bytes, RUST, { within: 20 });
});

it.each(['image/jpeg', 'IMAGE/JPG', 'application/json', 'text/plain; charset=utf-8', ''])(
  'judges a PNG sent as "%s" by its bytes',
  async (type) => expectColour(await stored(await rust().png().toBuffer(), type), RUST),
);

it('takes a whole JPEG that has stray bytes between its parts', async () => {
  const jpeg = await rust().jpeg().toBuffer();
  const at = jpeg.indexOf('ffda', 0, 'hex');
  const padded = Buffer.concat([jpeg.subarray(0, at), Buffer.alloc(3), jpeg.subarray(at)]);
  await expectColour(await stored(padded), RUST);
});

const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

it.each([
  ['empty', async () => Buffer.alloc(0)],
  ['an SVG', async () => Buffer.from('<?xml version="1.0"?>\n<svg width="9" height="9"/>')],
  ['a GIF', () => rust().gif().toBuffer()],
  ['a WebP', () => rust().webp().toBuffer()],
  ['a HEIC', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['a form upload', async () => Buffer.from('--x\r\nContent-Disposition: form-data; name="a"')],
  ['not a photo', async () => Buffer.from('{"url": "a.jpg"}')],
  ['incomplete', async () => firstHalf(await noise(400, 300).jpeg().toBuffer())],
  [
    'incomplete',
    async () => firstHalf(await noise(400, 300).jpeg({ progressive: true }).toBuffer()),
  ],
  ['incomplete', async () => firstHalf(await noise(400, 300).png().toBuffer())],
  ['incomplete', async () => (await rust().jpeg().toBuffer()).subarray(0, 20)],
])('says that file %# is %s', async (cause, bytes) => {
  expect(await upload(server, me, await bytes())).toEqual(refusal(400, cause));
});

it.each([
  [9000, 8000, false],
  [30_000, 100, false],
  [8000, 6000, true],
])('refuses %ix%i pixels from the header alone', async (width, height, progressive) => {
  const jpeg = await rust().jpeg({ progressive }).toBuffer();
  const frame = jpeg.indexOf(progressive ? 'ffc2' : 'ffc0', 0, 'hex');
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  expect(await upload(server, me, jpeg)).toEqual(refusal(413, `${width} × ${height}`));
});

it('takes exactly 10 MB, and refuses more without waiting for it, once the session is checked', async () => {
  const jpeg = await rust().jpeg().toBuffer();
  await stored(Buffer.concat([jpeg], MAX_PHOTO_BYTES));
  const over = Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1);
  expect(await upload(server, me, Readable.from([over]))).toEqual(refusal(413, 'over 10 MB'));
  expect(await upload(server, { token: 'unknown' }, over)).toMatchObject({ status: 401 });

  const announced = await server.api.inject({
    method: 'POST',
    url: '/photos',
    headers: { authorization: `Bearer ${me.token}`, 'content-length': over.length },
    payload: new PassThrough(),
  });
  expect(announced.statusCode).toBe(413);
});

it('lets one account send 25 at once, and holds nobody up behind slow senders', async () => {
  const slow = await server.person();
  const jpeg = await rust().jpeg().toBuffer();
  const bodies = Array.from({ length: 26 }, () => new PassThrough());
  const replies = bodies.map((body) => upload(server, slow, body));
  expect(await Promise.race(replies)).toEqual(refusal(429, 'at once'));
  await stored(jpeg);
  for (const body of bodies) body.end();
  expect((await Promise.all(replies)).filter(({ status }) => status === 429)).toHaveLength(1);
  expect(await upload(server, slow, jpeg)).toMatchObject({ status: 201 });
});

it('holds 300 photos for an account, also when the last ones race', async () => {
  const keen = await server.person();
  const rows = Array.from({ length: 299 }, (_, n) => ({ url: `/photos/${n}`, userId: keen.id }));
  await server.context.database.db.insert(photos).values(rows);
  const jpeg = await rust().jpeg().toBuffer();
  const replies = await Promise.all([1, 2, 3].map(() => upload(server, keen, jpeg)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(await upload(server, keen, jpeg)).toEqual(refusal(409, 'at most 300 photos'));
});

it('serves a photo without a token, for good, and only at its own address', async () => {
  const url = await newPhoto(server, me);
  expect(url).toMatch(/^\/photos\/[0-9a-f]{32}\.jpg$/);
  expect(await newPhoto(server, me)).not.toBe(url);
  expect((await server.api.inject(url)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, max-age=31536000, immutable',
  });
  const anyone = server.client();
  expect(await anyone.get(`${url}?size=huge`)).toEqual(refusal(400, 'thumb'));
  for (const name of [`${'0'.repeat(32)}.jpg`, '%00']) {
    expect(await anyone.get(`/photos/${name}`)).toEqual(refusal(404, 'not found'));
  }
});
