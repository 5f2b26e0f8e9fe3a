import { haversineKm } from '@nearpaw/domain';
import { CITY_SIZE } from '../typedQuery';
import { nameKey } from '../words';
import { readAreaNames, type SourcePlace } from './sources';
import { AREA_ALIASES, spellingKeys } from './spellings';

/** Where a place lies. */
export interface Area {
  /** What follows the place's name in its label. */
  label: string;
  /** The keys that may follow its name in a query, separated by spaces. */
  keys: string;
}

interface Division {
  name: string | undefined;
  keys: string[];
}

function remembered<T>(make: (code: string) => T): (code: string) => T {
  const made = new Map<string, T>();
  return (code) => {
    const value = made.get(code) ?? make(code);
    made.set(code, value);
    return value;
  };
}

function division(name: string | undefined, aliases: (string | undefined)[]): Division {
  return { name, keys: [name, ...aliases].flatMap((text) => (text ? spellingKeys(text) : [])) };
}

const countryOf = remembered((code) => {
  const nameIn = (language: string): string | undefined =>
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code);
  const ownName = nameIn(new Intl.Locale(`und-${code}`).maximize().language);
  const name = nameIn('en')?.replace(' SAR China', '');
  return division(name, [ownName, code, ...(AREA_ALIASES[code] ?? [])]);
});

/** The city that a neighbourhood belongs to: the largest one whose likely extent covers it. */
function cityOf(place: SourcePlace, citiesBySize: SourcePlace[]): SourcePlace | undefined {
  const sharesCounty = (city: SourcePlace): boolean =>
    city.countyCode === place.countyCode || city.population >= 1e6;
  return citiesBySize.find(
    (city) =>
      city.population > place.population &&
      sharesCounty(city) &&
      haversineKm(city, place) <= Math.min(20, Math.sqrt(city.population) / 120),
  );
}

/**
 * The area of each place, and the keys of all regions and countries. Places must come largest
 * first: of namesakes in one region, the first keeps the short label and the rest add their county.
 */
export function describeAreas(places: SourcePlace[]): { areas: Area[]; regionKeys: string[] } {
  const [regionNames, countyNames] = [readAreaNames('admin1'), readAreaNames('admin2')];
  const regionKeys = new Set<string>();
  const regionOf = remembered((code) => {
    const own = division(regionNames.get(code), AREA_ALIASES[code] ?? []);
    const letters = /\.([A-Z]{2,3})$/.exec(code)?.[1]?.toLowerCase();
    const keys = [...own.keys, ...(letters ? [letters] : []), ...countryOf(code.slice(0, 2)).keys];
    keys.forEach((key) => regionKeys.add(key));
    return { name: own.name, keys };
  });
  const countyOf = remembered((code) => {
    const name = countyNames.get(code);
    return division(name, [name?.replace(/^County | County$/, '')]);
  });

  const citiesIn = remembered<SourcePlace[]>(() => []);
  for (const place of places) {
    const isCity = !place.mayBeNeighbourhood && place.population >= 10 ** CITY_SIZE;
    if (isCity) citiesIn(place.regionCode).push(place);
  }
  const keysOf = remembered((code) => {
    const region = regionOf(code.slice(0, code.lastIndexOf('.')));
    return [...new Set([...countyOf(code).keys, ...region.keys])].join(' ');
  });

  const taken = new Set<string>();
  const areas = places.map((place) => {
    const city = place.mayBeNeighbourhood ? cityOf(place, citiesIn(place.regionCode)) : undefined;
    const region = regionOf(place.regionCode).name;
    const country = countryOf(place.countryCode).name;
    const keys = keysOf(place.countyCode);
    if (place.postcode) return { label: `${region}, ${country}`, keys };

    const labelWith = (county?: string): string => {
      const parts = [place.name, city?.name, county, region].filter((part) => part !== undefined);
      const partKeys = parts.map(nameKey);
      const distinct = parts.filter((_, at) => partKeys.indexOf(partKeys[at] ?? '') === at);
      return [...distinct.slice(1), country].join(', ');
    };
    const label = labelWith();
    const key = `${nameKey(place.name)} ${label}`;
    if (taken.has(key)) return { label: labelWith(countyOf(place.countyCode).name), keys };
    taken.add(key);
    return { label, keys };
  });
  return { areas, regionKeys: [...regionKeys] };
}
