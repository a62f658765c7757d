const { expect, test } = require('./support/fixtures');

const recordMinutes = async (app, minutes) => {
  await app.pressButton('New session', 'Start', 'Finish');
  await app.fillFields({ 'Duration (min)': String(minutes) });
  await app.pressButton('Save');
  await expect(app.getControl('button', 'Delete session')).toBeVisible();
};

/** Returns `launchAt(timezoneId, isoTime)`, which relaunches the app at that place and time. */
const createLauncher = async (page) => {
  const devTools = await page.context().newCDPSession(page);
  return async (timezoneId, isoTime) => {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setSystemTime(new Date(isoTime));
    await page.goto('/');
  };
};

test('a Monday session in Auckland stays in its week after a flight to Los Angeles', async ({
  app,
  page,
}) => {
  const launchAt = await createLauncher(page);
  await launchAt('Pacific/Auckland', '2027-01-11T08:00+13:00');
  await recordMinutes(app, 45);

  await launchAt('America/Los_Angeles', '2027-01-10T23:30-08:00');
  await expect(app.getText('0/120 min')).toBeVisible();

  await launchAt('America/Los_Angeles', '2027-01-11T09:00-08:00');
  await expect(app.getText('45/120 min')).toBeVisible();
});

test('the 25-hour Sunday of a clock change stays in its week', async ({ app, page }) => {
  const launchAt = await createLauncher(page);
  await launchAt('Europe/London', '2026-10-19T00:10+01:00');
  await recordMinutes(app, 60);
  await launchAt('Europe/London', '2026-10-25T23:30+00:00');
  await recordMinutes(app, 60);

  await launchAt('Europe/London', '2026-10-26T00:00+00:00');
  await expect(app.getText('0/120 min')).toBeVisible();
  await expect(app.getText('1-week streak')).toBeVisible();
});
