import { EventEmitter } from 'node:events';
import { startNearpaw, type ServerProcess } from '../scripts/serverProcess';

/** The kinds of work that a kill can be aimed at. */
export type Work =
  'payment' | 'accept' | 'release or refund' | 'change' | 'message' | 'photo' | 'deletion';

export interface Flight {
  server: ServerProcess;
  /** How long the last one of its kind took. */
  usualMs: number;
  landed: boolean;
}

/** The server processes, as a load balancer sees them. Emits each `Flight` under its `Work`. */
export class Fleet extends EventEmitter {
  private readonly up = new Set<ServerProcess>();
  private readonly all: ServerProcess[] = [];
  private readonly lastMs = new Map<Work, number>();
  private turn = 0;

  constructor(private readonly settings: Record<string, string>) {
    super();
  }

  async add(): Promise<void> {
    const server = await startNearpaw('start', this.settings);
    this.all.push(server);
    this.up.add(server);
  }

  next(): ServerProcess {
    const server = [...this.up][this.turn++ % this.up.size];
    if (!server) throw new Error('No server is up.');
    return server;
  }

  /** Announces work as it goes to a server. */
  async fly<Result>(
    server: ServerProcess,
    work: Work | undefined,
    send: () => Promise<Result>,
  ): Promise<Result> {
    if (!work || !this.up.has(server)) return send();
    const flight: Flight = { server, usualMs: this.lastMs.get(work) ?? 0, landed: false };
    const began = performance.now();
    this.emit(work, flight);
    const result = await send().finally(() => (flight.landed = true));
    this.lastMs.set(work, performance.now() - began);
    return result;
  }

  async kill(server: ServerProcess): Promise<void> {
    this.up.delete(server);
    await server.stop('SIGKILL');
  }

  /** Gives the exit status of each process that was still up. */
  stop(signal: NodeJS.Signals): Promise<(number | null)[]> {
    const stopping = [...this.up].map((server) => server.stop(signal));
    this.up.clear();
    return Promise.all(stopping);
  }

  /** The errors that any process has logged. A kill may leave a last line unfinished. */
  errors(): { time: number; line: string }[] {
    return this.all
      .flatMap((server) => server.output().split('\n').slice(0, -1))
      .filter((line) => /^\{"level":[56]0,/.test(line))
      .map((line) => ({ time: JSON.parse(line).time, line }));
  }
}
