// expo-file-system runs on the in-memory native module that it ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { deviceFiles } from '../../src/services/files.service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const getExportedFile = () => new File(Paths.cache, 'exports', 'rounds.csv');

const createPickedFile = () => {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  file.create({ intermediates: true, overwrite: true });
  file.write('abc');
  return file;
};

beforeEach(() => {
  jest.clearAllMocks();
  deviceFiles.createFile('rounds.csv');
});

test('appended text accumulates in the cache directory', async () => {
  deviceFiles.appendText('rounds.csv', 'date\n');
  deviceFiles.appendText('rounds.csv', 'Côte');
  expect(await getExportedFile().text()).toBe('date\nCôte');
});

test('creating a file again empties it', async () => {
  deviceFiles.appendText('rounds.csv', 'old');
  deviceFiles.createFile('rounds.csv');
  expect(await getExportedFile().text()).toBe('');
});

test('sharing passes a file URI with its extension for iOS and a MIME type for Android', async () => {
  isAvailableAsync.mockResolvedValue(true);
  expect(await deviceFiles.shareFile('rounds.csv', 'text/csv')).toBe(true);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/.*rounds\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('unavailable sharing is reported and the file is kept', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await deviceFiles.shareFile('rounds.csv', 'text/csv')).toBe(false);
  expect(getExportedFile().exists).toBe(true);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a picked file has its size even when the picker reports none', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'mine.csv', uri: createPickedFile().uri }],
  });
  const file = await deviceFiles.pickFile();
  expect(file).toMatchObject({ name: 'mine.csv', size: 3 });
  expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
});

test('deleting removes exports and the picker’s copies', () => {
  const pickedFile = createPickedFile();
  deviceFiles.deleteAllFiles();
  expect([getExportedFile().exists, pickedFile.exists]).toEqual([false, false]);
});
