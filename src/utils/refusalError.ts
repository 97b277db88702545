/** A rule refused an operation or an input. Unlike other errors, `message` is user-facing text. */
export class RefusalError extends Error {}
