import { auditBooks } from '../payments/audit';
import type { Settings } from '../settings';
import { setUpMarketplace } from './marketplace';

/** The operator's check that the money adds up. Any fault makes the command fail. */
export async function checkBooks(settings: Settings): Promise<void> {
  const { context } = await setUpMarketplace(settings);
  const tally = { checked: 0, wrong: 0, unsettled: 0 };
  try {
    for await (const { bookingId, unsettled, faults } of auditBooks(context)) {
      tally.checked += 1;
      tally.wrong += Number(faults.length > 0);
      tally.unsettled += Number(unsettled);
      for (const fault of faults) console.log(`${bookingId} ${fault}`);
      if (unsettled) console.log(`${bookingId} is waiting for the processor`);
    }
  } finally {
    await context.database.close();
  }
  console.log(`${tally.checked} bookings: ${tally.wrong} wrong, ${tally.unsettled} unsettled.`);
  if (tally.wrong > 0) process.exitCode = 1;
}
