import { type Columns, DEGREE, type Packed, packStrings } from '../format';
import { unitVector } from '../sphere';
import { describeAreas } from './areas';
import type { SourcePlace } from './sources';
import { spellingKeys } from './spellings';

/** Numbers the distinct values in the order in which they first appear. */
function dictionary(values: string[]): { distinct: string[]; ids: number[] } {
  const known = new Map<string, number>();
  const ids = values.map((value) => {
    if (!known.has(value)) known.set(value, known.size);
    return known.get(value) ?? 0;
  });
  return { distinct: [...known.keys()], ids };
}

function nameIndex(places: SourcePlace[]): Pick<Columns, 'keyText' | 'keyEnds' | 'keyTarget'> {
  const keys: string[] = [];
  const targets: number[] = [];
  places.forEach(({ name, otherNames, postcode }, row) => {
    const own = postcode ? [postcode] : spellingKeys(name);
    // Bare numbers among the other names would pass for US postcodes.
    const others = otherNames.flatMap(spellingKeys).filter((key) => /[a-z]/.test(key));
    for (const key of new Set([...own, ...others])) {
      keys.push(key);
      targets.push(row * 2 + Number(own.includes(key)));
    }
  });

  const keyAt = (index: number): string => keys[index] ?? '';
  const order = [...keys.keys()].sort((a, b) =>
    keyAt(a) < keyAt(b) ? -1 : keyAt(a) > keyAt(b) ? 1 : 0,
  );
  const { text, ends } = packStrings(order.map(keyAt));
  return {
    keyText: text,
    keyEnds: ends,
    keyTarget: new Uint32Array(order.map((index) => targets[index] ?? 0)),
  };
}

export function packGazetteer(sources: SourcePlace[]): Packed {
  const bySize = sources.toSorted((a, b) => b.population - a.population);
  const described = describeAreas(bySize);
  const areaOf = new Map(bySize.map((place, index) => [place, described.areas[index]]));

  const places = bySize.toSorted((a, b) => a.lat - b.lat);
  const zones = dictionary(places.map((place) => place.timeZone));
  const countries = dictionary(places.map((place) => place.countryCode));
  const areas = dictionary(
    places.map((place) => `${areaOf.get(place)?.label}\t${areaOf.get(place)?.keys}`),
  );
  const areaCells = areas.distinct.map((area) => area.split('\t'));
  const areaLabels = packStrings(areaCells.map(([label = '']) => label));
  const areaKeys = packStrings(areaCells.map(([, keys = '']) => keys));
  const names = packStrings(places.map((place) => place.name));

  return {
    lists: {
      zones: zones.distinct,
      countries: countries.distinct,
      regionKeys: described.regionKeys,
    },
    columns: {
      lat: Int32Array.from(places, ({ lat }) => Math.round(lat * DEGREE)),
      lng: Int32Array.from(places, ({ lng }) => Math.round(lng * DEGREE)),
      xyz: new Float32Array(places.flatMap(unitVector)),
      size: Float32Array.from(places, ({ population }) => Math.log10(Math.max(population, 100))),
      postcode: Uint32Array.from(places, ({ postcode }) => Number(postcode ?? 0)),
      zone: new Uint16Array(zones.ids),
      country: new Uint8Array(countries.ids),
      area: new Uint32Array(areas.ids),
      nameText: names.text,
      nameEnds: names.ends,
      areaLabelText: areaLabels.text,
      areaLabelEnds: areaLabels.ends,
      areaKeysText: areaKeys.text,
      areaKeysEnds: areaKeys.ends,
      ...nameIndex(places),
    },
  };
}
