const { expect, test: baseTest } = require('@playwright/test');
const { createPageDriver } = require('./pageDriver');

/** Adds the `app` driver, and fails any test during which the page logs an error or a warning. */
const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(createPageDriver(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { expect, test };
