import { accept, refuse, type Checked } from './fields';
import { MAX_PRICE_CENTS, currencyDecimals, moneyText } from './money';

const MAX_LENGTH = 40;
const NOT_A_PRICE = 'Enter the price as a number, such as 25.';

/** Thousands, in threes or the Indian way, with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** One separator before exactly three digits: thousands to some people, decimals to others. */
const TWO_READINGS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/** `US$`, `kr.` and `Euros` become `us$`, `kr` and `euro`. */
const bareSign = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\d\s.,]/g, '')
    .replace(/(?<=\p{L}{3})s$/u, '');

function isSignOf(currency: string, sign: string): boolean {
  const written = (currencyDisplay: 'symbol' | 'narrowSymbol' | 'name'): string =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).format(2);
  const narrow = written('narrowSymbol');
  const noun = written('name').split(' ').pop() ?? currency;
  const country = currency.slice(0, 2);
  return [currency, written('symbol'), narrow, country + narrow, narrow + country, noun]
    .map(bareSign)
    .includes(bareSign(sign));
}

function splitAmount(
  amount: string,
  decimals: number,
): Checked<{ whole: string; fraction: string }> {
  const [, head, separator, tail] = TWO_READINGS.exec(amount) ?? [];
  if (head && tail && decimals > 0) {
    // A point and three decimals is how dinars are always written.
    if (decimals === 3 && separator === '.') return accept({ whole: head, fraction: tail });
    const small = `${head}.${tail.slice(0, decimals)}`;
    return refuse(`${amount} could mean thousands or decimals. Write ${head}${tail} or ${small}.`);
  }
  if (GROUPED.test(amount)) return accept({ whole: amount.replace(/\D/g, ''), fraction: '' });

  const [, whole = amount, point, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(amount) ?? [];
  const wellFormed = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(point ?? ''));
  return wellFormed ? accept({ whole: whole.replace(/\D/g, ''), fraction }) : refuse(NOT_A_PRICE);
}

/** Reads `19,99`, `$19.99`, `1 200` or `1.200,50` as minor units of a currency. */
export function readPriceCents(input: string, currency: string): Checked<number> {
  const text = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (text.length > MAX_LENGTH) return refuse(NOT_A_PRICE);
  // The point of `kr.50` belongs to the sign, and `19,-` is a whole price.
  const parts = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d., '’]*\d)?)(?:[.,][-–]?)?(\D*)$/u.exec(text);
  if (!parts) return refuse(NOT_A_PRICE);
  const [, before = '', amount = '', after = ''] = parts;
  if (/[-−–]/.test(before)) return refuse('The price must be more than 0.');

  const stranger = [before, after].find((sign) => bareSign(sign) && !isSignOf(currency, sign));
  if (stranger) {
    return refuse(`Prices here are in ${currency}, not “${stranger.trim()}”. Enter the number.`);
  }

  const decimals = currencyDecimals(currency);
  const digits = splitAmount(amount, decimals);
  if (!digits.ok) return digits;
  const fraction = digits.value.fraction.replace(/0+$/, '');
  if (fraction.length > decimals) {
    return refuse(`${currency} prices have ${decimals ? `at most ${decimals}` : 'no'} decimals.`);
  }

  const cents = Number(digits.value.whole + fraction.padEnd(decimals, '0'));
  if (cents === 0) return refuse('The price must be more than 0.');
  return cents > MAX_PRICE_CENTS
    ? refuse(`The price can be at most ${moneyText(MAX_PRICE_CENTS, currency, 'en')}.`)
    : accept(cents);
}

/** Text to fill a price input with: `30` or `19.99`. `readPriceCents` reads it back exactly. */
export function priceInputText(cents: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  const scale = 10 ** decimals;
  const whole = String(Math.floor(cents / scale));
  return cents % scale === 0 ? whole : `${whole}.${String(cents % scale).padStart(decimals, '0')}`;
}
