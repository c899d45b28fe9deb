import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Half-way through a fade, any text has too little contrast. Some fades are CSS, and some are driven by script. */
async function hasNoFade() {
  const opacities = () =>
    Array.from(document.querySelectorAll('[style*=opacity]'), ({ style }) => style.opacity).join();
  const before = opacities();
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const isFading = ({ playState, effect }) => playState === 'running' && effect.getTiming().iterations !== Infinity;
  return opacities() === before && !document.getAnimations().some(isFading);
}

/** A notification whose time runs out during the scan goes at once. */
function forbidFades() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('* { transition: none !important }');
  document.adoptedStyleSheets.push(sheet);
}

export async function expectAccessible(page) {
  await expect.poll(() => page.evaluate(hasNoFade)).toBe(true);
  await page.evaluate(forbidFades);
  const { violations } = await new AxeBuilder({ page }).analyze();
  await page.evaluate(() => void document.adoptedStyleSheets.pop());
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
}
