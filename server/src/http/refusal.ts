import type { Checked } from '@nearpaw/domain';

/** The statuses with which the API turns a request down, by what they mean. */
const STATUS = {
  badInput: 400,
  noSession: 401,
  cardError: 402,
  wrongParty: 403,
  missing: 404,
  wrongState: 409,
  tooLarge: 413,
  tooFast: 429,
  /** The card processor has not answered yet. Asking again is safe. */
  notYetKnown: 503,
  unavailable: 503,
} as const;

export const DATABASE_AWAY = 'Nearpaw can’t reach its database just now. Please try again shortly.';

/** A request that we turn down. The message is shown to the user as it is. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(reason: keyof typeof STATUS, message: string) {
    super(message);
    this.statusCode = STATUS[reason];
  }
}

export function orRefuse<Value>(checked: Checked<Value>): Value {
  if (!checked.ok) throw new Refusal('badInput', checked.message);
  return checked.value;
}
