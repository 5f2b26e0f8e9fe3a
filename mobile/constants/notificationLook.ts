import type { NotificationKind } from '@nearpaw/domain';
import { tints, tones, type Tint } from './palette';
import type { IconName } from './symbols';

export const notificationLook: Record<NotificationKind, { icon: IconName; tint: Tint }> = {
  booking_request: { icon: 'calendar-clock', tint: tones.waiting },
  booking_accepted: { icon: 'calendar-check', tint: tones.brand },
  booking_declined: { icon: 'calendar-remove', tint: tones.error },
  booking_changed: { icon: 'calendar-edit', tint: tints.purple },
  booking_cancelled: { icon: 'cancel', tint: tones.error },
  booking_expired: { icon: 'timer-sand', tint: tones.neutral },
  payment_failed: { icon: 'credit-card-outline', tint: tones.error },
  message: { icon: 'chat', tint: tints.blue },
  review_prompt: { icon: 'star', tint: tints.amber },
};
