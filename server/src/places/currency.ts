import currencies, { type Countries } from 'country-to-currency';

/** The currency of a country in the gazetteer. */
export const countryCurrency = (countryCode: string): string =>
  currencies[countryCode as Countries];
