import type { Locator, Page } from '@playwright/test';

/** The rendered rows of the Screener, or the one row of the coin `base`. */
export function getCoinRows(page: Page, base = '\\S+'): Locator {
  return page.getByRole('button', { name: new RegExp(`^${base}, .* in 24 hours`) });
}

/** Returns the rendered rows' coins from top to bottom; the list recycles its elements. */
export function listVisibleCoins(page: Page): Promise<string[]> {
  return getCoinRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.ariaLabel?.split(',')[0] ?? ''),
  );
}

export async function selectScan(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Scan/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
}
