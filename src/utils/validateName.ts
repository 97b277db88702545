/** Returns the user-facing error, or null if `name` has 1 to `maxLength` code points after trimming. */
export function validateName(name: string, maxLength: number, emptyMessage = 'Enter a name.'): string | null {
    const characterCount = [...name.trim()].length;
    if (characterCount === 0) {
        return emptyMessage;
    }
    return characterCount > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}
