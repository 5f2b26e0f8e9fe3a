import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { lockFolder } from './folderLock';

test('of rivals that arrive together, never two hold the lock, and it is free afterwards', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'nearpaw-lock-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  for (let round = 0; round < 5; round += 1) {
    const tries = await Promise.all(Array.from({ length: 4 }, () => lockFolder(dir)));
    const holders = tries.filter((unlock) => unlock !== undefined);
    expect(holders.length).toBeLessThanOrEqual(1);
    await holders[0]?.();
  }
  const unlock = await lockFolder(dir);
  expect(await lockFolder(dir)).toBeUndefined();
  await unlock!();
});
