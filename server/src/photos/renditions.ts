import { readFile } from 'node:fs/promises';
import { PHOTO_SIDE_PX } from '@nearpaw/domain';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../http/refusal';
import type { Decoder } from './decoderProcess';
import { requireJpegOrPng } from './imageKind';

const MAX_MEGAPIXELS = 64;
const MAX_SIDE_PX = 20_000;
/** For all but ordinary JPEGs, which shrink as they are read. */
const MAX_UNPACKED_BYTES = 100_000_000;
const HEADER_ONLY = { failOn: 'none', limitInputPixels: false } as const;

// The cache would keep deleted uploads open.
sharp.cache(false);

export interface Renditions {
  full: Buffer;
  thumb: Buffer;
}

function refuseDamaged(): never {
  throw new Refusal('badInput', 'That photo is damaged or incomplete. Try saving it again.');
}

function unpackedBytes(header: Metadata): number {
  const { format, width, height, channels, depth, chromaSubsampling } = header;
  if (format === 'png') return width * height * channels * (depth === 'ushort' ? 2 : 1);
  // A progressive JPEG is held whole, at two bytes a sample.
  if (!header.isProgressive) return 0;
  return width * height * 2 * (chromaSubsampling === '4:2:0' ? channels / 2 : channels);
}

function requireSmallEnough(header: Metadata): void {
  const { width, height } = header.autoOrient;
  if (
    width * height > MAX_MEGAPIXELS * 1e6 ||
    Math.max(width, height) > MAX_SIDE_PX ||
    unpackedBytes(header) > MAX_UNPACKED_BYTES
  ) {
    throw new Refusal(
      'tooLarge',
      `That photo has too many pixels (${width} × ${height}). Resize it to ${PHOTO_SIDE_PX} px and send it again.`,
    );
  }
}

/** Both are upright sRGB JPEGs, made from the pixels alone, so no metadata can carry over. */
export async function makeRenditions(decoder: Decoder, file: string): Promise<Renditions> {
  await requireJpegOrPng(file);
  requireSmallEnough(await sharp(file, HEADER_ONLY).metadata().catch(refuseDamaged));
  if (!(await decoder.decode(file))) refuseDamaged();
  return { full: await readFile(`${file}.full`), thumb: await readFile(`${file}.thumb`) };
}
