const { expect } = require('@playwright/test');

const SETTLE_TIMEOUT_MS = 400;
const LONG_COURSE_NAME = 'The Royal and Ancient Saltmarsh Links Championship Course II';
const SHOT_CSV =
  'Date,Club,Carry (yd)\n2024-06-20,7i,150\n2024-06-20,3 Iron,190\n2024-06-20,7i,999';
const LONG_NOTE = 'Slow back, pause, and turn through the ball. '.repeat(112).slice(0, 5000);

const tourPractice = async (app, inspect) => {
  await app.openTab('Practice');
  await inspect('Practice');
  await app.pressButton('New session');
  await app.selectOption('Wedges');
  await inspect('New session');
  await app.pressButton('Start', 'Target');
  await app.fillFields({ 'Target or distance': '80' });
  await inspect('Target dialog');
  await app.pressButton('Save', 'Pure', 'Carry');
  await app.page.getByRole('textbox').fill('78.5');
  await app.pressButton('Save', 'All clubs');
  await inspect('Club sheet');
  await app.selectOption('3-wood');
  await inspect('Shot logger');
  await app.pressButton('All shots');
  await inspect('Shot list');
  await app.pressButton(/^1\. /);
  await inspect('Shot editor');
  await app.pressButton('Done', 'Back', 'Finish');
  await app.fillFields({ Notes: LONG_NOTE });
  await inspect('Journal');
  await app.pressButton('Save');
  await inspect('Session detail');
  await app.pressButton('Back', 'New session');
  await app.selectOption('Putting');
  await app.pressButton('Start', 'Missed');
  await inspect('Putt logger');
  await app.pressButton('Back', 'New session', /^Tap-in Hunt/);
  await inspect('Drill');
  await app.pressButton('Start drill', 'Made');
  await inspect('Drill logger');
  await app.pressButton('Back');
};

const tourRounds = async (app, inspect) => {
  await app.openTab('Rounds');
  await app.pressButton('New round');
  await app.fillFields({ 'Course name': LONG_COURSE_NAME });
  await inspect('Round setup');
  await app.pressButton('Start round');
  await app.selectOption('Score 4', 'Putts 1');
  await app.toggleCheckbox('Greenside bunker');
  await inspect('Scorecard');
  await app.pressButton('Card');
  await inspect('Round summary');
  await app.pressButton('Finish');
  await inspect('Blank holes dialog');
  await app.pressButton('Cancel', 'Back', 'Back');
  await inspect('Rounds');
  await app.pressButton(/Handicap estimate/i);
  await inspect('Handicap estimate');
  await app.pressButton('Back');
};

const tourStats = async (app, inspect) => {
  await app.openTab('Stats');
  await inspect('Locked stats');
  await app.pressButton('Buy');
  await inspect('Pro stats');
  await app.pressButton('Export');
  await app.downloadFile('Share shots.csv');
  await inspect('Export');
  await app.pressButton('Back');
};

const tourYardage = async (app, inspect) => {
  await app.openTab('Yardage');
  await inspect('Yardage');
  await app.pressButton('Edit distances');
  await inspect('Distances form');
  await app.pressButton('Back', /^SW, Carry/);
  await inspect('Club');
  await app.pressButton('Edit');
  await inspect('Club form');
  await app.pressButton('Back', 'Back');
};

const tourHome = async (app, inspect) => {
  await app.openTab('Home');
  await inspect('Home');
  await app.pressButton('See all goals');
  await inspect('Goals');
  await app.pressButton(/^Hit 50%/);
  await inspect('Goal form');
  await app.pressButton('Back', 'Back');
};

const tourSettings = async (app, inspect) => {
  await app.pressButton('Settings');
  await app.toggleSwitch('Weekly reminder');
  await inspect('Settings');
  await app.pressButton('Your bag');
  await inspect('Bag');
  await app.pressButton('Back', 'About and privacy');
  await inspect('About');
  await app.pressButton('Back', /^Journal backup/);
  const backupPath = await app.downloadFile('Back up now');
  await inspect('Backup');
  await app.pickFile('Load a backup', backupPath);
  await inspect('Backup preview');
  await app.pressButton('Back');
};

const tourImport = async (app, inspect) => {
  await app.pressButton('Import from CSV');
  await inspect('Import');
  await app.pickFile('Choose a file', {
    name: 'range.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SHOT_CSV),
  });
  await inspect('Import preview');
  await app.pressButton('Import 2 shots');
  await inspect('Import result');
};

/** Visits every screen of the `season` sample and calls `inspectScreen(name)` once each settles. */
const tourApp = async (app, inspectScreen) => {
  const inspect = async (name) => {
    await app.page.waitForTimeout(SETTLE_TIMEOUT_MS);
    await expect(app.getControl('progressbar', 'Loading')).toBeHidden();
    await inspectScreen(name);
  };
  for (const tourArea of [
    tourPractice,
    tourRounds,
    tourStats,
    tourYardage,
    tourHome,
    tourSettings,
    tourImport,
  ]) {
    await tourArea(app, inspect);
  }
};

module.exports = { tourApp };
