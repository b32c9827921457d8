// One phone in a test: its page, its car, its system and its map.

import type { Page } from '@playwright/test';
import type { MapViewport } from '../../packages/mobile/src/platform/mapTypes';
import { checkAccessibility, saveScreenshot } from './pageChecks';
import { createCarControls } from './phoneCar';
import { createSystemControls, waitForApp } from './phoneSystem';

export type Phone = Awaited<ReturnType<typeof loadPhone>>;

async function startDriveMode(page: Page): Promise<void> {
  const blocker = await page.evaluate(async () =>
    (await window.phone!.runtime).drive.startDrive()
  );
  if (blocker) throw new Error(`isDriveModeOn: startDrive returned ${blocker}`);
}

export async function loadPhone(page: Page, isDriveModeOn: boolean) {
  await page.goto('/phone.html');
  await waitForApp(page);
  if (isDriveModeOn) await startDriveMode(page);
  const map = page.locator('[data-testid=map][data-viewport]:visible');

  return {
    page,
    ...createCarControls(page),
    ...createSystemControls(page),
    /** The map on the current screen. */
    map,
    getMarker: (id: string) => map.locator(`[data-marker-id="${id}"]`),
    getMapViewport: async (): Promise<MapViewport> =>
      JSON.parse((await map.getAttribute('data-viewport'))!),
    /** Holds the mouse on the map until the app reacts by covering it. */
    async longPressMap(position: { x: number; y: number }) {
      const pressedMap = await map.elementHandle();
      await map.hover({ position });
      await page.mouse.down();
      await pressedMap!.waitForElementState('hidden');
      await page.mouse.up();
    },
    checkAccessibility: () => checkAccessibility(page),
    saveScreenshot: (name: string) => saveScreenshot(page, name),
  };
}
