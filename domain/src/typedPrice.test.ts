import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_PRICE_CENTS, moneyText } from './money';
import { priceInputText, readPriceCents } from './typedPrice';

describe('readPriceCents', () => {
  it.each([
    ['19,99', 'USD', 1999],
    ['19.99', 'USD', 1999],
    ['$19.99', 'USD', 1999],
    [' US$ 19.99 ', 'USD', 1999],
    ['19.99 usd', 'USD', 1999],
    ['20 dollars', 'USD', 2000],
    ['$25', 'AUD', 2500],
    ['19,99\u00a0€', 'EUR', 1999],
    ['19 Euro', 'EUR', 1900],
    ['19,-', 'EUR', 1900],
    ['19.', 'EUR', 1900],
    ['19,9', 'EUR', 1990],
    ['.5', 'EUR', 50],
    ['kr.50', 'DKK', 5000],
    ['1 200', 'EUR', 120_000],
    ['1\u202f200,50', 'EUR', 120_050],
    ['1.200,50', 'EUR', 120_050],
    ['1,200.50', 'USD', 120_050],
    ['1’200.50', 'CHF', 120_050],
    ['1.200.000', 'IDR', 120_000_000],
    ['₹1,20,000', 'INR', 12_000_000],
    ['1.15', 'USD', 115],
    ['3000', 'JPY', 3000],
    ['¥3,000', 'JPY', 3000],
    ['￥３０００', 'JPY', 3000],
    ['3000.00', 'JPY', 3000],
    ['1.250', 'KWD', 1250],
    ['0,125', 'KWD', 125],
    ['12,5', 'KWD', 12_500],
  ])('reads %j in %s as %d', (text, currency, value) => {
    expect(readPriceCents(text, currency)).toEqual({ ok: true, value });
  });

  it.each([
    ['1,200', 'USD', 'thousands or decimals. Write 1200 or 1.20.'],
    ['1.200', 'EUR', 'thousands or decimals'],
    ['1,250', 'KWD', 'Write 1250 or 1.250.'],
    ['19.9999', 'EUR', 'at most 2 decimals'],
    ['0.125', 'EUR', 'at most 2 decimals'],
    ['1.2345', 'KWD', 'at most 3 decimals'],
    ['19.5', 'JPY', 'no decimals'],
    ['$19.99', 'EUR', 'in EUR, not “$”'],
    ['CA$20', 'USD', 'in USD, not “CA$”'],
    ['20 GBP', 'EUR', 'not “GBP”'],
    ['2k', 'USD', 'not “k”'],
    ['-5', 'EUR', 'more than 0'],
    ['0,00', 'EUR', 'more than 0'],
    ['10000000.01', 'EUR', 'at most €10,000,000'],
    ...['', 'free', '1e3', '12 50', '1,2,3', '1.200.50', '20-30', '9'.repeat(99)].map((text) => [
      text,
      'EUR',
      'as a number',
    ]),
  ])('refuses %j in %s, saying "%s"', (text, currency, cause) => {
    expect(readPriceCents(text, currency)).toEqual({
      ok: false,
      message: expect.stringContaining(cause),
    });
  });

  const cents = fc.oneof(
    fc.integer({ min: 1, max: 99_999 }),
    fc.integer({ min: 1, max: MAX_PRICE_CENTS }),
  );
  const currency = fc.constantFrom('EUR', 'USD', 'GBP', 'JPY', 'KWD', 'HUF');

  it('reads back what fills the input', () => {
    fc.assert(
      fc.property(cents, currency, (value, code) => {
        expect(readPriceCents(priceInputText(value, code), code)).toEqual({ ok: true, value });
      }),
    );
  });

  it('never reads a locally written price as another amount', () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR');
    fc.assert(
      fc.property(cents, fc.constantFrom('EUR', 'GBP', 'JPY'), locale, (value, code, where) => {
        expect(readPriceCents(moneyText(value, code, where), code)).toBeOneOf([
          { ok: true, value },
          { ok: false, message: expect.stringContaining('thousands or decimals') },
        ]);
      }),
    );
  });
});
