import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '../http/refusal';

const ACCEPTED = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** What people send by mistake, known by its first bytes so that the refusal can name it. */
const OTHERS: [name: string, start: RegExp][] = [
  ['a GIF', /^GIF8/],
  ['a WebP image', /^RIFF.{4}WEBP/s],
  ['an AVIF image', /^.{4}ftypavi/s],
  ['a HEIC image', /^.{4}ftyp(hei|hev|mif1|msf1)/s],
  ['a PDF', /^%PDF/],
  ['an SVG drawing', /<svg[\s>]/i],
  ['a form upload, not the photo’s own bytes', /^--.*\r\ncontent-disposition/i],
];

/** Runs before any decoder sees the bytes, so that only the JPEG and PNG ones are ever reached. */
export async function requireJpegOrPng(file: string): Promise<void> {
  const bytes = await buffer(createReadStream(file, { end: 1023 }));
  if (ACCEPTED.some((mark) => mark.equals(bytes.subarray(0, mark.length)))) return;
  const head = bytes.toString('latin1');
  const [name = 'not a photo that we can read'] =
    OTHERS.find(([, start]) => start.test(head)) ?? [];
  throw new Refusal('badInput', `That file is ${head ? name : 'empty'}. Send a JPEG or PNG.`);
}
