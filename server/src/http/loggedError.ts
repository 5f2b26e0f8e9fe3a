import { isOutage } from '../db/outage';

/** Fields that name parts of our code and schema. A statement's text has only placeholders. */
const NAMING_FIELDS = ['code', 'syscall', 'query', 'table', 'column', 'constraint', 'routine'];
const MAX_INNER_ERRORS = 5;

export interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/**
 * The messages of libraries repeat their input: drizzle's lists every parameter. Only ours and the
 * language's are kept, without what they quote.
 */
function safeMessage(error: Error): string {
  if (isOutage(error)) return 'The database can’t be reached.';
  const isPlain = [Error, TypeError, ReferenceError, AggregateError].some(
    (type) => error.constructor === type,
  );
  return isPlain && !('code' in error) ? error.message.replace(/['"].*['"]/s, '…') : '';
}

const framesOf = ({ stack = '', message }: Error): string =>
  stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim())
    .join('\n');

/** What may be logged of an error: its kind and place, never the values that it was about. */
export function loggedError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const inner = error instanceof AggregateError ? error.errors : [error.cause].filter(Boolean);
  return {
    type: error.constructor.name,
    message: safeMessage(error),
    ...Object.fromEntries(NAMING_FIELDS.map((field) => [field, Reflect.get(error, field)])),
    stack: isOutage(error) ? '' : framesOf(error),
    ...(inner.length > 0 && { causes: inner.slice(0, MAX_INNER_ERRORS).map(loggedError) }),
  };
}
