import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../e2e/harness/api';
import manifest from '../package.json';
import { signedInSocket } from '../server/src/testing/socketClient';
import { ROOT, runProgram } from './processes';
import { startNearpaw } from './serverProcess';

const scratch = mkdtempSync(join(tmpdir(), 'nearpaw-package-'));
const installed = join(scratch, 'package');
afterAll(() => rmSync(scratch, { recursive: true }));

async function run(program: string, ...args: string[]) {
  expect(await runProgram(program, args, { stdio: 'pipe' })).toMatchObject({ status: 0 });
}

// The declared dependencies are linked in, not downloaded, so that this needs no network.
beforeAll(async () => {
  await run('npm', 'pack', '--ignore-scripts', '--pack-destination', scratch);
  await run('tar', '-xf', join(scratch, `nearpaw-${manifest.version}.tgz`), '-C', scratch);
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(installed, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules', name), link);
  }
});

test.each(['demo', 'start'] as const)('the packed `nearpaw %s` is whole', async (command) => {
  const settings = { DATA_DIR: join(scratch, 'data'), DEMO_DATA: 'none' };
  const server = await startNearpaw(command, settings, join(installed, manifest.bin.nearpaw));
  onTestFinished(async () => void (await server.stop()));
  const get = (path: string) => fetch(server.url + path);

  const script = /src="([^"]+\.js)"/.exec(await (await get('/app/')).text())![1]!;
  for (const path of [script, '/app/worker.js']) {
    expect((await get(path)).headers.get('content-type')).toContain('javascript');
  }

  const { token } = await clientOf(server.url).post('/auth/session', {
    deviceKey: 'cd'.repeat(32),
  });
  const places = await clientOf(server.url, token).get('/places?q=Berlin');
  expect(JSON.stringify(places)).toContain('Germany');

  const upload = await fetch(`${server.url}/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'image/png' },
    body: readFileSync(join(ROOT, 'mobile/assets/brand/mark.png')),
  });
  expect(upload.status).toBe(201);
  expect((await get((await upload.json()).url)).headers.get('content-type')).toBe('image/jpeg');

  const live = await signedInSocket(server.url, token);
  live.send({ type: 'ping' });
  expect(await live.next('pong')).toEqual({ type: 'pong' });
});

test.each(['domain', 'server', 'mobile'])('%s has the version of the release', (workspace) => {
  const { version } = JSON.parse(readFileSync(join(ROOT, workspace, 'package.json'), 'utf8'));
  expect(version).toBe(manifest.version);
});
