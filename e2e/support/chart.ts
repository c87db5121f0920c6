import { expect, type Locator, type Page } from '@playwright/test';

/** Returns the chart's legend once the chart has been drawn. */
export async function waitForChart(page: Page, title: string): Promise<Locator> {
  const legend = page.getByTitle(title).contentFrame().locator('.legend');
  await expect(legend.locator('.legend-pane').first()).toBeAttached();
  return legend;
}
