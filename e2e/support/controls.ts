import type { Locator, Page } from '@playwright/test';

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await pressButton(page.getByRole('dialog'), buttonName);
}
