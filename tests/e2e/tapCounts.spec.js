const { expect, test } = require('./support/fixtures');

const TARGETS_BY_CLUB = {
  SW: '80',
  '9-iron': '130',
  '7-iron': '150',
  '5-iron': '170',
  '3-wood': '210',
  Driver: '230',
};
const PAR_3_HOLES = [3, 8, 12, 16];

const returnHome = async (app) => {
  await app.pressButton('Back');
  app.tapCount = 0;
};

test.beforeEach(({ page }) => page.goto('/'));

test('60 balls with six clubs and a rated journal take at most 75 taps', async ({ app }) => {
  await app.pressButton('New session', 'Start');
  for (const [clubName, target] of Object.entries(TARGETS_BY_CLUB)) {
    await app.pressButton('All clubs');
    await app.getControl('radiogroup', 'Your bag').getByRole('radio', { name: clubName }).click();
    await app.pressButton('Target');
    await app.fillFields({ 'Target or distance': target });
    await app.pressButton('Save');
  }
  await app.pressButton('Finish', 'Save');
  await expect(app.getControl('button', 'Delete session')).toBeVisible();
  await returnHome(app);

  await app.pressButton('New session', 'Start');
  for (const [clubName, target] of Object.entries(TARGETS_BY_CLUB)) {
    await app.selectOption(clubName);
    await expect(app.getText(`Target: ${target} yd`)).toBeVisible();
    await app.pressButton(...Array(10).fill('Solid'));
  }
  await app.pressButton('Finish');
  await app.selectOption('Session rating 4 of 5', 'Mood 5 of 5', 'Energy 3 of 5');
  await app.pressButton('Save');

  await expect(app.getText('By club')).toBeVisible();
  await expect(app.getText('60 shots')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(75);
});

test('18 holes at a known course take at most 80 taps', async ({ app }) => {
  await app.pressButton('New round');
  await app.fillFields({ 'Course name': 'Oak Hollow', 'Course rating': '68', Slope: '113' });
  await app.pressButton(...PAR_3_HOLES.map((number) => `Hole ${number}, par 4`));
  await app.pressButton('Start round', 'Card', 'Finish', 'Finish anyway');
  await expect(app.getText(/^No differential/)).toBeVisible();
  await returnHome(app);

  await app.pressButton('New round');
  await app.selectOption('Oak Hollow');
  await app.pressButton('Start round');
  for (let number = 1; number <= 18; number += 1) {
    await app.selectOption('Score 5', 'Putts 2');
    if (!PAR_3_HOLES.includes(number)) await app.selectOption('Fairway');
    await app.pressButton(number < 18 ? 'Next hole' : 'Finish');
  }

  await expect(app.getText('Differential 22.0 · adjusted gross 90')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(80);
});

test('a 30-putt drill takes at most 40 taps from Home to a saved journal', async ({ app }) => {
  await app.pressButton(
    'New session',
    /^Never Twice/,
    'Start drill',
    ...Array(30).fill('Made'),
    'Write the journal',
    'Save',
  );

  await expect(app.getText('30/30')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(40);
});
