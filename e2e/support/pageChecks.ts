// Accessibility checks and screenshots, for the phone page and the simulator.

import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { CACHE_DIRECTORY } from '../../dev/server/paths';

/** Fails on any violation that axe rates serious or critical. */
export async function checkAccessibility(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
    );
  expect(descriptions, 'axe violations').toEqual([]);
}

/** Waits for the visible maps to be drawn, then writes .cache/screenshots/NAME.png. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  for (const frame of page.frames()) {
    await expect(
      frame.locator('[data-testid=map]:not([data-is-idle=true]):visible')
    ).toHaveCount(0);
  }
  await page.screenshot({
    path: path.join(CACHE_DIRECTORY, 'screenshots', `${name}.png`),
    animations: 'disabled',
  });
}
