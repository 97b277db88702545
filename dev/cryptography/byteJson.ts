// The host connection carries JSON, which has no type for bytes.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

export function stringifyWithBytes(value: unknown): string {
    return JSON.stringify(value, (_key, item) => (item instanceof Uint8Array ? { base64: toBase64(item) } : item));
}

export function parseWithBytes<Value>(json: string): Value {
    return JSON.parse(json, (_key, item) => (typeof item?.base64 === 'string' ? fromBase64(item.base64) : item));
}
