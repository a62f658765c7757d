import { fillFields, openTab, pressButton, selectOption } from './appDriver';

export const openRoundSetup = async () => {
  await openTab('Rounds');
  await pressButton('New round');
};

export const startRound = async () => {
  await openRoundSetup();
  await pressButton('Start round');
};

/**
 * Scores consecutive holes from the current one and ends on the hole after them. Null skips one.
 */
export const scoreHoles = async (scores) => {
  for (const score of scores) {
    if (score !== null) await selectOption(`Score ${score}`);
    await pressButton('Next hole');
  }
};

/** Records a total on a 72.0/113 course, whose differential is `totalScore` - 72. */
export const recordTotal = async (totalScore) => {
  await openRoundSetup();
  await selectOption('Total only');
  await fillFields({ 'Course rating': '72', Slope: '113', 'Total score': String(totalScore) });
  await pressButton('Save', 'Back');
};
