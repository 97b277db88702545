/** Formats `count` with its noun, for example "1 tab" or "1,200 tabs". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
    return `${count.toLocaleString('en-US')} ${count === 1 ? singularNoun : pluralNoun}`;
}
