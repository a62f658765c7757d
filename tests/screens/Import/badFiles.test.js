import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/appDriver';
import { chooseFile, openImport, previewFile } from '../../support/importFlows';

test.each([
  ['a workbook', Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00]), /save it as CSV UTF-8/],
  ['UTF-16 text', Buffer.from('\ufeffClub,Carry\n7i,150', 'utf16le'), /save it as CSV UTF-8/],
  ['Latin-1 text', Buffer.from('Club,Carry\n56°,85', 'latin1'), /save it as CSV UTF-8/],
  ['a file with other columns', 'Item,Price\nGlove,12', /Shots need Club and Carry/],
  ['a column for each shot', 'Club,Carry 1,Carry 2\n7i,150,152', /Shots need Club and Carry/],
  ['an empty file', '', /no shots or rounds/],
  ['a header alone', 'Club,Carry', /no shots or rounds/],
])('%s is refused with its cause', async (_, content, expectedMessage) => {
  await previewFile(content);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a file over the size limit is refused before it is read', async () => {
  const readBytes = jest.fn();
  await chooseFile(await openImport(), '', { size: 40_000_001, readBytes });

  expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 40 MB/);
  expect(readBytes).not.toHaveBeenCalled();
});

test('cancelling the picker shows no error', async () => {
  await openImport();
  await pressButton('Choose a file');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
});
