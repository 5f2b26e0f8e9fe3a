import { useState } from 'react';
import { bookingInput, takesHousehold } from '@nearpaw/domain';
import type { PublicCaregiver, PublicOffer, Quote, SavedPet, Stay } from '@nearpaw/domain';
import { daysOf, keepingOwnTimes, priceWallStay, suggestPets, usualWallStay } from '@/lib/booking';
import type { BookingWish, StayErrors, WallStay } from '@/lib/booking';
import { offersInOrder } from '@/lib/offerFit';
import { chosenVisits, type AnimalGroup, type CareNeed } from '@/lib/search';
import { useNow } from './useNow';

const NO_DATES = 'Choose the dates.';
const MISFIT = 'Leave out the pets that this service doesn’t take, or choose another service.';

export interface RequestSetting {
  caregiver: PublicCaregiver;
  /** For when nothing else decides. */
  anyOffer: PublicOffer;
  pets: SavedPet[];
  need: CareNeed;
  /** The searched place's zone, in which the searched dates were priced. */
  searchedZone?: string;
}

export type RequestPart = 'pets' | 'when' | 'note';

export interface RequestForm {
  now: Date;
  offer: PublicOffer;
  chosenPets: SavedPet[];
  unsaved: AnimalGroup[];
  wall?: WallStay;
  note: string;
  stay?: Stay;
  quote?: Quote;
  errors: StayErrors & { pets?: string; note?: string };
  /** After a refused submit, the first thing that is still wrong. */
  obstacle?: string;
  chooseOffer: (offer: PublicOffer) => void;
  togglePet: (id: string) => void;
  setWall: (wall: WallStay) => void;
  setVisits: (visits: number) => void;
  setNote: (note: string) => void;
  /** Set while nothing is wrong. */
  wish?: BookingWish;
  /** Gives the first part of the form that is at fault. */
  showProblems: () => RequestPart;
}

/** The Booking Request's values, starting from the search, with the price that they come to. */
export function useRequestForm(setting: RequestSetting): RequestForm {
  const { caregiver, anyOffer, pets, need, searchedZone } = setting;
  const { offers, timeZone } = caregiver;
  const now = useNow();

  const suggested = suggestPets(need, pets);
  const [knownAtFirst] = useState(() => pets.map(({ id }) => id));
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  // A pet that is added while the form is open was added for this booking.
  const isChosen = (id: string): boolean =>
    ticks[id] ?? (suggested.petIds.includes(id) || !knownAtFirst.includes(id));
  const chosenPets = pets.filter(({ id }) => isChosen(id));

  const [kind, setKind] = useState(
    () => offersInOrder(offers, need.service, [...chosenPets, ...suggested.unsaved])[0]?.kind,
  );
  const offer = offers.find((each) => each.kind === kind) ?? anyOffer;
  const [wall, setWall] = useState(
    () => need.dates && usualWallStay(need.dates, offer.unit, timeZone, now, searchedZone),
  );
  const [ownVisits, setVisits] = useState(chosenVisits(need));
  const [note, setNote] = useState('');
  const [submitted, setSubmitted] = useState(false);

  const visits = offer.unit === 'per_visit' ? ownVisits : undefined;
  const petIds = chosenPets.map(({ id }) => id);
  const petCount = Math.max(1, petIds.length);
  const priced = wall && priceWallStay(wall, { rate: offer, timeZone, petCount, visits, now });

  const { shape } = bookingInput;
  const misfit = takesHousehold(offer, chosenPets) ? undefined : MISFIT;
  const noteError = shape.note.safeParse(note).error?.issues[0]?.message;
  const problems = {
    pets: shape.petIds.safeParse(petIds).error?.issues[0]?.message ?? misfit,
    ...(priced?.errors ?? { start: NO_DATES }),
    note: noteError,
  };
  const problem = Object.values(problems).find(Boolean);
  const stay = priced?.stay;
  const times = stay && { startAt: stay.startAt.toISOString(), endAt: stay.endAt.toISOString() };
  const wish =
    times && !problem ? { serviceOfferId: offer.id, petIds, ...times, visits, note } : undefined;

  return {
    now,
    offer,
    chosenPets,
    unsaved: suggested.unsaved,
    wall,
    note,
    stay,
    quote: priced?.quote,
    // What is merely missing is no error until the owner tries to go on.
    errors: submitted ? problems : { ...priced?.errors, pets: misfit, note: noteError },
    obstacle: submitted ? problem : undefined,
    chooseOffer: (next) => {
      setKind(next.kind);
      if (!wall || next.unit === offer.unit) return;
      const [usual, moved] = [offer, next].map(({ unit }) =>
        usualWallStay(daysOf(wall), unit, timeZone, now),
      );
      if (moved) setWall(keepingOwnTimes(moved, wall, usual));
    },
    togglePet: (id) => setTicks({ ...ticks, [id]: !isChosen(id) }),
    setWall: (next) => {
      // A number of visits belongs to the days that it was chosen for.
      if (next.start.day !== wall?.start.day || next.end.day !== wall.end.day) setVisits(undefined);
      setWall(next);
    },
    setVisits,
    setNote,
    wish,
    showProblems: () => {
      setSubmitted(true);
      return problems.pets ? 'pets' : times ? 'note' : 'when';
    },
  };
}
