import { randomBytes } from 'node:crypto';
import type { PhotoReply } from '@nearpaw/domain';
import sharp from 'sharp';
import { clientOf, type Client } from '../../e2e/harness/api';
import { startNearpaw, type ServerProcess } from '../serverProcess';

export interface Actor extends Client {
  id: string;
  deviceKey: string;
  token: string;
}

/** A marketplace has no route that sets its clock, so Node is told the time before it loads. */
function stoppedClock(now: string): string {
  const module = `import { mock } from 'node:test';
    mock.timers.enable({ apis: ['Date'], now: ${Date.parse(now)} });`;
  return `--import=data:text/javascript,${encodeURIComponent(module).replaceAll("'", '%27')}`;
}

/** The built `nearpaw start` at one address, restarted whenever the time is to change. */
export class Stage {
  readonly url: string;
  readonly actors: Actor[] = [];
  readonly photos: string[] = [];
  now = '';
  private server?: ServerProcess;

  constructor(readonly settings: Record<string, string> & { PORT: string }) {
    this.url = `http://127.0.0.1:${settings.PORT}`;
  }

  async setClock(now: string): Promise<void> {
    await this.stop();
    this.now = now;
    this.server = await startNearpaw('start', {
      ...this.settings,
      NODE_OPTIONS: stoppedClock(now),
    });
  }

  async actor(displayName: string, roles: string[]): Promise<Actor> {
    const deviceKey = randomBytes(32).toString('hex');
    const { token, user } = await clientOf(this.url).post('/auth/session', { deviceKey });
    const actor = { ...clientOf(this.url, token), id: user.id, deviceKey, token };
    await actor.patch('/me', { displayName, city: 'Berlin', roles });
    this.actors.push(actor);
    return actor;
  }

  /** Gives the address of a small photo of one colour. */
  async photoBy({ token }: Actor, background: string): Promise<string> {
    const image = sharp({ create: { width: 48, height: 36, channels: 3, background } });
    const reply = await fetch(`${this.url}/photos`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg' },
      body: await image.jpeg().toBuffer(),
    });
    if (!reply.ok) throw new Error(await reply.text());
    const { url } = (await reply.json()) as PhotoReply;
    this.photos.push(url);
    return url;
  }

  async stop(): Promise<void> {
    await this.server?.stop();
  }
}
