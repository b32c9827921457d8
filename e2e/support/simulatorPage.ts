// Loads the simulator page and locates its controls.

import type { Page } from '@playwright/test';

export async function loadSimulator(page: Page) {
  const getButton = (name: string) =>
    page.getByRole('button', { name, exact: true });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  await getButton('Hear a first alert').waitFor();

  return {
    page,
    app: page.frame({ url: /phone\.html/ })!,
    getButton,
    getSection: (name: string) =>
      page.getByRole('region', { name, exact: true }),
    selectOption: (groupName: string, name: string) =>
      page
        .getByRole('radiogroup', { name: groupName })
        .getByRole('radio', { name })
        .check(),
  };
}
