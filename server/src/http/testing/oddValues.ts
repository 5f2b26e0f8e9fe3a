/** Spliced into valid text, and sent alone. */
// prettier-ignore
export const ODD_TEXTS = [
  '', ' ', '\0', '\n', '\ud800', '\udfff', '\u202e', '\ufeff', '\ufdfa', '🐕', 'İ', 'e\u0301', '١٢', '１２',
  "'", '"', '\\', '%', '_', ',', ':', '-', '.', '..', '../', '{}', '{"a"}', '$1', '$&', '(', '<b>',
  "'; select 1 --", 'null', 'NaN', 'Infinity', '1e309', '0x10', '-0', '4,5', '1,000', '9'.repeat(30),
  '__proto__', 'constructor', 'toString', 'dog:', 'dog:1:2', 'dog:0.01', 'other:100', 'JPY', 'KWD',
  'XXX', 'UTC', 'Pacific/Kiritimati', 'Etc/GMT+12', '+05:30', 'test_declined', 'test_capture_fails',
  'test_reply_lost', '00000000-0000-0000-0000-000000000000', '/photos/none.jpg',
  ...[40, 61, 200, 1001, 2001].flatMap((length) => ['a', '🐕', 'a ', '\ufdfa'].map((c) => c.repeat(length))),
];

// prettier-ignore
export const ODD_NUMBERS = [
  0, 1, -1, 0.1, 0.05, 1.5, 5, 50, 60, 61, 90, -90, 89.9999, 100, 101, 180, -180, 1e-320, 1e-7, 32768,
  1e9, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, -(2 ** 53) + 1, 2 ** 63, 1e21, 1e39, 1e308, -1e308,
];

// prettier-ignore
export const ODD_DAYS = [
  '0000-01-01', '1999-12-31', '2000-01-01', '2027-02-29', '2027-03-14', '2027-03-28', '2027-06-10',
  '2027-06-11', '2027-10-31', '2028-02-29', '2028-06-09', '2199-12-31', '9999-12-31',
];

// prettier-ignore
export const ODD_TIMES = [
  'T00:00:00Z', 'T02:30:00+01:00', 'T23:59:59.999Z', 'T23:59:59.9999999999-23:59', 'T00:00:00+23:59',
  'T12:00:00-16:00', 'T12:00Z', 'T23:59:60Z', 'T24:00:00Z', 'T12:00:00', `T12:00:00.${'1'.repeat(150)}Z`,
];

export const ODD_SHAPES = [null, true, false, [], {}, [[]], [null], { length: 1 }];
