const { AxeBuilder } = require('@axe-core/playwright');
const { tourApp } = require('./support/appTour');
const { SMALL_VIEWPORT } = require('./support/browser');
const { expect, test } = require('./support/fixtures');
const { findClippedText, findSmallTargets, scaleText } = require('./support/layoutChecks');

const LARGE_FONT_SCALE = 1.3;

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: SMALL_VIEWPORT, reducedMotion: 'reduce' });

test.beforeEach(async ({ app, page }) => {
  await page.goto('/?sample=season');
  await expect(app.getText('Recent')).toBeVisible();
});

test('axe finds no serious fault', async ({ app, page }) => {
  await tourApp(app, async (screenName) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousFaults = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(seriousFaults, screenName).toEqual([]);
  });
});

test('no target is under 44 pt', async ({ app, page }) => {
  await tourApp(app, async (screenName) => {
    expect.soft(await page.evaluate(findSmallTargets), screenName).toEqual([]);
  });
});

test('large text, a 60-character course name and a 5,000-character note are not clipped', async ({
  app,
  page,
}) => {
  await tourApp(app, async (screenName) => {
    await page.evaluate(scaleText, LARGE_FONT_SCALE);
    expect.soft(await page.evaluate(findClippedText), screenName).toEqual([]);
  });
});

test('with metric units, only the unit pickers mention yards or feet', async ({ app, page }) => {
  await app.pressButton('Settings');
  await app.selectOption('Metres', 'Metres for putts');
  await app.pressButton('Back');
  await tourApp(app, async (screenName) => {
    const snapshot = await page.getByRole('main').ariaSnapshot();
    expect
      .soft(snapshot.replace(/radio "(Yards|Feet)"/g, ''), screenName)
      .not.toMatch(/\b(yds?|yards?|ft|feet|foot)\b/i);
  });
});

test('once loaded, the app makes no network request', async ({ app, context }) => {
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  await tourApp(app, () => {});
  expect(requestedUrls.filter((url) => !url.startsWith('blob:'))).toEqual([]);
});
