import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { CardProcessor } from '../payments/processor';

export interface ContractSubject {
  processor: CardProcessor;
  workingCard: string;
  declinedCard: string;
  /** Completes the set-up behind a payout link. */
  finishSetup(url: string): Promise<unknown>;
}

const OK = { ok: true };
const DECLINED = { ok: false, message: expect.stringMatching(/\w/) };
const EMPTY = { heldCents: 0, capturedCents: 0, refundedCents: 0, paidOutCents: 0 };

/** What every adapter must do. Call it inside a test file, with the adapter's test mode. */
export function processorContract(subject: () => ContractSubject): void {
  function fresh() {
    const { processor, workingCard } = subject();
    const money = { reference: randomUUID(), amountCents: 1000, currency: 'EUR' };
    const card = { ...money, id: randomUUID(), paymentMethod: workingCard };
    return {
      processor,
      money,
      card,
      onCharge: (amountCents = 0) => ({ id: randomUUID(), chargeId: card.id, amountCents }),
      expectBooks: async (books: object) =>
        expect(await processor.books([money.reference])).toEqual([{ ...EMPTY, ...books }]),
    };
  }
  const thrice = async (call: () => Promise<unknown>) =>
    expect([...(await Promise.all([call(), call()])), await call()]).toEqual([OK, OK, OK]);

  test('a repeated id takes effect once, also when the calls are concurrent', async () => {
    const { processor, card, onCharge, expectBooks } = fresh();
    const [capture, refund] = [onCharge(), onCharge(300)];
    await thrice(() => processor.authorize(card));
    await expectBooks({ heldCents: 1000 });
    await thrice(() => processor.capture(capture));
    await thrice(() => processor.refund(refund));
    await expectBooks({ capturedCents: 1000, refundedCents: 300 });
  });

  test('a decline has a message, moves nothing and is given again', async () => {
    const { processor, card, expectBooks } = fresh();
    const call = { ...card, paymentMethod: subject().declinedCard };
    expect([await processor.authorize(call), await processor.authorize(call)]).toEqual([
      DECLINED,
      DECLINED,
    ]);
    await expectBooks({});
  });

  test('a released hold can’t be captured', async () => {
    const { processor, card, onCharge, expectBooks } = fresh();
    await processor.authorize(card);
    expect(await processor.release(onCharge())).toEqual(OK);
    expect(await processor.capture(onCharge())).toEqual(DECLINED);
    await expectBooks({});
  });

  test('each charge is refunded apart, and never beyond what it took', async () => {
    const { processor, card, onCharge, expectBooks } = fresh();
    await thrice(() => processor.charge(card));
    await processor.charge({ ...card, id: randomUUID() });
    expect(await processor.refund(onCharge(600))).toEqual(OK);
    expect(await processor.refund(onCharge(401))).toEqual(DECLINED);
    await expectBooks({ capturedCents: 2000, refundedCents: 600 });
  });

  test('an account is paid only once it is set up', async () => {
    const { processor, money, expectBooks } = fresh();
    const payout = { ...money, id: randomUUID(), accountId: randomUUID() };
    const url = await processor.payoutLink(payout.accountId, 'http://127.0.0.1');
    expect(await processor.payOut({ ...payout, id: randomUUID() })).toEqual(DECLINED);
    await subject().finishSetup(url);
    expect(await processor.isPayoutReady(payout.accountId)).toBe(true);
    await thrice(() => processor.payOut(payout));
    await expectBooks({ paidOutCents: 1000 });
  });
}
