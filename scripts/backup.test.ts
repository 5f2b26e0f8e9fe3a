import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  findPostgres,
  freePort,
  runOnce,
  startPostgres,
} from '../server/src/testing/localPostgres';
import { record } from './dump/record';
import { playSampleMarket } from './dump/sampleMarket';
import { Stage } from './dump/stage';
import { ROOT } from './processes';

const MANUAL = readFileSync(join(ROOT, 'docs/operating.md'), 'utf8');

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'nearpaw-backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs the manual's block of commands that begins with this comment. */
function runDocumented(title, cwd, settings) {
  const [commands] = new RegExp(`^# ${title}[^\`]+`, 'm').exec(MANUAL);
  const nearpaw = `nearpaw() { "${process.execPath}" "${join(ROOT, 'dist/server/cli.js')}" "$@"; }`;
  const env = { PATH: [findPostgres(), process.env.PATH].join(delimiter), ...settings };
  return execFileSync('sh', ['-ec', `${nearpaw}\n${commands}`], {
    cwd,
    env,
    stdio: 'pipe',
  }).toString();
}

async function filledMarketplace(settings) {
  const stage = new Stage({ ...settings, PORT: String(await freePort()) });
  onTestFinished(() => stage.stop());
  const market = await playSampleMarket(stage);
  const before = await record(stage, market);

  async function expectWholeIn(restored) {
    Object.assign(stage.settings, restored);
    await stage.setClock(stage.now);
    expect(await record(stage, market)).toEqual(before);
    const [request] = (await market.caregiver.get('/bookings?tab=requests')).items;
    const accepted = await market.caregiver.post(`/bookings/${request.id}/accept`, {});
    expect(accepted.money.capturedCents).toBe(request.totalCents);
    await stage.stop();
  }
  return { stage, expectWholeIn };
}

const BALANCED = /^\d\d bookings: 0 wrong, 0 unsettled\.$/m;

test.skipIf(!findPostgres())('PostgreSQL is backed up live, and restored whole', async () => {
  const folder = scratchFolder();
  const { baseUrl, stop } = await startPostgres({ fsync: 'off' });
  onTestFinished(stop);
  const [live, restored] = ['postgres', 'restored'].map((name) => ({
    DATABASE_URL: baseUrl + name,
  }));
  const { expectWholeIn } = await filledMarketplace(live);

  runDocumented('Back up PostgreSQL', folder, live);
  await runOnce(live.DATABASE_URL, 'create database restored');
  expect(runDocumented('Restore PostgreSQL', folder, restored)).toMatch(BALANCED);
  await expectWholeIn(restored);
  await expect(runOnce(restored.DATABASE_URL, 'delete from ledger')).rejects.toThrow('append-only');
});

test('a trial is backed up, and restored whole', async () => {
  const folder = scratchFolder();
  const [live, restored] = ['live', 'restored'].map((name) => ({ DATA_DIR: join(folder, name) }));
  const { stage, expectWholeIn } = await filledMarketplace(live);

  await stage.stop();
  runDocumented('Back up a trial', folder, live);
  expect(runDocumented('Restore a trial', folder, restored)).toMatch(BALANCED);
  await expectWholeIn(restored);
});
