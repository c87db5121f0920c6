import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = process.env.SCREENS_DIR ?? 'screenshots';
const THEMES = ['light', 'dark'] as const;
// The last one is the size that tests run at.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 400;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    // react-native-web takes the role from a dialog that another covers, and leaves its aria-modal.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Saves the page's current state as `<name>-<theme>-<width>.png` in both themes and at every width,
 * and checks its accessibility.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      // Sheets and lists lay themselves out over several frames, with no event at the end.
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`,
      });
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
