import { foldedWords, nameKey } from '../words';

const SHORT_FORMS = [
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
] as const;

/** Where two words share a short form, the first listed is the one that it expands to. */
const OTHER_FORM = new Map<string, string>([
  ...SHORT_FORMS,
  ...SHORT_FORMS.toReversed().map(([long, short]) => [short, long] as const),
]);

/** A name's key, then its keys as also typed: `St.` for `Saint` and back, `ue` for `ü`. */
export function spellingKeys(name: string): string[] {
  const words = foldedWords(name);
  if (words.length === 0) return [];
  const keys = [words.join('')];
  if (words.length > 1 && words.some((word) => OTHER_FORM.has(word))) {
    keys.push(words.map((word) => OTHER_FORM.get(word) ?? word).join(''));
  }
  if (/[äöüø]/i.test(name)) keys.push(nameKey(name.replace(/[äöüø]/gi, '$&e')));
  return keys;
}

/** What people write for a country or region, where neither GeoNames nor `Intl` has it. */
export const AREA_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  NL: ['The Netherlands', 'Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
  'AU.01': ['ACT'],
  'AU.02': ['NSW'],
  'AU.03': ['NT'],
  'AU.04': ['QLD'],
  'AU.05': ['SA'],
  'AU.06': ['TAS'],
  'AU.07': ['VIC'],
  'AU.08': ['WA'],
  'CA.01': ['AB'],
  'CA.02': ['BC'],
  'CA.03': ['MB'],
  'CA.04': ['NB'],
  'CA.05': ['NL'],
  'CA.07': ['NS'],
  'CA.08': ['ON'],
  'CA.09': ['PE'],
  'CA.10': ['QC'],
  'CA.11': ['SK'],
  'CA.12': ['YT'],
  'CA.13': ['NT'],
  'CA.14': ['NU'],
  'DE.02': ['Bayern'],
  'DE.05': ['Hessen'],
  'DE.06': ['Niedersachsen'],
  'DE.07': ['Nordrhein-Westfalen', 'NRW'],
  'DE.13': ['Sachsen'],
};
