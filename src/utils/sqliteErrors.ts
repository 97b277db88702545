// The drivers disagree on the form of an error's `code`, but each includes SQLite's own text in its message.

/** True if the content of the database file is invalid, so that a retry cannot succeed. */
export function isCorruptionError(error: unknown): boolean {
    return /disk image is malformed|malformed database schema|file is not a database|unsupported file format/.test(
        String(error),
    );
}

/** True if a table's definition rejected the values of a row. */
export function isInvalidRowError(error: unknown): boolean {
    return /constraint failed|cannot store \w+ value|datatype mismatch|malformed JSON/.test(String(error));
}

export function isDiskFullError(error: unknown): boolean {
    return String(error).includes('database or disk is full');
}
