/** The hexadecimal digits in the last group of a UUID. */
const DIGIT_COUNT = 12;

function parseLastGroup(uuid: string): number {
    return parseInt(uuid.slice(-DIGIT_COUNT), 16);
}

/**
 * Returns the id of a record's copy in a restored Space: `originalId` plus an offset from the random `spaceId`. Sync
 * derives it again to find the copy of a pulled record. A version 5 UUID would cost a hash in JavaScript per record.
 */
export function getRestoredId(spaceId: string, originalId: string): string {
    const lastGroup = (parseLastGroup(originalId) + parseLastGroup(spaceId)) % 16 ** DIGIT_COUNT;
    return originalId.slice(0, -DIGIT_COUNT) + lastGroup.toString(16).padStart(DIGIT_COUNT, '0');
}
