/** Logs a failure. `message` must not contain a URL, a title, a username or a secret. */
export function logError(message: string, error: unknown): void {
    console.warn(message, error);
}
