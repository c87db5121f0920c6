import { test as baseTest, expect } from '@playwright/test';

import { createUser, type Plan, type TestUser } from './users';

interface Fixtures {
  /** Set it with `test.use({ plan: 'pro' })`. */
  plan: Plan;
  user: TestUser;
  failOnPageError: void;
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
});

export { expect };
