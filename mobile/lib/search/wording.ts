import { PET_WORDS, SERVICES, UNIT_NOUN, moneyText } from '@nearpaw/domain';
import type { DayRange, PetKind, SearchHit, ServiceKind, Suggestion } from '@nearpaw/domain';
import type { AnimalGroup } from './filters';
import type { HouseholdMember } from './household';

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const caregiversText = (count: number): string =>
  count === 0 ? 'No caregivers' : countOf(count, 'caregiver');

export const listText = (words: string[], joiner = 'and'): string =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} ${joiner} ${words.at(-1)}` : words.join('');

export const animalNoun = (type: PetKind): string =>
  type === 'other' ? 'other pet' : PET_WORDS[type].label.toLowerCase();

/** `Biscuit`, `Biscuit and Miso`, `your dog`, `3 pets`. */
export function householdText(household: HouseholdMember[]): string {
  const names = household.flatMap(({ pet }) => pet?.name ?? []);
  const [first] = household;
  if (!first) return 'your pets';
  if (names.length === household.length && names.length <= 2) return listText(names);
  if (household.length > 1) return countOf(household.length, 'pet');
  return first.type === 'other' ? 'your pet' : `your ${animalNoun(first.type)}`;
}

/** `1 dog`, `2 dogs, up to 12 kg`. */
export function animalGroupText({ type, count, weightKg }: AnimalGroup): string {
  const animals = countOf(count, animalNoun(type));
  if (weightKg === undefined) return animals;
  return `${animals}, ${count > 1 ? 'up to ' : ''}${weightKg} kg`;
}

const dayText = (day: string): string =>
  new Date(day).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });

/** `10 Jun`, `10–13 Jun`, `29 Jun – 2 Jul`. */
export function datesText({ startDate, endDate }: DayRange): string {
  if (startDate === endDate) return dayText(startDate);
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${Number(startDate.slice(8))}–${dayText(endDate)}`
    : `${dayText(startDate)} – ${dayText(endDate)}`;
}

/** Spoken from the owner's side, since only owners search. */
export const serviceMeaning = (service: ServiceKind): string =>
  SERVICES[service].means.replace('the owner’s', 'your');

export const serviceLine = (service: ServiceKind): string =>
  `${serviceMeaning(service)} · per pet, per ${UNIT_NOUN[SERVICES[service].unit]}`;

/** The server knows a pet only by its type; here it has a name. */
export function suggestionText(suggestion: Suggestion, household: HouseholdMember[]): string {
  const { change, total, label } = suggestion;
  const pet = change.filter === 'pet' ? household[change.petIndex]?.pet : undefined;
  return pet ? `${total} without ${pet.name}` : label;
}

/** Both ends are rounded to about 500 m, so anything finer would be made up. */
export function distanceText(km: number): string {
  return km < 0.5 ? '< 0.5 km' : `${km < 9.95 ? km.toFixed(1) : Math.round(km)} km`;
}

/** What follows a result's rate. That is for one pet, which a whole price beside it makes plain. */
export function rateDetail({ priceFrom, quote }: SearchHit, serviceChosen: boolean): string {
  const perPet = quote ? '' : ' per pet';
  const detail = serviceChosen ? perPet : ` · ${SERVICES[priceFrom.kind].label}`;
  return ` / ${UNIT_NOUN[priceFrom.unit]}${detail}`;
}

/** A result's name: first its card's words in their order, for voice control, then the rest. */
export function hitSpeech(hit: SearchHit, serviceChosen: boolean): string {
  const { priceFrom, quote, ratingCount } = hit;
  const rate = moneyText(priceFrom.priceCents, priceFrom.currency) + rateDetail(hit, serviceChosen);
  return [
    hit.displayName,
    ratingCount ? `${hit.ratingAvg.toFixed(1)} ⭐` : 'new',
    distanceText(hit.distanceKm),
    hit.areaLabel,
    serviceChosen ? rate : `from ${rate}`,
    quote && `${moneyText(quote.totalCents, quote.currency)} total, with fee`,
    hit.sample && 'sample caregiver',
    ratingCount && countOf(ratingCount, 'review'),
    `takes ${listText(hit.petTypes.map((type) => `${animalNoun(type)}s`))}`,
  ]
    .filter(Boolean)
    .join(', ');
}
