import { SERVICE_KINDS, listingInput, publicPoint, readPriceCents } from '@nearpaw/domain';
import type { ListingInput, ServiceKind } from '@nearpaw/domain';
import { offerPetTypes, type ListingDraft } from './draft';

const OFFER_PARTS = ['priceCents', 'petTypes', 'maxWeightKg'] as const;

/** Every place that can show an error, from the top of the form down. */
export const DRAFT_FIELDS = [
  'area',
  'petTypes',
  'maxWeightKg',
  'offers',
  'currency',
  ...SERVICE_KINDS.flatMap((kind) => OFFER_PARTS.map((part) => `${kind}.${part}` as const)),
  'experienceYears',
  'bio',
] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];
export type DraftErrors = Partial<Record<DraftField, string>>;

function fieldAt([name, index, part]: PropertyKey[], kinds: ServiceKind[]): DraftField {
  const field = name === 'offers' ? `${kinds[Number(index)]}.${String(part)}` : name;
  return DRAFT_FIELDS.find((known) => known === field) ?? (name === 'offers' ? 'offers' : 'area');
}

/** Reads the typed prices, then checks everything with the server's own schema. */
export function checkDraft(
  draft: ListingDraft,
  published: boolean,
): { input?: ListingInput; errors: DraftErrors } {
  const { area, currency } = draft;
  const kinds = SERVICE_KINDS.filter((kind) => draft.offers[kind].offered);
  const errors: DraftErrors = {};
  if (!area) errors.area = 'Type a town and choose it from the list, or use your location.';
  if (published && kinds.length === 0) {
    errors.offers = 'A published listing needs at least one service.';
  }
  if (!currency && kinds.length > 0) errors.currency = 'Choose the currency of your prices.';

  const offers = kinds.map((kind) => {
    const offer = draft.offers[kind];
    const price = currency === undefined ? undefined : readPriceCents(offer.price, currency);
    if (price?.ok === false) errors[`${kind}.priceCents`] = price.message;
    return {
      kind,
      currency,
      // An unread price has its error already. Standing in for it lets the limits be checked too.
      priceCents: price?.ok ? price.value : 1,
      petTypes: offer.narrowed && offer.petTypes ? offerPetTypes(offer, draft.petTypes) : null,
      maxWeightKg: (offer.narrowed && offer.maxWeightKg.trim()) || null,
    };
  });

  const { data, error } = listingInput.safeParse({
    ...draft,
    published,
    // The exact position never leaves the phone.
    ...(area && publicPoint(area.point)),
    areaLabel: area?.name,
    offers,
  });
  for (const { path, message } of error?.issues ?? []) errors[fieldAt(path, kinds)] ??= message;
  return { input: Object.keys(errors).length === 0 ? data : undefined, errors };
}
