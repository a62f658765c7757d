import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

const OUTPUT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const getOutputFile = (fileName) => new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);

/** Creates an empty file in the cache, replacing any with the same name. */
const createFile = (fileName) =>
  getOutputFile(fileName).create({ intermediates: true, overwrite: true });

// On iOS a full disk makes File#write with `append` raise an uncatchable exception; a handle
// throws.
const appendText = (fileName, text) => {
  const handle = getOutputFile(fileName).open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
};

/**
 * Opens the share sheet for one file. Resolves to false if the device cannot share. The sheet
 * reports a share and a cancel alike, and the receiver may still be reading, so the file is kept.
 */
const shareFile = async (fileName, mimeType) => {
  if (!(await isAvailableAsync())) return false;
  await shareAsync(getOutputFile(fileName).uri, { mimeType, dialogTitle: fileName });
  return true;
};

/** Resolves to `{ name, size, readBytes }`, or to null if the user cancels. */
const pickFile = async () => {
  // Android reports inconsistent MIME types for CSV files, so no type is filtered out.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
};

const deleteAllFiles = () => {
  for (const directoryName of [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
};

export const deviceFiles = { createFile, appendText, shareFile, pickFile, deleteAllFiles };
