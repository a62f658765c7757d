import { fillField, fillFields, openTab, pressButton, selectOption } from './appDriver';

export const startSession = async (typeLabel) => {
  await openTab('Practice');
  await pressButton('New session');
  await selectOption(typeLabel);
  await pressButton('Start');
};

/** Finishes the open session with `journal` (field label to text) and ends on its detail. */
export const saveSession = async (journal = {}) => {
  await pressButton('Finish');
  await fillFields(journal);
  await pressButton('Save');
};

/** Records a session with no balls and returns to the Practice tab. */
export const recordSession = async (typeLabel, journal) => {
  await startSession(typeLabel);
  await saveSession(journal);
  await pressButton('Back');
};

export const enterCarry = async (text) => {
  await pressButton(/carry/i);
  await fillField(/^Carry in/, text);
  await pressButton('Save');
};

export const enterTarget = async (text) => {
  await pressButton(/^Target/);
  await fillField('Target or distance', text);
  await pressButton('Save');
};
