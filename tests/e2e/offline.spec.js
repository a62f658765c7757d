const { expect, test } = require('./support/fixtures');

test('check 12: offline, a full round gives all stats and Buy shows the unavailable message', async ({
  app,
  context,
  page,
}) => {
  await page.goto('/');
  await expect(app.getText('First steps')).toBeVisible();
  await context.setOffline(true);

  await app.pressButton('New round', 'Start round');
  await app.selectOption('Score 4', 'Putts 1', 'Left');
  await app.toggleCheckbox('Greenside bunker');
  for (let number = 2; number <= 18; number += 1) {
    await app.pressButton('Next hole');
    await app.selectOption('Score 5', number <= 4 ? 'Putts 3' : 'Putts 2', 'Fairway');
  }
  await app.pressButton('Finish');
  await expect(app.getControl('group', 'Total, par 72, score 89, putts 38')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Stats');

  const expectedTiles = [
    'Fairways, 94%, 17 of 18',
    'Greens, 17%, 3 of 18',
    'Putts, 38.0, a round, 38 in 18 holes',
    'Scrambling, 7%, 1 of 15',
    'Three-putts, 3.0, a round, 3 in 18 holes',
    'Sand saves, 100%, 1 of 1',
  ];
  for (const name of expectedTiles) await expect(app.getControl('group', name)).toBeVisible();

  await app.pressButton('Buy');
  await expect(app.getText('Store unavailable, try again later')).toBeVisible();
});
