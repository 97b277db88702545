/** Path separators, characters that FAT and Windows reserve, control characters and bidirectional overrides. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const EXTENSION = /\.[a-z\d]{1,10}$/i;

/** At four UTF-8 bytes per code point, this and the extension fit the file systems' limit of 255 bytes. */
const MAX_STEM_CODE_POINT_COUNT = 60;

/** Turns untrusted text into one path segment that is not hidden and keeps its extension. */
export function sanitizeFileName(fileName: string): string {
    const extension = EXTENSION.exec(fileName)?.[0] ?? '';
    const stem = fileName
        .replace(EXTENSION, '')
        .replace(RESERVED_CHARACTERS, '_')
        .replace(/^[.\s]+/, '');
    const truncatedStem = [...stem].slice(0, MAX_STEM_CODE_POINT_COUNT).join('').trimEnd();
    return `${truncatedStem || 'Untitled'}${extension}`;
}
