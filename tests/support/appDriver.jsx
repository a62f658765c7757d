import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createMemoryReminders } from '../../dev/standIns/memoryReminders';
import { createTestStore } from '../../dev/standIns/testStore';
import { createMemoryFiles } from './memoryFiles';
import { createSqlConnection } from './sqlConnection';

const IDLE_TASK_COUNT = 5;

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

/** Kills the app and launches it again on the same `services`. */
export const relaunchApp = (services) => {
  screen.unmount();
  return launchApp(services);
};

const pressByRole = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForIdle();
};

export const pressButton = async (...names) => {
  for (const name of names) await pressByRole('button', name);
};

export const selectOption = async (...names) => {
  for (const name of names) await pressByRole('radio', name);
};

export const toggleCheckbox = (name) => pressByRole('checkbox', name);

export const openTab = (name) => pressByRole('tab', name);

export const fillField = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
};
