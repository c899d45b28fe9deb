import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

async function seriousFindings(page) {
  // Half-way through a fade, any text has too little contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** A notification can begin to fade during a scan, so a finding counts only if it stays. */
export async function expectAccessible(page) {
  await expect.poll(() => seriousFindings(page), { timeout: 60_000 }).toEqual([]);
}
