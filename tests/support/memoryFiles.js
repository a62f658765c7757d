/** An in-memory stand-in for the file service. `offerFile` sets what the picker returns next. */
export const createMemoryFiles = ({ canShare = true } = {}) => {
  const textByFileName = new Map();
  const sharedFileNames = [];
  let offeredFile = null;

  return {
    textByFileName,
    sharedFileNames,
    offerFile: (name, content, overrides) => {
      const bytes = new Uint8Array(Buffer.from(content));
      offeredFile = { name, size: bytes.length, readBytes: async () => bytes, ...overrides };
    },
    createFile: (fileName) => textByFileName.set(fileName, ''),
    appendText: (fileName, text) =>
      textByFileName.set(fileName, textByFileName.get(fileName) + text),
    shareFile: async (fileName) => {
      if (canShare) sharedFileNames.push(fileName);
      return canShare;
    },
    pickFile: async () => offeredFile,
    deleteAllFiles: () => textByFileName.clear(),
  };
};
