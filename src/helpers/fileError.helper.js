/** A problem with a file that the user can act on. Its message is shown as written. */
export class FileError extends Error {}

const BYTES_PER_MEGABYTE = 1_000_000;

/** Throws a FileError if the picked `file` is over the limit. Call it before reading the file. */
export const assertFileSize = (file, maxMegabytes) => {
  const megabytes = Math.ceil(file.size / BYTES_PER_MEGABYTE);
  if (megabytes > maxMegabytes) {
    throw new FileError(
      `This file is too large: it is ${megabytes} MB, and the limit is ${maxMegabytes} MB.`,
    );
  }
};
