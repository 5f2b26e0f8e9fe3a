import type { Party } from '@nearpaw/domain';
import type { users } from '../db/schema';

type User = typeof users.$inferSelect;

export const shownName = (user: User): string =>
  user.deletionRequestedAt ? 'Former user' : user.displayName;

/** A user as the person on the other side of a booking sees them. */
export const toParty = (user: User): Party => ({
  id: user.id,
  displayName: shownName(user),
  avatarUrl: user.avatarUrl,
  sample: user.sample,
  former: user.deletionRequestedAt !== null,
});
