import type { BookingStatus } from '@nearpaw/domain';
import type { Tone } from '@/constants';

export const STATUS_LOOK: Record<BookingStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Not paid', tone: 'neutral' },
  requested: { label: 'Requested', tone: 'waiting' },
  accepted: { label: 'Accepted', tone: 'brand' },
  in_progress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  expired: { label: 'Expired', tone: 'neutral' },
};
