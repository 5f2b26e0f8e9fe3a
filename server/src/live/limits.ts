/** Counts are for each server process. docs/chat.md states these too. */
export const SOCKET_LIMITS = {
  frameBytes: 64 * 1024,
  socketsPerAccount: 20,
  socketsPerProcess: 10_000,
  /** With this many frames waiting their turn, no more are read from the socket. */
  waitingFrames: 32,
  /** A peer that leaves this much unread is dropped. It catches up when it reconnects. */
  unsentBytes: 1024 * 1024,
  signInMs: 10_000,
  heartbeatMs: 30_000,
  /** How long a peer gets to answer a close. */
  closingMs: 2_000,
};
