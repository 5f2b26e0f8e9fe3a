import type { Role } from '@nearpaw/domain';
import type { Dice } from '../server/src/stand-in/dice';
import { listingBody } from '../server/src/testing/listingBody';
import type { Journal } from './journal';
import { Phone, type Network } from './phone';

export interface Person {
  id: string;
  role: Role;
  petIds: string[];
  phone: Phone;
  dice: Dice;
  journal: Journal;
}

export type Step = (person: Person) => Promise<void>;

/** Odd prices, so that fees and half refunds need rounding. */
export const saveListing: Step = async ({ phone, dice }) => {
  const offers = ['boarding', 'daycare', 'walk'].map((kind) => ({
    kind,
    priceCents: dice.between(1001, 4999),
    currency: 'EUR',
  }));
  await phone.must('PUT', '/me/caregiver', listingBody({ offers }));
};

/** A new owner with two pets, or a new caregiver whom search can find. */
export async function enrol(
  network: Network,
  journal: Journal,
  dice: Dice,
  role: Role,
): Promise<Person> {
  const phone = new Phone(network);
  const deviceKey = (dice.uuid() + dice.uuid()).replaceAll('-', '');
  const { token, user } = await phone.must<{ token: string; user: { id: string } }>(
    'POST',
    '/auth/session',
    { deviceKey },
  );
  phone.token = token;
  await phone.must('PATCH', '/me', {
    displayName: `Sample ${role}`,
    city: 'Berlin',
    roles: [role],
  });
  const person: Person = { id: user.id, role, petIds: [], phone, dice, journal };
  if (role === 'caregiver') {
    const { url } = await phone.must<{ url: string }>('POST', '/me/payouts/link', {});
    await phone.must('GET', new URL(url).pathname);
    await saveListing(person);
    return person;
  }
  for (const type of ['dog', 'cat']) {
    const pet = { name: `Sample ${type}`, type, weightKg: 6 };
    person.petIds.push((await phone.must<{ id: string }>('POST', '/pets', pet)).id);
  }
  return person;
}
