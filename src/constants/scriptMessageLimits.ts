/** Longer message bodies are dropped. Both native engines apply the same limits before the bridge. */
export const MAX_SCRIPT_MESSAGE_LENGTH = 65_536;

/** Per page. Further messages in the same second are dropped. */
export const MAX_SCRIPT_MESSAGES_PER_SECOND = 50;
