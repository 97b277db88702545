export const VERBATIM_INPUT_PROPS = {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
} as const;

export const ADDRESS_INPUT_PROPS = { ...VERBATIM_INPUT_PROPS, inputMode: 'url' } as const;

export const USERNAME_INPUT_PROPS = { ...VERBATIM_INPUT_PROPS, inputMode: 'email' } as const;

/** For a field whose `onSubmitEditing` focuses the next one. */
export const NEXT_FIELD_INPUT_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
