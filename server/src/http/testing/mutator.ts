import type { Dice } from '../../stand-in/dice';
import { writeCursor } from '../paging';
import { ODD_DAYS, ODD_NUMBERS, ODD_SHAPES, ODD_TEXTS, ODD_TIMES } from './oddValues';
import type { Call, Schema } from './operations';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Spoils valid input a little at a time, so that much of it gets past the first checks. */
export class Mutator {
  constructor(
    private readonly dice: Dice,
    /** Ids that exist, to be put where they don't belong. */
    private readonly realIds: string[],
  ) {}

  private anyOf<Value>(...makers: (() => Value)[]): Value {
    return this.dice.pick(makers)();
  }

  private instant = (): string => this.dice.pick(ODD_DAYS) + this.dice.pick(ODD_TIMES);
  private text = (): string => this.dice.pick(ODD_TEXTS);
  private number = (): number => this.dice.pick(ODD_NUMBERS);
  private id = (): string => this.dice.pick(this.realIds);
  private anything = (): unknown =>
    this.anyOf<unknown>(this.text, this.number, this.id, () => this.dice.pick(ODD_SHAPES));

  /** Cursors are opaque in the schemas, so they are forged in the shapes that the lists use. */
  private cursor(): string {
    const key = (): unknown =>
      this.anyOf<unknown>(this.number, this.instant, () => this.dice.pick(ODD_DAYS));
    const keys = (count: number): unknown[] => Array.from({ length: count }, this.number);
    return writeCursor(
      this.anyOf<unknown>(
        this.number,
        () => [key(), this.id()],
        () => [...keys(this.dice.between(1, 3)), this.id()],
        () => [this.anything(), this.anything()],
      ),
    );
  }

  private splice(text: string): string {
    const at = this.dice.between(0, text.length);
    return text.slice(0, at) + this.text() + text.slice(at + this.dice.between(0, 2));
  }

  bytes(valid: Buffer): Buffer {
    const at = this.dice.between(0, valid.length - 1);
    if (this.dice.chance(0.3)) return valid.subarray(0, at);
    return Buffer.from(valid).fill(this.dice.between(0, 255), at, Math.min(at + 2, valid.length));
  }

  /** A value at or just past the edges of what the schema allows. */
  private edge(schema: Schema, valid: unknown): unknown {
    const { minimum, maximum, maxLength, format } = schema;
    const nudge = this.dice.between(-1, 1);
    if (schema.enum) return this.dice.pick(schema.enum);
    if (format === 'date') return this.dice.pick(ODD_DAYS);
    if (format === 'date-time') return this.instant();
    if (format === 'uuid') return this.id();
    if (maximum !== undefined) return this.dice.pick([minimum ?? 0, maximum]) + nudge;
    const type = this.dice.pick([schema.type].flat());
    if (type === 'number') return this.number();
    if (type === 'boolean') return nudge > 0;
    if (maxLength && nudge > 0) return '9'.repeat(maxLength);
    return typeof valid === 'string' && nudge ? this.splice(valid) : this.text();
  }

  value(schema: Schema, valid: unknown): unknown {
    const { properties, items } = schema;
    if (Buffer.isBuffer(valid)) return this.bytes(valid);
    if (schema.anyOf) return this.value(this.dice.pick(schema.anyOf), valid);
    if (this.dice.chance(properties ? 0.03 : 0.2)) return this.anything();
    if (properties) {
      const [name, field] = this.dice.pick(Object.entries(properties));
      const record = isRecord(valid) ? valid : {};
      if (name in record && this.dice.chance(0.08)) return { ...record, [name]: undefined };
      const forged = name === 'cursor' && this.dice.chance(0.9);
      return { ...record, [name]: forged ? this.cursor() : this.value(field, record[name]) };
    }
    if (!items) return this.edge(schema, valid);
    const list: unknown[] = Array.isArray(valid) ? valid : [];
    return this.anyOf(
      () => [this.value(items, list[0]), ...list.slice(1)],
      () => [...list, this.value(items, list[0])],
      () => Array((schema.maxItems ?? 20) + this.dice.between(0, 1)).fill(list[0]),
    );
  }

  /** Text that is not the JSON that it should be. */
  json(valid: string): string {
    return this.anyOf(
      () => valid.slice(0, this.dice.between(0, valid.length)),
      () => this.splice(valid),
      () => valid.replace('{', '{"__proto__":{"roles":1},'),
      () => valid.replace(/:[^,}]*/, `:${'['.repeat(20_000)}${']'.repeat(20_000)}`),
      () => valid.replace(/:[^,}]*/, ':1e999'),
      () => valid.padEnd(70_000),
    );
  }

  /** Spoils what is around the input: its encoding, headers, address or method. */
  envelope(call: Call): Call {
    const header = (name: string, values: string[]) => (): Call => ({
      ...call,
      headers: { ...call.headers, [name]: this.dice.pick(values) },
    });
    const body = this.json(typeof call.body === 'string' ? call.body : '{"a":1}');
    return this.anyOf<Call>(
      () => ({ ...call, body, headers: { 'content-type': 'application/json', ...call.headers } }),
      () => ({ ...call, url: call.url + this.dice.pick(['%', '%ff', '%00', '/', '?a[]=%', '&=']) }),
      () => ({ ...call, method: this.dice.pick(['GET', 'PUT', 'OPTIONS'] as const) }),
      header('content-type', ['text/plain', 'image/png', ';', 'application/json; charset=utf-16']),
      header('content-length', ['0', '3', '99999999999']),
      header('authorization', ['Bearer', 'Basic a', 'Bearer ÿ', `Bearer ${'a'.repeat(5000)}`]),
      header('host', ['', 'a b', '[', 'a:b:c', 'ÿ']),
    );
  }
}
