import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Edits the server's responses, for states that would disturb the market that tests share. */
export async function editResponse<Body>(
  page: Page,
  path: string,
  edit: (body: Body) => Body,
): Promise<void> {
  await page.route(API_URL + path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: edit(await response.json()) });
  });
}
