const { integer, sample } = require('fast-check');
const { launchPersistentPage } = require('./support/browser');
const { expect, test } = require('./support/fixtures');
const { createPageDriver } = require('./support/pageDriver');

const KILL_DELAYS_MS = sample(integer({ min: 20, max: 600 }), {
  seed: 6,
  numRuns: 20,
  unbiased: true,
});
const TALLY_PATTERN = /^\d+ shots?$/;

// Runs in the page: taps Pure continuously and reports each tally that is shown.
const tapContinuously = (tally) => {
  new MutationObserver(() => window.reportTally(parseInt(tally.textContent, 10))).observe(tally, {
    subtree: true,
    characterData: true,
  });
  setInterval(() => document.querySelector('[aria-label=Pure]').click(), 15);
};

const killBrowser = async (browser) => {
  const devTools = await browser.newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const disconnection = new Promise((resolve) => browser.once('disconnected', resolve));
  // Playwright starts the browser as a process group leader, so this also kills its children.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await disconnection;
};

test('every tap shown as saved survives 20 kills of the browser', async () => {
  test.slow();
  const profileDirectory = test.info().outputPath('profile');
  let shownCount = 0;

  const openLogger = async (...buttonNames) => {
    const app = createPageDriver(await launchPersistentPage(profileDirectory));
    await app.page.exposeFunction('reportTally', (count) => (shownCount = count));
    await app.page.goto('/');
    await app.pressButton(...buttonNames);
    return app;
  };

  let app = await openLogger('New session', 'Start');
  for (const delayMs of KILL_DELAYS_MS) {
    await app.getText(TALLY_PATTERN).evaluate(tapContinuously);
    await app.page.waitForTimeout(delayMs);
    await killBrowser(app.page.context().browser());

    app = await openLogger('Resume');
    expect(parseInt(await app.getText(TALLY_PATTERN).textContent(), 10)).toBeGreaterThanOrEqual(
      shownCount,
    );
  }
  await app.page.context().close();
  expect(shownCount).toBeGreaterThan(KILL_DELAYS_MS.length);
});

test('a reload in mid-sentence loses nothing', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('New session', 'Start', 'Pure', 'Finish');
  await app.getControl('textbox', 'What clicked').pressSequentially('Hip turn bef', { delay: 150 });
  await page.reload();
  await app.pressButton('Resume');
  await expect(app.getControl('textbox', 'What clicked')).toHaveValue('Hip turn bef');
});

test('the second half of a double tap on Start logs no shot', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('New session');
  await app.getControl('button', 'Start').dblclick({ delay: 50 });
  await app.pressButton('Pure');
  await expect(app.getText('7-iron · Pure')).toBeVisible();
  await expect(app.getText('1 shot')).toBeVisible();
});

test('the second half of a double tap in a sheet logs no shot', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('New session', 'Start', 'All clubs');
  await app.getControl('radio', 'LW').dblclick({ delay: 50 });
  await app.pressButton('Poor');
  await expect(app.getText('LW · Poor')).toBeVisible();
  await expect(app.getText('1 shot')).toBeVisible();
});

test('a second tab gets a clear screen and leaves the journal as it was', async ({
  app,
  context,
  page,
}) => {
  await page.goto('/');
  await app.pressButton('New session', 'Start', 'Pure');

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Your journal couldn’t be opened')).toBeVisible();
  await secondPage.close();

  await page.reload();
  await app.pressButton('Resume');
  await expect(app.getText('1 shot')).toBeVisible();
});
