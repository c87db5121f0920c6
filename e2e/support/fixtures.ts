import { test as baseTest, expect } from '@playwright/test';

import { USES_DEVELOPMENT_SERVERS } from './addresses';
import { createUser, type Plan, type TestUser } from './users';

interface Fixtures {
  /** Set it with `test.use({ plan: 'pro' })`. */
  plan: Plan;
  user: TestUser;
  failOnPageError: void;
  prepareScreenshots: void;
  disableFastRefresh: void;
}

export const test = baseTest.extend<Fixtures>({
  plan: ['free', { option: true }],

  user: async ({ plan }, provide) => {
    await provide(await createUser(plan));
  },

  failOnPageError: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  // Saving a source file would otherwise reload the page in the middle of a test.
  disableFastRefresh: [
    async ({ context }, provide) => {
      if (USES_DEVELOPMENT_SERVERS) await context.routeWebSocket(/\/(hot|message)$/, () => {});
      await provide();
    },
    { auto: true },
  ],

  // Lets `captureScreen` switch themes through the browser's color scheme, and disables animations.
  prepareScreenshots: [
    async ({ context, page }, provide, { project }) => {
      if (project.name === 'screens') {
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await context.addInitScript(() => {
          if (window !== window.top) return;
          const stored = { state: { appearance: 'system' }, version: 0 };
          localStorage.setItem('wickline.appearance', JSON.stringify(stored));
        });
      }
      await provide();
    },
    { auto: true },
  ],
});

export { expect };
