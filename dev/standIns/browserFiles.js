import { getDocumentAsync } from 'expo-document-picker';

const downloadBlob = (blob, fileName) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file }] = assets;
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};

/** A browser stand-in for the file service: files are Blobs, and sharing one downloads it. */
export const createBrowserFiles = () => {
  const partsByFileName = new Map();

  return {
    createFile: (fileName) => partsByFileName.set(fileName, []),
    appendText: (fileName, text) => partsByFileName.get(fileName).push(new Blob([text])),
    shareFile: async (fileName, mimeType) => {
      downloadBlob(new Blob(partsByFileName.get(fileName), { type: mimeType }), fileName);
      return true;
    },
    pickFile,
    deleteAllFiles: () => partsByFileName.clear(),
  };
};
