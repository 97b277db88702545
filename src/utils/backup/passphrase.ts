const MIN_PASSPHRASE_LENGTH = 8;

export interface PassphraseErrors {
    passphrase: string | null;
    confirmation: string | null;
}

/** Returns the user-facing error of each field, or null where it is valid. */
export function validatePassphrase(passphrase: string, confirmation: string): PassphraseErrors {
    const isLongEnough = [...passphrase.trim()].length >= MIN_PASSPHRASE_LENGTH;
    const isConfirmed = passphrase.normalize('NFC') === confirmation.normalize('NFC');
    return {
        passphrase: isLongEnough ? null : `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
        confirmation: isConfirmed ? null : "The two passphrases don't match.",
    };
}
