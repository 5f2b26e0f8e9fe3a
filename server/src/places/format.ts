/** The typed arrays in the gazetteer file. `*Text` and `*Ends` pairs are lists of strings. */
const COLUMNS = {
  // One row per place or postcode, from south to north. Degrees are stored times DEGREE.
  lat: Int32Array,
  lng: Int32Array,
  /** The unit vector, three numbers a row. */
  xyz: Float32Array,
  /** log10 of the population. */
  size: Float32Array,
  /** The postcode as a number, or 0 for a town or neighbourhood. */
  postcode: Uint32Array,
  zone: Uint16Array,
  country: Uint8Array,
  area: Uint32Array,
  nameText: Uint8Array,
  nameEnds: Uint32Array,

  // One row per area: what follows the name in a label, and the keys that may follow it in a query.
  areaLabelText: Uint8Array,
  areaLabelEnds: Uint32Array,
  areaKeysText: Uint8Array,
  areaKeysEnds: Uint32Array,

  // One row per name of a place, sorted by key.
  keyText: Uint8Array,
  keyEnds: Uint32Array,
  /** The place's row times two, plus one if this is its own name. */
  keyTarget: Uint32Array,
};

export const DEGREE = 1e5;

type ColumnName = keyof typeof COLUMNS;
export type Columns = { [Name in ColumnName]: (typeof COLUMNS)[Name]['prototype'] };

export interface Lists {
  zones: string[];
  countries: string[];
  /** The keys of every region and country. */
  regionKeys: string[];
}

export interface Packed {
  columns: Columns;
  lists: Lists;
}

interface Header {
  lists: Lists;
  lengths: Record<ColumnName, number>;
}

const NAMES = Object.keys(COLUMNS) as ColumnName[];
const aligned = (bytes: number): number => Math.ceil(bytes / 4) * 4;

/** The file is the header's length, the header as JSON, then each column on a 4-byte boundary. */
export function encodeGazetteer({ columns, lists }: Packed): Buffer {
  const lengths = Object.fromEntries(NAMES.map((name) => [name, columns[name].length]));
  const header = Buffer.from(JSON.stringify({ lists, lengths }));
  const sections = [Uint32Array.of(header.length), header, ...NAMES.map((name) => columns[name])];
  return Buffer.concat(
    sections.flatMap(({ buffer, byteOffset, byteLength }) => [
      new Uint8Array(buffer, byteOffset, byteLength),
      new Uint8Array(aligned(byteLength) - byteLength),
    ]),
  );
}

/** Copies nothing: the columns are views of `file`. */
export function decodeGazetteer(file: Buffer<ArrayBuffer>): Packed {
  const headerEnd = 4 + file.readUInt32LE(0);
  const { lists, lengths } = JSON.parse(file.toString('utf8', 4, headerEnd)) as Header;
  let offset = aligned(headerEnd);
  const entries = NAMES.map((name) => {
    const column = new COLUMNS[name](file.buffer, file.byteOffset + offset, lengths[name]);
    offset += aligned(column.byteLength);
    return [name, column];
  });
  return { columns: Object.fromEntries(entries) as Columns, lists };
}

export function packStrings(strings: string[]): { text: Uint8Array; ends: Uint32Array } {
  let end = 0;
  return {
    text: Buffer.from(strings.join('')),
    ends: Uint32Array.from(strings, (string) => (end += Buffer.byteLength(string))),
  };
}

export function stringReader(text: Uint8Array, ends: Uint32Array): (index: number) => string {
  const bytes = Buffer.from(text.buffer, text.byteOffset, text.byteLength);
  return (index) => bytes.toString('utf8', index === 0 ? 0 : ends[index - 1], ends[index]);
}
