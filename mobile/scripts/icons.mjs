// Cuts the Material Design Icons font down to the names in glyphs.json, plus any given as arguments.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const source = (path) =>
  new URL(import.meta.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${path}`));
const output = (name) => new URL(`../assets/icons/${name}`, import.meta.url);
const readJson = async (url) => JSON.parse(await readFile(url, 'utf8'));

const all = await readJson(source('glyphmaps/MaterialCommunityIcons.json'));
const kept = Object.keys(await readJson(output('glyphs.json')));
const names = [...kept, ...process.argv.slice(2)].sort();

const unknown = names.filter((name) => !Object.hasOwn(all, name));
if (unknown.length > 0) {
  console.error(`Material Design Icons has no icon named: ${unknown.join(', ')}`);
  process.exit(1);
}

const glyphs = Object.fromEntries(names.map((name) => [name, all[name]]));
const font = await subsetFont(
  await readFile(source('Fonts/MaterialCommunityIcons.ttf')),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: 'truetype' },
);
await writeFile(output('glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
await writeFile(output('glyphs.ttf'), font);
console.log(`${Object.keys(glyphs).length} icons, ${font.length} bytes`);
