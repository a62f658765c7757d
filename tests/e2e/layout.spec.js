const { SMALL_VIEWPORT } = require('./support/browser');
const { expect, test } = require('./support/fixtures');

test.describe('at 360×640', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  test('a wedge shot needs no scrolling, and its buttons never move', async ({ app, page }) => {
    await page.goto('/');
    await app.pressButton('New session');
    await app.selectOption('Wedges');
    await app.pressButton('Start');
    const expectedBox = await app.getControl('button', 'Pure').boundingBox();
    await app.pressButton('Pure', 'Shape');
    await app.selectOption('Draw');

    await expect(app.getText('SW · Pure · Draw')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', 'Pure')).toBeInViewport({ ratio: 1 });
    expect(await app.getControl('button', 'Pure').boundingBox()).toEqual(expectedBox);
  });

  test('a hole needs no scrolling', async ({ app, page }) => {
    await page.goto('/');
    await app.pressButton('New round', 'Start round');
    await app.selectOption('Score 4', 'Putts 1');

    await expect(app.getText('Scramble: yes')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', 'Next hole')).toBeInViewport({ ratio: 1 });
  });

  for (const [tabName, lastControlName] of [
    ['Home', 'Restore'],
    ['Stats', 'Restore'],
    ['Yardage', /^LW, Full/],
  ]) {
    test(`the end of ${tabName} scrolls clear of the tab bar`, async ({ app, page }) => {
      await page.goto('/');
      await app.openTab(tabName);
      const lastControl = page.getByRole('button', { name: lastControlName }).last();
      const tabBox = await app.getControl('tab', tabName).boundingBox();

      await expect(async () => {
        await lastControl.evaluate((element) => element.scrollIntoView());
        const { y, height } = await lastControl.boundingBox();
        expect(y + height).toBeLessThan(tabBox.y);
      }).toPass({ timeout: 20_000 });
    });
  }
});

test('a wide window shows a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.goto('/');
  await expect(app.getText('Strikebook')).toBeVisible();
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 340, width: 520 });
});

for (const [reducedMotion, expectedDuration] of [
  ['no-preference', '0.2s'],
  ['reduce', '0s'],
]) {
  test(`with reduced motion set to ${reducedMotion}, bars move for ${expectedDuration}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    const barFill = app.getControl('progressbar', 'Weekly practice target').locator('div');
    await expect(barFill).toHaveCSS('transition-duration', expectedDuration);
  });
}

test('tapping a point of the score trend names its round', async ({ app, page }) => {
  await page.goto('/?sample=season&owner=purchase');
  await app.openTab('Stats');
  const firstPoint = app
    .getControl('img', /^Strokes over/)
    .locator('circle')
    .first();
  await firstPoint.click({ force: true });
  await expect(app.getControl('button', 'Earlier round')).toBeDisabled();
});

test('a date can be picked from the calendar', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-20T12:00'));
  await page.goto('/');
  await app.pressButton('New round', 'Open calendar');
  await page.getByTestId('react-native-paper-dates-day-2027-0-12').click();
  await expect(app.getControl('textbox', 'Date')).toHaveValue('12 Jan 2027');
});

test('a field dialog opens with its old value selected', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('Settings', /^Weekly target/);
  const field = app.getControl('textbox', 'Minutes a week');
  await expect(field).toBeFocused();
  await expect.poll(() => page.evaluate(() => String(window.getSelection()))).toBe('120');
});
