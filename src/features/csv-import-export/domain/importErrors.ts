/** The file cannot be imported. The message is displayed to the user. */
export class ImportFileError extends Error {}

/** One row cannot be imported. The message is the reason that the preview displays. */
export class SkippedRowError extends Error {}
