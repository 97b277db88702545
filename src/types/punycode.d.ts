declare module 'punycode/punycode.js' {
    /** Throws a `RangeError` for a label that is not valid Punycode. */
    export function toUnicode(domain: string): string;
}
