import type { Caller } from '../accounts/sessions';
import type { Announcement } from './announce';
import { SOCKET_LIMITS } from './limits';
import type { Ending, Peer } from './peer';

/** This process's sockets, and whose they are. */
export class Switchboard {
  readonly peers = new Set<Peer>();
  /** Oldest first. */
  private readonly byUser = new Map<string, Peer[]>();

  /** When full, the oldest socket that has not signed in makes way, so strangers can't fill it. */
  admit(peer: Peer): boolean {
    if (this.peers.size >= SOCKET_LIMITS.socketsPerProcess) {
      const stranger = [...this.peers].find(({ caller }) => !caller);
      if (!stranger) return false;
      stranger.end('unavailable');
      this.peers.delete(stranger);
    }
    this.peers.add(peer);
    return true;
  }

  /** A phone that changes network leaves dead sockets behind, so the oldest makes way. */
  assign(peer: Peer, caller: Caller): void {
    peer.caller = caller;
    const own = [...this.peersOf(caller.userId), peer];
    if (own.length > SOCKET_LIMITS.socketsPerAccount) own.shift()?.end('replaced');
    this.byUser.set(caller.userId, own);
  }

  remove(peer: Peer): void {
    this.peers.delete(peer);
    if (!peer.caller) return;
    const { userId } = peer.caller;
    const rest = this.peersOf(userId).filter((other) => other !== peer);
    if (rest.length > 0) this.byUser.set(userId, rest);
    else this.byUser.delete(userId);
  }

  relay(announcement: Announcement): void {
    if ('to' in announcement) {
      const { to, frame } = announcement;
      for (const peer of to.flatMap((userId) => this.peersOf(userId))) peer.deliver(frame);
      return;
    }
    const { end } = announcement;
    const ending =
      'userId' in end
        ? this.peersOf(end.userId)
        : [...this.peers].filter(({ caller }) => caller?.tokenHash === end.tokenHash);
    for (const peer of ending) peer.end('sessionEnded');
  }

  endAll(ending: Ending): void {
    for (const peer of this.peers) peer.end(ending);
  }

  private peersOf(userId: string): Peer[] {
    return this.byUser.get(userId) ?? [];
  }
}
