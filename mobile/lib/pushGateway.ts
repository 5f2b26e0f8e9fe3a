import type { InboxItem } from '@nearpaw/domain';

/** How notifications reach this device. */
export interface PushGateway {
  /** This device's token, for `POST /me/push-tokens`. */
  register(): Promise<string>;
  /** Hears each new notification once, until the returned function is called. */
  onMessage(handler: (notification: InboxItem) => void): () => void;
}
