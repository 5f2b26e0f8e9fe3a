import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { publicPoint } from '@nearpaw/domain';
import type { Listing, ListingInput, NearestPlace, ServiceKind } from '@nearpaw/domain';
import { DRAFT_FIELDS, checkDraft, draftOf, hasPrices, inCurrency } from '@/lib/listing';
import type { DraftErrors, DraftField, ListingDraft, OfferDraft } from '@/lib/listing';
import { placeAt } from '@/services/places';
import { usePhotoUploads, type PhotoUploads } from './usePhotoUploads';

const DRAFT_KEY = ['listing-draft'];

export interface ListingForm {
  values: ListingDraft;
  /** Empty until a check fails, then kept current while typing. */
  errors: DraftErrors;
  dirty: boolean;
  /** The town at the pin, and its country's currency. */
  nearby: NearestPlace | undefined;
  /** Each joins the photos as it arrives. */
  uploads: PhotoUploads;
  edit(changes: Partial<ListingDraft>): void;
  editOffer(kind: ServiceKind, changes: Partial<OfferDraft>): void;
  changeCurrency(currency: string): void;
  /** The body to save, or else the topmost field that is wrong. */
  check(published: boolean): ListingInput | DraftField;
  /** Follows the saved listing again, unless more was typed while this draft was being saved. */
  settle(): void;
  discard(): void;
}

/** Parked in the account's cache, so that it outlives a switch of role but not the session. */
function useKeptDraft(saved: ListingDraft) {
  const cache = useQueryClient();
  const [draft, setDraft] = useState(
    () => cache.getQueryData<ListingDraft | null>(DRAFT_KEY) ?? null,
  );
  const edited = draft !== null && JSON.stringify(draft) !== JSON.stringify(saved);
  useEffect(() => {
    cache.setQueryDefaults(DRAFT_KEY, { gcTime: Infinity });
    cache.setQueryData(DRAFT_KEY, edited ? draft : null);
  }, [cache, draft, edited]);
  return { draft, setDraft, edited };
}

export const hasUnsavedListing = (cache: QueryClient): boolean =>
  Boolean(cache.getQueryData(DRAFT_KEY));

/** Shows the saved listing until the first edit. From then on, no refetch touches the form. */
export function useListingForm(listing: Listing | null): ListingForm {
  const [failed, setFailed] = useState<{ published: boolean }>();
  const saved = draftOf(listing);
  const { draft, setDraft, edited } = useKeptDraft(saved);
  const typed = draft ?? saved;

  const point = typed.area && publicPoint(typed.area.point);
  const { data: nearby } = useQuery({
    queryKey: ['place-at', point],
    queryFn: point ? () => placeAt(point) : skipToken,
    placeholderData: keepPreviousData,
  });
  const values = { ...typed, currency: typed.currency ?? nearby?.currency };
  const checked = (published: boolean) => checkDraft(values, published);

  const change = (next: (now: ListingDraft) => ListingDraft): void =>
    setDraft((now) => {
      const after = next(now ?? saved);
      // A price keeps the currency that was shown beside it, wherever the pin goes next.
      return hasPrices(after) ? { ...after, currency: after.currency ?? values.currency } : after;
    });

  const uploads = usePhotoUploads((url) =>
    change((now) => ({ ...now, photoUrls: [...now.photoUrls, url] })),
  );

  return {
    values,
    nearby,
    uploads,
    errors: failed ? checked(failed.published).errors : {},
    dirty: edited || uploads.status === 'sending',
    edit: (changes) => change((now) => ({ ...now, ...changes })),
    editOffer: (kind, changes) =>
      change((now) => ({
        ...now,
        offers: { ...now.offers, [kind]: { ...now.offers[kind], ...changes } },
      })),
    changeCurrency: (currency) => change((now) => inCurrency(now, values.currency, currency)),
    check: (published) => {
      const { input, errors } = checked(published);
      setFailed(input ? undefined : { published });
      return input ?? DRAFT_FIELDS.find((field) => errors[field]) ?? 'area';
    },
    settle: () => setDraft((now) => (now === draft ? null : now)),
    discard: () => {
      setDraft(null);
      uploads.drop();
      setFailed(undefined);
    },
  };
}
