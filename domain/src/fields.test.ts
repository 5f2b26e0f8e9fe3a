import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { dayField, idField, instantField, pageQuery, textField, wholeNumberField } from './fields';

const problem = (field: z.ZodType, input: unknown) =>
  field.safeParse(input).error?.issues[0]?.message;

describe('textField', () => {
  const name = textField('Name', 3, 1);

  it('trims and composes accents', () => {
    expect(name.parse('  Zoe\u0308 ')).toBe('Zoë');
  });

  it('counts characters, not UTF-16 units', () => {
    expect(name.parse('🐕🐈🐇')).toBe('🐕🐈🐇');
    expect(problem(name, 'abcd')).toBe('Name can have at most 3 characters.');
  });

  it.each([undefined, null, '', '   ', 7])('asks for it when given %j', (input) => {
    expect(problem(name, input)).toBe('Name is required.');
  });

  it.each(['a\0', 'a\ud83d'])('refuses %j, which the database cannot hold', (input) => {
    expect(problem(name, input)).toContain("can't be saved");
  });
});

describe('wholeNumberField', () => {
  const years = wholeNumberField('Years', 0, 60);

  it('reads numbers and typed digits', () => {
    expect([0, ' 7 ', '６０'].map((input) => years.parse(input))).toEqual([0, 7, 60]);
  });

  it.each([-1, 61, 1.5, '', '1e1', '0x10', null, true])('refuses %j', (input) => {
    expect(problem(years, input)).toBe('Years must be a whole number from 0 to 60.');
  });
});

it('lower-cases ids, so that they compare equal', () => {
  const id = '0a1b2c3d-0000-4000-8000-00000000000f';
  expect(idField.parse(id.toUpperCase())).toBe(id);
  expect(problem(idField, '12')).toBe('That id is not valid.');
});

it('takes only real dates, and times with an offset', () => {
  expect(dayField.parse('2028-02-29')).toBe('2028-02-29');
  expect(problem(dayField, '2027-02-29')).toContain('YYYY-MM-DD');
  expect(problem(dayField, '9999-01-01')).toContain('2000 to 2199');
  expect(problem(instantField, '2027-06-10T10:00:00+02:00')).toBeUndefined();
  expect(problem(instantField, '2027-06-10T10:00:00')).toContain('with an offset');
});

it('pages by 20, and by at most 100', () => {
  expect(pageQuery.parse({})).toEqual({ limit: 20 });
  expect(problem(pageQuery, { limit: '101' })).toContain('from 1 to 100');
});
