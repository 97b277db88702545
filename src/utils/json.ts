/** Returns undefined for invalid JSON, which no schema accepts. */
export function parseUntrustedJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}
