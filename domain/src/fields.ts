import { z } from 'zod';

/** The outcome of reading something that a person typed or chose. */
export type Checked<T> = { ok: true; value: T } | { ok: false; message: string };

export const accept = <T>(value: T): Checked<T> => ({ ok: true, value });
export const refuse = (message: string): Checked<never> => ({ ok: false, message });

/** Lets a `Checked` reader serve as a zod transform. */
export function reading<In, Out>(
  read: (input: In) => Checked<Out>,
): (input: In, ctx: z.RefinementCtx) => Out {
  return (input, ctx) => {
    const result = read(input);
    if (result.ok) return result.value;
    ctx.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  };
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed, NFC text, measured in characters rather than UTF-16 units. */
export function textField(label: string, max: number, min = 0): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .normalize('NFC')
    .refine((text) => text.length >= min, `${label} is required.`)
    .refine((text) => [...text].length <= max, `${label} can have at most ${max} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can't be saved.`);
}

/** A whole number, given as a number or as typed digits. */
export function wholeNumberField(
  label: string,
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.union([z.number(), z.string()], message).transform(
    reading((input) => {
      const text = String(input).normalize('NFKC').trim();
      const value = /^\d+$/.test(text) ? Number(text) : NaN;
      return value >= min && value <= max ? accept(value) : refuse(message);
    }),
  );
}

export const idField = z.guid('That id is not valid.').toLowerCase();
export const idParams = z.object({ id: idField });

const inEra = (iso: string): boolean => iso >= '2000' && iso < '2200';

export const instantField = z.iso
  .datetime({ offset: true, error: 'Give times as ISO 8601 with an offset.' })
  .refine(inEra, 'The year must be from 2000 to 2199.');

export const dayField = z.iso
  .date('Give dates as YYYY-MM-DD.')
  .refine(inEra, 'The year must be from 2000 to 2199.');

export const pageQuery = z.object({
  cursor: z.string().max(300, 'That cursor is not valid.').optional(),
  limit: wholeNumberField('The limit', 1, 100).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** An address from `POST /photos`; the server also checks whose it is. */
export const photoUrlField = textField('The photo address', 300, 1);
