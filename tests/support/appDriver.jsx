import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createMemoryReminders } from '../../dev/standIns/memoryReminders';
import { createTestStore } from '../../dev/standIns/testStore';
import { createMemoryFiles } from './memoryFiles';
import { createSqlConnection } from './sqlConnection';
import { createTestJournal } from './testJournal';

const IDLE_TASK_COUNT = 20;

let activeConnection;

/** Waits until the database has had no call in flight for several consecutive macrotasks. */
export const waitForIdle = async () => {
  for (let idleTaskCount = 0; idleTaskCount < IDLE_TASK_COUNT;) {
    await new Promise((resolve) => setTimeout(resolve));
    idleTaskCount = activeConnection.pendingCallCount === 0 ? idleTaskCount + 1 : 0;
  }
};

/** Launches the whole app and returns the services it runs on. */
export const launchApp = async (overrides = {}) => {
  const services = {
    billing: createTestStore(),
    files: createMemoryFiles(),
    reminders: createMemoryReminders(),
    ...overrides,
    connection: overrides.connection ?? (await createSqlConnection()),
  };
  activeConnection = services.connection;
  render(<App {...services} openConnection={async () => services.connection} />);
  await waitForIdle();
  return services;
};

/** Launches the app on the entries of `journal` (see `createTestJournal`). */
export const launchWithJournal = async (journal, overrides) => {
  const { connection } = await createTestJournal(journal);
  return launchApp({ connection, ...overrides });
};

/** Kills the app and launches it again on the same `services`. */
export const relaunchApp = (services) => {
  screen.unmount();
  return launchApp(services);
};

// Testing Library also matches `name` against child text, so an exact label takes precedence.
const findControl = async (role, name) => {
  const controls = await screen.findAllByRole(role, { name });
  const labelledControls = controls.filter((control) => control.props.accessibilityLabel === name);
  return labelledControls.length === 1 ? labelledControls[0] : screen.getByRole(role, { name });
};

const pressByRole = async (role, name, pressCount = 1) => {
  const control = await findControl(role, name);
  for (let index = 0; index < pressCount; index += 1) fireEvent.press(control);
  await waitForIdle();
};

/** Presses a button `pressCount` times without waiting for any write in between. */
export const pressRapidly = (name, pressCount) => pressByRole('button', name, pressCount);

export const pressButton = async (...names) => {
  for (const name of names) await pressByRole('button', name);
};

export const selectOption = async (...names) => {
  for (const name of names) await pressByRole('radio', name);
};

export const toggleCheckbox = (name) => pressByRole('checkbox', name);

export const toggleSwitch = (name) => pressByRole('switch', name);

export const openTab = (name) => pressByRole('tab', name);

export const fillField = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
};

export const fillFields = async (textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
};
