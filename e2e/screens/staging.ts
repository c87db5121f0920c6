import type { Locator, Page } from '@playwright/test';

import { API_URL } from '../support/addresses';

/** Leaves a margin above `locator`, so that the card or banner around it is not clipped. */
export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '22px';
    element.scrollIntoView({ block: 'start' });
  });
}

/** Answers with `json`, for job states that the server leaves too quickly to capture. */
export async function stubResponse(page: Page, path: string, json: object): Promise<void> {
  await page.route(API_URL + path, (route) => route.fulfill({ json }));
}
