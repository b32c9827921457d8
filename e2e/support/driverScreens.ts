// Locators and steps on the driver's screens.

import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** A string `name` must match the whole accessible name. */
export function getButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(phone: Phone, name: string | RegExp) {
  return getButton(phone, name).click();
}

/** Ignores the screens that the current one covers. */
export function getVisibleText({ page }: Phone, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getVisibleByTestId({ page }: Phone, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getDriveStatus(phone: Phone) {
  return getVisibleByTestId(phone, 'drive-status');
}

export function getDriveToggle({ page }: Phone) {
  return page.getByRole('switch', { name: 'Drive mode' });
}

/** Locates a speed readout or a limit sign, such as "Limit 50 km/h". */
export function getInstrument({ page }: Phone, name: string) {
  return page.getByRole('img', { name, exact: true });
}

export async function startDriveMode(phone: Phone) {
  await getDriveToggle(phone).click();
  await expect(getDriveToggle(phone)).toBeChecked();
}

/** Pans 100 pt by keyboard, since a drag on a loaded machine can become a long press. */
export async function panMapEast({ getMapViewport, map }: Phone) {
  const { center } = await getMapViewport();
  await map.locator('canvas').press('ArrowRight');
  await expect
    .poll(async () => (await getMapViewport()).center.lng)
    .toBeGreaterThan(center.lng);
}

/** Goes from the map to a place's detail. The clock must be running. */
export async function openPlace(phone: Phone, placeName: string) {
  await pressButton(phone, 'Search places');
  await phone.page.getByRole('textbox').fill(placeName);
  await getButton(phone, new RegExp(`^${placeName}`))
    .first()
    .click();
}

export async function openRoutePreview(phone: Phone, placeName: string) {
  await openPlace(phone, placeName);
  await pressButton(phone, 'Route here');
}
