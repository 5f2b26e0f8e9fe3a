import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../processes';
import { fingerprint } from './fingerprint';

test('a fingerprint follows the names and contents of source files, and nothing else', () => {
  const dir = mkdtempSync(join(tmpdir(), 'nearpaw-sources-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const now = () => fingerprint([relative(ROOT, dir)]);
  writeFileSync(join(dir, 'a.ts'), 'one');
  const first = now();

  utimesSync(join(dir, 'a.ts'), 0, 0);
  writeFileSync(join(dir, 'a.test.ts'), '');
  mkdirSync(join(dir, 'node_modules'));
  writeFileSync(join(dir, 'node_modules', 'b.js'), '');
  expect(now()).toBe(first);

  writeFileSync(join(dir, 'a.ts'), 'two');
  const edited = now();
  renameSync(join(dir, 'a.ts'), join(dir, 'a.web.ts'));
  expect(new Set([first, edited, now()]).size).toBe(3);
});
