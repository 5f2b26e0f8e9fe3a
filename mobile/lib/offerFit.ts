import {
  SERVICE_KINDS,
  quoteStay,
  stayForDates,
  takesAnimal,
  takesHousehold,
  type PublicOffer,
  type Quote,
  type ServiceKind,
} from '@nearpaw/domain';
import { animalNoun, chosenVisits, listText, type CareNeed, type HouseholdMember } from './search';

/** The searched service first, then those that take the household, each in the usual order. */
export function offersInOrder(
  offers: PublicOffer[],
  service: ServiceKind | undefined,
  household: HouseholdMember[],
): PublicOffer[] {
  const rank = (offer: PublicOffer): number =>
    offer.kind === service ? 0 : takesHousehold(offer, household) ? 1 : 2;
  return [...offers].sort(
    (a, b) => rank(a) - rank(b) || SERVICE_KINDS.indexOf(a.kind) - SERVICE_KINDS.indexOf(b.kind),
  );
}

/** Whom an offer leaves out and why; undefined when it takes everyone. */
export function misfitText(offer: PublicOffer, household: HouseholdMember[]): string | undefined {
  const reasons = household
    .filter((member) => !takesAnimal(offer, member))
    .map(({ type, weightKg, pet }) => {
      const kind = `${animalNoun(type)}s`;
      if (!offer.petTypes.includes(type)) return pet ? `${pet.name} (no ${kind})` : kind;
      return pet ? `${pet.name} (${weightKg} kg)` : `${kind} of ${weightKg} kg`;
    });
  return reasons.length > 0 ? `Doesn’t take ${listText([...new Set(reasons)], 'or')}` : undefined;
}

/** The whole price for the searched dates, where this is the searched service and can be had. */
export function searchedQuote(
  offer: PublicOffer,
  need: CareNeed,
  household: HouseholdMember[],
  timeZone: string,
  now: Date,
): Quote | undefined {
  if (offer.kind !== need.service || !need.dates || !takesHousehold(offer, household)) {
    return undefined;
  }
  const stay = stayForDates(need.dates, offer.unit, timeZone, now);
  const petCount = Math.max(1, household.length);
  const quote =
    stay && quoteStay({ rate: offer, stay, timeZone, petCount, visits: chosenVisits(need), now });
  return quote?.ok ? quote.value : undefined;
}
