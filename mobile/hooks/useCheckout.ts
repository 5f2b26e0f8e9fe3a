import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Booking, ServiceKind } from '@nearpaw/domain';
import { RequestError } from '@/lib/api';
import type { BookingWish, Checkout } from '@/lib/booking';
import { makeDraft, payDraft } from '@/services/bookings';
import { keepCheckout, readKeptCheckout } from '@/services/keptCheckout';
import { bookingKey } from './useBookings';
import { useAccountId } from './useSession';

const NEW_PRICE = 'The price has changed. Check the new total, then pay again.';

/** The server has dropped the draft, or will no longer take payment for it. */
const DRAFT_IS_DEAD = [404, 409];
/** After any other failure, the card may have been authorised. */
const NOTHING_HELD = [400, 402, ...DRAFT_IS_DEAD];

const failedWith = (error: unknown, statuses: number[]): boolean =>
  error instanceof RequestError && statuses.includes(error.status ?? 0);

export interface CheckoutFlow {
  checkout: Checkout | null;
  sheetOpen: boolean;
  /** Makes a draft and opens the sheet. */
  begin: (wish: BookingWish, service: ServiceKind) => void;
  /** Opens the sheet on the payment whose outcome is unknown. */
  resume: () => void;
  close: () => void;
  pay: (paymentMethod: string) => void;
  drafting: boolean;
  paying: boolean;
  /** Why this very wish could not be drafted. */
  draftErrorFor: (wish?: BookingWish) => Error | null;
  payError: Error | null;
}

/**
 * One owner's checkout with one caregiver. A payment is written to the device before it is sent, and
 * no other draft is made until its outcome is known, so no retry can end in a second booking.
 */
export function useCheckout(caregiverId: string, onPaid: (booking: Booking) => void): CheckoutFlow {
  const cache = useQueryClient();
  const name = `${useAccountId()}.${caregiverId}`;
  const queryKey = ['checkout', name];
  const [sheetOpen, setSheetOpen] = useState(false);
  const kept = useQuery({ queryKey, queryFn: () => readKeptCheckout(name), staleTime: 'static' });
  const checkout = kept.data ?? null;

  const remember = (next: Checkout | null): Promise<void> => {
    cache.setQueryData(queryKey, next);
    return keepCheckout(name, next);
  };

  const payOnce = async (current: Checkout, method: string): Promise<Booking> => {
    await remember({ ...current, unsettledMethod: method });
    return payDraft(current.draft.id, method).catch(async (error: unknown) => {
      if (failedWith(error, NOTHING_HELD)) {
        await remember({ ...current, unsettledMethod: undefined });
      }
      throw error;
    });
  };

  const payAfresh = async (lapsed: Checkout, method: string): Promise<Booking> => {
    const draft = await makeDraft(lapsed.wish);
    const remade = { ...lapsed, draft, unsettledMethod: undefined };
    await remember(remade);
    const { totalCents, currency } = lapsed.draft;
    if (draft.totalCents !== totalCents || draft.currency !== currency) throw new Error(NEW_PRICE);
    return payOnce(remade, method);
  };

  const payment = useMutation({
    mutationKey: queryKey,
    mutationFn: ({ current, method }: { current: Checkout; method: string }) =>
      payOnce(current, method).catch((error: unknown) => {
        if (failedWith(error, DRAFT_IS_DEAD)) return payAfresh(current, method);
        throw error;
      }),
    onSuccess: (booking) => {
      cache.setQueryData(bookingKey(booking.id), booking);
      return remember(null);
    },
  });

  const drafting = useMutation({
    mutationKey: queryKey,
    mutationFn: async (order: Omit<Checkout, 'draft'>) =>
      remember({ ...order, draft: await makeDraft(order.wish) }),
    onSuccess: () => {
      payment.reset();
      setSheetOpen(true);
    },
  });

  // Asked of the cache, since a second tap can come before the first has been rendered.
  const isBusy = (): boolean => cache.isMutating({ mutationKey: queryKey }) > 0;

  return {
    checkout,
    sheetOpen,
    begin: (wish, service) => {
      if (!isBusy()) drafting.mutate({ wish, service });
    },
    resume: () => setSheetOpen(true),
    close: () => setSheetOpen(false),
    pay: (chosen) => {
      if (!checkout || isBusy()) return;
      const method = checkout.unsettledMethod ?? chosen;
      payment.mutate({ current: checkout, method }, { onSuccess: onPaid });
    },
    drafting: drafting.isPending || kept.isPending,
    paying: payment.isPending,
    draftErrorFor: (wish) =>
      JSON.stringify(wish) === JSON.stringify(drafting.variables?.wish) ? drafting.error : null,
    payError: payment.error,
  };
}
