import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../server/src/testing/localPostgres';
import { runProgram } from './processes';
import { startNearpaw, type ServerProcess } from './serverProcess';

const DEVICE_KEY = 'ab'.repeat(32);

async function signIn({ url }: ServerProcess, body: object) {
  const reply = await fetch(`${url}/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: reply.status, ...(await reply.json()) };
}

const nearpaw = (args: string[], env = {}) =>
  runProgram(process.execPath, ['dist/server/cli.js', ...args], { stdio: 'pipe', env });

const oneLine = (start: string) => ({
  status: 1,
  output: expect.stringMatching(new RegExp(`^${start}.*\n$`)),
});

describe('nearpaw demo', () => {
  let demo: ServerProcess;
  beforeAll(async () => void (demo = await startNearpaw('demo', { LOG_LEVEL: '' })));
  afterAll(async () => expect(await demo.stop('SIGINT')).toBe(0));

  const get = (path: string, encoding = 'identity') =>
    fetch(demo.url + path, { redirect: 'manual', headers: { 'accept-encoding': encoding } });

  test('has a sample caregiver to sign in as', async () => {
    const info = await (await get('/server-info')).json();
    const { user } = await signIn(demo, { subject: info.demo.caregiverSubject });
    expect(user.roles).toContain('caregiver');
  });

  test.each(['/', '/app'])('redirects %s to the app', async (path) => {
    expect((await get(`${path}?pet=cat`)).headers.get('location')).toBe('/app/?pet=cat');
  });

  test.each(['/app/', '/app/index.html', '/app/pets/new', '/app/search?lat=52.5'])(
    'serves the page, never cached, at %s',
    async (path) => {
      const page = await get(path, 'br');
      expect(page.headers.get('content-type')).toContain('text/html');
      expect(page.headers.get('cache-control')).toBe('no-cache');
      expect(await page.text()).toContain('id="root"');
    },
  );

  test('serves hashed files compressed, to be kept for good', async () => {
    const script = /src="([^"]+\.js)"/.exec(await (await get('/app/')).text())![1]!;
    const plain = await (await get(script)).text();
    for (const encoding of ['br', 'gzip']) {
      const reply = await get(script, encoding);
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        'cache-control': 'public, max-age=31536000, immutable',
        vary: expect.stringMatching(/accept-encoding/i),
      });
      expect((await reply.text()) === plain).toBe(true);
    }
  });

  test('gives a 404 that is not kept for a missing file', async () => {
    const reply = await get(`/app/_expo/index-${'0'.repeat(32)}.js`, 'br');
    expect(reply.status).toBe(404);
    expect(reply.headers.get('cache-control')).toBeNull();
    expect(await reply.json()).toEqual({ message: 'There is nothing at that address.' });
  });

  test.each(['/app/..%2fserver%2fcli.js', '/app/%00.js', '/app/%ff.js'])(
    'refuses %s',
    async (path) => expect([400, 403, 404]).toContain((await get(path)).status),
  );

  test('keeps the app out of the API document', async () => {
    const { paths } = await (await get('/openapi.json')).json();
    expect(paths).toHaveProperty('/health');
    expect(Object.keys(paths).filter((path) => /^\/(app|$)/.test(path))).toEqual([]);
  });

  test('sends security headers that leave plain http working', async () => {
    for (const path of ['/app/', '/me', '/nowhere']) {
      const headers = Object.fromEntries((await get(path)).headers);
      expect(headers).toMatchObject({
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'DENY',
      });
      const policy = headers['content-security-policy'];
      expect(policy).toContain("default-src 'self';");
      expect(policy).not.toMatch(/upgrade-insecure|unsafe-eval|\*/);
      expect(policy.match(/https?:[^ ;]*/g)).toEqual(['https://api.mapbox.com']);
    }
  });

  test('prints only what a person needs', () => {
    expect(demo.output()).toMatch(/^This is the demo.*\nNearpaw is ready at \S+\n$/);
  });

  test('says so when its port is taken', async () => {
    const settings = { PORT: new URL(demo.url).port, DEMO_DATA: 'none' };
    expect(await nearpaw(['demo'], settings)).toEqual(oneLine('Cannot listen .* already in use'));
  });
});

describe('nearpaw start', () => {
  test('a trial refuses a second process, and restarts with its data after kill -9', async () => {
    const scratch = mkdtempSync(join(tmpdir(), 'nearpaw-trial-'));
    onTestFinished(() => rmSync(scratch, { recursive: true }));
    // Longer than a socket's address may be.
    const settings = { DATA_DIR: join(scratch, 'long name '.repeat(15).trim()) };

    const first = await startNearpaw('start', settings);
    const { user } = await signIn(first, { deviceKey: DEVICE_KEY });
    expect((await signIn(first, { subject: 'anyone' })).status).toBeGreaterThanOrEqual(400);
    await expect(startNearpaw('start', settings)).rejects.toThrow(/^Another Nearpaw process.*$/);
    await first.stop('SIGKILL');

    const second = await startNearpaw('start', settings);
    expect((await signIn(second, { deviceKey: DEVICE_KEY })).user.id).toBe(user.id);
    expect(await second.stop()).toBe(0);
    expect(readdirSync(join(settings.DATA_DIR, 'lock'))).toEqual([]);
  });

  test('an unreachable database is one line, without its password', async () => {
    const DATABASE_URL = `postgres://me:secret@127.0.0.1:${await freePort()}/nearpaw`;
    const result = await nearpaw(['start'], { DATABASE_URL });
    expect(result).toEqual(oneLine('Cannot open the database at DATABASE_URL: .*ECONNREFUSED'));
    expect(result.output).not.toContain('secret');
  });
});

test('production refuses the demo, a trial and a processor that is not named', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/nearpaw`;
  const ready = { NODE_ENV: 'production', CARD_PROCESSOR: 'stand-in', DATABASE_URL };
  const start = (changes = {}) => nearpaw(['start'], { ...ready, ...changes });
  expect(await nearpaw(['demo'], ready)).toEqual(oneLine('The demo .* NODE_ENV=production'));
  expect(await start({ DATABASE_URL: '' })).toEqual(oneLine('DATABASE_URL: production needs'));
  expect(await start({ CARD_PROCESSOR: '' })).toEqual(oneLine('CARD_PROCESSOR: production needs'));
  expect(await start({ CARD_PROCESSOR: 'other' })).toEqual(oneLine('CARD_PROCESSOR: the only'));
  expect(await start()).toEqual(oneLine('Cannot open the database'));
});

test('a bad setting or command is one line', async () => {
  expect(await nearpaw(['demo'], { PORT: 'eighty' })).toEqual(oneLine('PORT: '));
  expect(await nearpaw(['demo'], { TRUST_PROXY: 'true' })).toEqual(oneLine('TRUST_PROXY: '));
  expect(await nearpaw(['dance'])).toEqual(oneLine('There is no command "dance"'));
  expect(await nearpaw(['--help'])).toEqual({ status: 0, output: expect.stringMatching(/^Usage/) });
});
