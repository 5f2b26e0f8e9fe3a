// Run as `node decoder.js FULL_PX THUMB_PX`. For each FILE named on a line of its input, it writes
// FILE.full and FILE.thumb and prints "done", or prints "damaged". Plain JavaScript, because it runs
// outside the server's bundle.
import { writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import sharp from 'sharp';

const [fullPx, thumbPx] = process.argv.slice(2).map(Number);

// Ctrl-C and service managers signal this process too, while the server still has uploads to
// finish. It ends with its input.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

sharp.cache(false);
sharp.concurrency(1);

for await (const file of createInterface(process.stdin)) {
  // Some cameras write files that draw a warning and are whole all the same.
  const full = await sharp(file, { failOn: 'error' })
    .autoOrient()
    .resize(fullPx, fullPx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => undefined);

  if (full) {
    await writeFile(`${file}.full`, full);
    await sharp(full)
      .resize(thumbPx, thumbPx, { fit: 'outside', withoutEnlargement: true })
      .jpeg({ quality: 78 })
      .toFile(`${file}.thumb`);
  }
  process.stdout.write(full ? 'done\n' : 'damaged\n');
}
