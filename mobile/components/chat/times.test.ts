import { clockText, dayText, whenText } from './times';

it('counts days on the calendar, not in hours', () => {
  const now = new Date(2027, 0, 1, 0, 5);
  const justNow = new Date(2027, 0, 1, 0, 1);
  expect(dayText(justNow, now)).toBe('Today');
  expect(whenText(justNow, now)).toBe(clockText(justNow));
  expect(whenText(new Date(2026, 11, 31, 23, 59), now)).toBe('Yesterday');
  expect(dayText(new Date(2026, 11, 31, 0, 0), now)).toBe('Yesterday');
  expect(dayText(new Date(2026, 11, 30, 23, 59), now)).toMatch(/2026/);
});
