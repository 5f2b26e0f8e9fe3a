import { thumbnailUrl } from '@nearpaw/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { serverForSuite } from '../../testing/testServer';
import { inTurn } from '../dice';
import { MODELS, PALETTE_NAMES, petPictureUrl, portraitUrl, SCENES } from './catalogue';

const server = serverForSuite();

it.each([
  [petPictureUrl('corgi', 'park', 'sky'), 1200, 900],
  [thumbnailUrl(petPictureUrl('corgi', 'park', 'sky')), 427, 320],
  [portraitUrl('man', 0), 320, 320],
  [thumbnailUrl(portraitUrl('woman', 99)), 320, 320],
])('serves %s to anyone, for good', async (url, width, height) => {
  const { headers, rawPayload } = await server.api.inject(url);
  expect(headers['content-type']).toBe('image/webp');
  expect(headers['cache-control']).toContain('immutable');
  expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'webp', width, height });
});

it('draws every model, scene and palette, leaving no gaps', async () => {
  for (const [turn, model] of Object.values(MODELS).flat().entries()) {
    const url = petPictureUrl(model, inTurn(SCENES, turn), inTurn(PALETTE_NAMES, turn));
    const { rawPayload } = await server.api.inject(thumbnailUrl(url));
    expect((await sharp(rawPayload).stats()).channels[3]?.min ?? 255, url).toBeGreaterThan(128);
  }
});

it.each([
  ['dragon/park/sky.webp', 400],
  ['corgi/moon/sky.webp', 400],
  ['corgi/park/constructor.webp', 400],
  ['corgi/park/sky.webp?size=9000', 400],
  ['woman/100.webp', 400],
  ['woman/07.webp', 400],
  ['corgi/park/sky.png', 404],
  ['corgi', 404],
])('refuses %s', async (address, status) => {
  const answer = await server.client().get(`/stand-in/pictures/${address}`);
  expect(answer).toEqual({ status, body: { message: expect.any(String) } });
});
