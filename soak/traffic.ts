import { setTimeout as sleep } from 'node:timers/promises';
import type { Role } from '@nearpaw/domain';
import { Dice } from '../server/src/stand-in/dice';
import { actOn, request } from './bookingSteps';
import type { Journal } from './journal';
import { addPhoto, chat, leaveForGood, moveBlockedDay, readNotifications } from './otherSteps';
import { enrol, saveListing, type Step } from './person';
import type { Network } from './phone';

const SEATS = [...Array<Role>(4).fill('caregiver'), ...Array<Role>(8).fill('owner')];
const MAX_STEPS_PER_SEAT = 1_500;
const PAUSE_MS = [50, 350] as const;

const weighted = (...steps: [weight: number, Step][]): Step[] =>
  steps.flatMap(([weight, step]) => Array<Step>(weight).fill(step));

const EITHER = weighted(
  [25, chat],
  [20, actOn('upcoming', 1)],
  [8, readNotifications],
  [1, addPhoto],
  [1, leaveForGood],
);
const STEPS: Record<Role, Step[]> = {
  owner: [...EITHER, ...weighted([30, request], [5, actOn('requests', 1)])],
  caregiver: [
    ...EITHER,
    ...weighted([40, actOn('requests', 3)], [3, saveListing], [3, moveBlockedDay]),
  ],
};

/**
 * Keeps each seat busy until `enough`, and lets the steps under way finish. Whoever deletes their
 * account makes way for someone new. The seed fixes the dice, though not who wins a race.
 */
export function driveTraffic(
  network: Network,
  journal: Journal,
  seed: string,
  enough: AbortSignal,
): Promise<void>[] {
  return SEATS.map(async (role, seat) => {
    const dice = new Dice(`${seed} ${seat}`);
    let person = await enrol(network, journal, dice, role);
    for (let steps = 0; steps < MAX_STEPS_PER_SEAT && !enough.aborted; steps += 1) {
      await dice.pick(STEPS[role])(person);
      if (journal.deletedUserIds.includes(person.id)) {
        person = await enrol(network, journal, dice, role);
      }
      await sleep(dice.between(...PAUSE_MS));
    }
    person.phone.hangUp();
  });
}
