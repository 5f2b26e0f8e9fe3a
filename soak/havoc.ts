import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { progress } from '../bench/kit/report';
import { inTurn, type Dice } from '../server/src/stand-in/dice';
import type { LocalPostgres } from '../server/src/testing/localPostgres';
import type { Flight, Work } from './fleet';
import type { Network } from './phone';

const KILLS = 20;
const CALM_MS = 1_500;
const DATABASE_DOWN_MS = 1_500;

const COMMON: Work[] = ['payment', 'accept', 'message', 'release or refund', 'change'];
const AIMS: Work[] = [...COMMON, 'deletion', ...COMMON, 'photo', ...COMMON, 'deletion'];

/** Settles at a chance moment in the life of some work of this kind. */
async function catchInFlight({ fleet, abandon }: Network, dice: Dice, work: Work): Promise<Flight> {
  for (;;) {
    const [flight] = (await once(fleet, work, { signal: abandon })) as [Flight];
    await sleep(dice.fraction() * flight.usualMs);
    if (!flight.landed) return flight;
  }
}

/** Kills servers, and halfway crashes the database. Gives the time for which that was felt. */
export async function wreakHavoc(
  network: Network,
  postgres: LocalPostgres,
  dice: Dice,
): Promise<{ from: number; to: number }> {
  const { fleet, abandon, count } = network;
  const calm = (): Promise<void> => sleep(CALM_MS, undefined, { signal: abandon });
  const outage = { from: 0, to: 0 };
  for (let kills = 0; kills < KILLS; kills += 1) {
    await calm();
    if (kills === KILLS / 2) {
      await catchInFlight(network, dice, 'accept');
      progress('restarting the database');
      outage.from = Date.now();
      await postgres.restart(() => sleep(DATABASE_DOWN_MS));
      count('database restarts');
      await calm();
      outage.to = Date.now();
    }
    const work = inTurn(AIMS, kills);
    await fleet.kill((await catchInFlight(network, dice, work)).server);
    progress(`kill ${kills + 1} of ${KILLS}, during: ${work}`);
    count('kills');
    await fleet.add();
  }
  return outage;
}
