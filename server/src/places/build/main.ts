import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { GAZETTEER_FILE } from '../file';
import { encodeGazetteer } from '../format';
import { readNewerPlaces } from './newerPlaces';
import { packGazetteer } from './pack';
import { readPlaces, readPostcodes } from './sources';

const places = readPlaces();
const sources = [...places, ...readNewerPlaces(places), ...readPostcodes()];
const bytes = encodeGazetteer(packGazetteer(sources));

// A server that starts meanwhile must never read half a file.
const draft = `${GAZETTEER_FILE}.${process.pid}`;
mkdirSync(dirname(GAZETTEER_FILE), { recursive: true });
writeFileSync(draft, bytes);
renameSync(draft, GAZETTEER_FILE);

console.log(
  `Packed ${sources.length} places and postcodes into ${Math.round(bytes.length / 1e6)} MB.`,
);
