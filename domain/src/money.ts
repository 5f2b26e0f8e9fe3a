import { data as currencies } from 'currency-codes';
import { z } from 'zod';

/** Keeps every total far inside the range of exact integers. */
export const MAX_PRICE_CENTS = 1_000_000_000;

/** From ISO 4217, since Intl reports other figures for HUF, IDR and more. */
const DECIMALS = new Map(currencies.map(({ code, digits }) => [code, digits]));
// Curaçao's and Sint Maarten's guilder is newer than that table.
DECIMALS.set('XCG', 2);

export const currencyDecimals = (currency: string): number => DECIMALS.get(currency) ?? 2;

export const currencyField = z
  .string('Choose a currency.')
  .trim()
  .toUpperCase()
  .refine((code) => DECIMALS.has(code), 'Currency must be an ISO 4217 code, such as EUR.');

const formats = new Map<string, Intl.NumberFormat>();

/** `€30` for a whole amount, `€19.99` otherwise, in the device's locale unless one is given. */
export function moneyText(cents: number, currency: string, locale?: string): string {
  const scale = 10 ** currencyDecimals(currency);
  const digits = cents % scale === 0 ? 0 : currencyDecimals(currency);
  const key = `${locale} ${currency} ${digits}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formats.set(key, format);
  }
  return format.format(cents / scale);
}
