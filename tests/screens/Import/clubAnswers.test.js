import { screen } from '@testing-library/react-native';
import { pressButton, selectOption } from '../../support/appDriver';
import {
  chooseFile,
  confirmImport,
  createShotFile,
  previewFile,
  selectShots,
  selectTable,
} from '../../support/importFlows';
import { clearFailures, failCommits } from '../../support/sqlConnection';

test('the preview shows that a clearly named club will be added to the bag', async () => {
  await previewFile(createShotFile('3 Iron,200'));

  expect(screen.getByText('Add 3-iron')).toBeVisible();
});

test('the answer for an unknown club is remembered for the next file', async () => {
  const services = await previewFile(createShotFile('Spoon,210'));
  await pressButton(/^Spoon, Choose/);
  await selectOption('3-wood');
  await confirmImport();
  await chooseFile(services, createShotFile('SPOON,215'));
  await confirmImport();

  expect(selectShots(services)).toMatchObject([{ club: '3-wood' }, { club: '3-wood' }]);
});

describe('a file that names no club', () => {
  const importAsSevenIron = async () => {
    const services = await previewFile('Date,Carry (yd)\n2024-06-20,150');
    await pressButton(/^No club named, Choose/);
    await selectOption('7-iron');
    await confirmImport();
    return services;
  };

  test('takes the chosen club', async () => {
    const services = await importAsSevenIron();

    expect(selectShots(services)).toMatchObject([{ club: '7-iron', carryYd: 150 }]);
  });

  test('is asked about every time', async () => {
    await chooseFile(await importAsSevenIron(), 'Date,Carry (yd)\n2024-06-21,230');

    expect(screen.getByRole('button', { name: /^No club named, Choose/ })).toBeVisible();
  });
});

test('an unknown club can be added to the bag', async () => {
  const services = await previewFile(createShotFile('Spoon,210'));
  await pressButton(/^Spoon, Choose/);
  await selectOption('New wood');
  await confirmImport();

  expect(selectTable(services, 'clubs').at(-1)).toMatchObject({ name: 'Spoon', kind: 'wood' });
});

test('an unknown club can be skipped', async () => {
  const services = await previewFile(createShotFile('Spoon,210', '7i,150'));
  await pressButton(/^Spoon, Choose/);
  await selectOption('Skip this club');
  await confirmImport();

  expect(selectShots(services)).toMatchObject([{ club: '7-iron' }]);
});

test('Retry uses an answer that changed after the failure', async () => {
  const services = await previewFile(createShotFile('7 Iron,150'));
  failCommits(services.connection);
  await confirmImport();
  clearFailures(services.connection);
  await pressButton(/^7 Iron, 7-iron/);
  await selectOption('8-iron');
  await pressButton('Retry');

  expect(selectShots(services)[0].club).toBe('8-iron');
});
