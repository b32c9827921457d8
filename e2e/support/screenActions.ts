// Finds and operates the controls on a phone's top screen. Strings match whole names.

import { pressButton } from './driverScreens';
import type { Phone } from './phone';

type Name = string | RegExp;

export function getHeading({ page }: Phone, name: Name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getOption({ page }: Phone, name: Name) {
  return page.getByRole('radio', { name, exact: true });
}

export function getText({ page }: Phone, text: Name) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField({ page }: Phone, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Returns the error under the input that is labelled `label`. */
export function getFieldError(phone: Phone, label: string) {
  return getField(phone, label).locator('../..').getByRole('alert');
}

export function getToast({ page }: Phone) {
  return page.getByRole('status');
}

export function getOwnReports({ page }: Phone) {
  return page.getByTestId('own-report');
}

export async function pressButtons(phone: Phone, ...names: Name[]) {
  for (const name of names) await pressButton(phone, name);
}

export async function chooseOptions(phone: Phone, ...names: Name[]) {
  for (const name of names) await getOption(phone, name).click();
}

export async function answerDialog({ page }: Phone, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function fillFields(
  phone: Phone,
  valuesByLabel: Record<string, string>
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(phone, label).fill(value);
  }
}

/** Requires the sign-in screen to be on top. */
export async function submitSignIn(
  phone: Phone,
  { email, password }: { email: string; password: string }
) {
  await fillFields(phone, { Email: email, Password: password });
  await pressButtons(phone, 'Sign in');
}

/** Opens the report form from the map, chooses `optionNames` and sends it. */
export async function submitReport(phone: Phone, ...optionNames: string[]) {
  await pressButtons(phone, 'Report');
  await chooseOptions(phone, ...optionNames);
  await pressButtons(phone, 'Send report');
}

export function openMyReports(phone: Phone) {
  return pressButtons(phone, 'Settings', /^My reports/);
}
