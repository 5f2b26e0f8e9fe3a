import type { NotificationKind, PushToggles } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { writeAs } from '../accounts/lockUsers';
import { onlyRow, type Db } from '../db/database';
import { notificationToggles } from '../db/schema';

const ALL_ON: PushToggles = { bookings: true, messages: true, reviewReminders: true };

export function isSilenced(kind: NotificationKind, toggles: PushToggles): boolean {
  if (kind === 'message') return !toggles.messages;
  return kind === 'review_prompt' ? !toggles.reviewReminders : !toggles.bookings;
}

export async function readToggles(db: Db, userId: string): Promise<PushToggles> {
  const [saved] = await db
    .select()
    .from(notificationToggles)
    .where(eq(notificationToggles.userId, userId));
  return saved ?? ALL_ON;
}

export async function changeToggles(
  db: Db,
  userId: string,
  change: Partial<PushToggles>,
): Promise<PushToggles> {
  const row = { ...change, userId };
  return onlyRow(
    await writeAs(db, userId, (tx) =>
      tx
        .insert(notificationToggles)
        .values(row)
        .onConflictDoUpdate({ target: notificationToggles.userId, set: row })
        .returning(),
    ),
  );
}
