/** A problem with a file that the user can act on. Its message is shown as written. */
export class FileError extends Error {}
