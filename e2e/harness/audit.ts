import axe, { type AxeResults } from 'axe-core';
import type { Page } from 'playwright';
import { screenshot } from './phone';

/** axe's own rules, and the one for WCAG 2.2's target size that it leaves off. */
const RUN_AXE = `axe.run({ resultTypes: ['violations'], rules: { 'target-size': { enabled: true } } })`;

/** The serious and critical faults that axe finds once the page is still, which is also pictured. */
export async function seriousFaults(page: Page, name: string): Promise<string[]> {
  await screenshot(page, `accessibility/${name.replace(/\W+/g, '-')}`);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>(RUN_AXE);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${name}: ${id}: ${html.replace(/ class=".*?"/g, '')}`),
    );
}
