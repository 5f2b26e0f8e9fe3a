import { PET_TYPES, SERVICE_KINDS, toGrams } from '@nearpaw/domain';
import type { Animal, PetKind, PetLimits, ServiceKind } from '@nearpaw/domain';

/*
 * A 64-bit word holds a 12-bit lane for each service, so that one subtraction tests all five
 * offers. A lane's top bit is its flag, which stays set unless the subtraction borrows from it.
 * A set of services is a word of flags.
 *
 *   refused     bits 0-5: the pet types that the offer doesn't take; bit 6: there is no offer
 *   gramsLow    the flag, and the low 11 bits of the offer's weight limit
 *   gramsHigh   the flag, and the remaining bits
 *
 * Stored rows depend on this layout, and on the order of PET_TYPES and SERVICE_KINDS.
 */
const LANE_BITS = 12;
const FLAG_BIT = LANE_BITS - 1;
const FLAG = 1 << FLAG_BIT;
const NO_OFFER = 1 << PET_TYPES.length;

const pack = (laneOf: (service: ServiceKind) => number): bigint =>
  SERVICE_KINDS.reduce(
    (word, service, lane) => word | (BigInt(laneOf(service)) << BigInt(lane * LANE_BITS)),
    0n,
  );

const typeBits = (holds: (type: PetKind) => boolean): number =>
  PET_TYPES.reduce((bits, type, bit) => (holds(type) ? bits | (1 << bit) : bits), 0);

export const serviceSet = (holds: (service: ServiceKind) => boolean): bigint =>
  pack((service) => (holds(service) ? FLAG : 0));

export const EVERY_SERVICE = serviceSet(() => true);

export const holdsService = (services: bigint, service: ServiceKind): boolean =>
  (services & (BigInt(FLAG) << BigInt(SERVICE_KINDS.indexOf(service) * LANE_BITS))) !== 0n;

export function packLimits(
  limitsOf: (service: ServiceKind) => PetLimits | undefined,
): Record<'refused' | 'gramsHigh' | 'gramsLow', bigint> {
  const grams = (service: ServiceKind): number => toGrams(limitsOf(service)?.maxWeightKg ?? 0);
  return {
    refused: pack((service) => {
      const limits = limitsOf(service);
      return limits ? typeBits((type) => !limits.petTypes.includes(type)) : NO_OFFER;
    }),
    gramsHigh: pack((service) => FLAG | (grams(service) >> FLAG_BIT)),
    gramsLow: pack((service) => FLAG | (grams(service) % FLAG)),
  };
}

/** What a household asks of an offer, repeated in every lane. */
export type Needs<Word = bigint> = Record<'types' | 'high' | 'low', Word>;

export function packNeeds(household: Animal[]): Needs {
  const types = typeBits((type) => household.some((animal) => animal.type === type));
  const grams = toGrams(Math.max(0, ...household.map(({ weightKg = 0 }) => weightKg)));
  return {
    types: pack(() => types | NO_OFFER),
    // One too many, which the flag of the low half gives back when that half didn't borrow.
    high: pack(() => (grams >> FLAG_BIT) + 1),
    low: pack(() => grams % FLAG),
  };
}

/** SQL: those of the set `among` whose offer takes the household. */
export const takersSql = ({ types, high, low }: Needs<string>, among: string): string => `(
  (${EVERY_SERVICE} - (refused & ${types}))
  & (grams_high - ${high} + (((grams_low - ${low}) & ${EVERY_SERVICE}) >> ${FLAG_BIT}))
  & ${among})`;

export const holdsServiceSql = (services: string, service: ServiceKind): string =>
  `${services} & ${serviceSet((kind) => kind === service)}::int8 <> 0::int8`;

/** SQL: whether any offer of the set `services` takes a pet type. `refused` may have flags set. */
export const takesTypeSql = (refused: string, services: string, type: PetKind): string =>
  `(${refused} << ${FLAG_BIT - PET_TYPES.indexOf(type)}) & ${services} <> ${services}`;
