import type { AddressInfo } from 'node:net';
import { buildApp } from '../app';
import type { Context } from '../context';
import type { Api, Routes } from '../http/routes';
import { JOBS, keepRunning, type Job } from '../jobs';
import { StartupProblem, type Settings } from '../settings';
import { webAppRoutes } from '../web/routes';
import { prepareDrain } from './drain';

/** One way to run the server: the demo, or a marketplace. */
export interface Setup {
  context: Context;
  extraRoutes: Routes[];
  extraJobs: Job[];
  /** One line that says where the data lives. */
  notice: string;
}

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: 'it is already in use. Choose another with PORT.',
  EACCES: 'that is not permitted. Choose another port with PORT.',
};

async function listen(api: Api, { HOST, PORT }: Settings): Promise<string> {
  await api.ready();
  try {
    await api.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    const reason = LISTEN_PROBLEMS[code] ?? `${code}. Check that HOST names this machine.`;
    throw new StartupProblem(`Cannot listen on ${HOST}, port ${PORT}: ${reason}`);
  }
  const { port } = api.server.address() as AddressInfo;
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`;
}

/** Serves until `stopped` settles, then finishes the work under way and closes the database. */
export async function serve(setup: Setup, stopped: Promise<void>): Promise<void> {
  const { context, extraRoutes, extraJobs, notice } = setup;
  try {
    const api = await buildApp(context, [webAppRoutes, ...extraRoutes]);
    const drain = prepareDrain(api);
    const stop = new AbortController();
    let jobs: Promise<void> | undefined;
    try {
      const address = await listen(api, context.settings);
      console.log(`${notice}\nNearpaw is ready at ${address}`);
      jobs = keepRunning([...JOBS, ...extraJobs], context, stop.signal, api.log);
      await stopped;
    } finally {
      stop.abort();
      await Promise.all([drain(), jobs]);
    }
  } finally {
    await context.database.close();
  }
}
