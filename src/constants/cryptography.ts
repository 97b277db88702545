export const KEY_BYTE_COUNT = 32;

export const NONCE_BYTE_COUNT = 12;

export const AUTH_TAG_BYTE_COUNT = 16;
