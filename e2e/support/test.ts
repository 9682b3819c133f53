import { test as baseTest, expect } from '@playwright/test';

/** Fails a test on any uncaught exception in the app. */
export const test = baseTest.extend<{ failOnPageError: void }>({
  failOnPageError: [
    async ({ page }, runTest) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
