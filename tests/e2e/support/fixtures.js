const { expect, test: baseTest } = require('@playwright/test');
const { createPageDriver } = require('./pageDriver');

// react-native-web logs this when the calendar library asks for a phone's animation driver.
const NATIVE_DRIVER_NOTICE = /`useNativeDriver` is not supported/;

/** Adds the `app` driver, and fails any test during which the page logs an error or a warning. */
const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(createPageDriver(page));
    expect(problems.filter((problem) => !NATIVE_DRIVER_NOTICE.test(problem))).toEqual([]);
  },
});

module.exports = { expect, test };
