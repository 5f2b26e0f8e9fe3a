export type Outcome = { ok: true } | { ok: false; message: string };

interface Call {
  /** Chosen and stored by us first. A repeated id takes effect once and gets the same outcome. */
  id: string;
}

interface Money {
  /** The booking's id, under which the processor files the movement. */
  reference: string;
  amountCents: number;
  currency: string;
}

/** Opens a charge, which later calls name by this call's id. */
export type CardCall = Call & Money & { paymentMethod: string };
export type ChargeCall = Call & { chargeId: string };
type PayoutCall = Call & Money & { accountId: string };

/** What the processor's own books say about one reference. */
export interface ProcessorBooks {
  heldCents: number;
  capturedCents: number;
  refundedCents: number;
  paidOutCents: number;
}

/**
 * A card processor. A method that moves money gives a definite outcome, whose message is fit to
 * show, or throws: the call may then have taken effect, and is settled by making it again.
 * Never call one inside a database transaction.
 */
export interface CardProcessor {
  /** True when no real money moves. */
  readonly isStandIn: boolean;
  /** Holds the amount on the card. */
  authorize(call: CardCall): Promise<Outcome>;
  /** Takes all of a hold. */
  capture(call: ChargeCall): Promise<Outcome>;
  /** Gives up a hold. */
  release(call: ChargeCall): Promise<Outcome>;
  /** Holds and takes in one step. */
  charge(call: CardCall): Promise<Outcome>;
  /** Returns part or all of what one charge took. */
  refund(call: ChargeCall & { amountCents: number }): Promise<Outcome>;
  payOut(call: PayoutCall): Promise<Outcome>;
  /** A page on which the account is set up. `origin` is this server's address. */
  payoutLink(accountId: string, origin: string): Promise<string>;
  isPayoutReady(accountId: string): Promise<boolean>;
  /** The books for each reference, in the same order. */
  books(references: string[]): Promise<ProcessorBooks[]>;
}
