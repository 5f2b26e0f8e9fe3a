import { expect, it } from 'vitest';
import { currencyDecimals, currencyField, moneyText } from './money';

it('takes decimals from ISO 4217, not from Intl', () => {
  expect(['EUR', 'JPY', 'KWD', 'HUF', 'IDR'].map(currencyDecimals)).toEqual([2, 0, 3, 2, 2]);
});

it.each([
  [3000, 'EUR', 'en', '€30'],
  [1990, 'USD', 'en', '$19.90'],
  [120_050, 'EUR', 'de', '1.200,50 €'],
  [3000, 'JPY', 'en', '¥3,000'],
  [1250, 'KWD', 'en', 'KWD 1.250'],
  [500_050, 'HUF', 'en', 'HUF 5,000.50'],
])('writes %d %s in %s as %s', (cents, currency, locale, text) => {
  expect(moneyText(cents, currency, locale).replace(/\s/g, ' ')).toBe(text);
});

it('reads a currency code in any case, and refuses an unknown one', () => {
  expect(currencyField.parse(' eur ')).toBe('EUR');
  expect(currencyField.parse('XCG')).toBe('XCG');
  expect(currencyField.safeParse('EURO').error?.issues[0]?.message).toContain('ISO 4217');
});
