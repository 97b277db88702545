import { isTextVisible, listTextNodes } from '../../src/contentScripts/textNodes';
import { postToHost } from './postToHost';

let matches: Range[] = [];
let activeMatchIndex = 0;

/** Matches case-insensitively within single visible text nodes. */
function collectMatches(query: string): Range[] {
    const pattern = new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'giu');
    const ranges: Range[] = [];
    for (const node of listTextNodes(document.documentElement, 'head')) {
        const visibleText = isTextVisible(node) ? node.data : '';
        for (const match of visibleText.matchAll(pattern)) {
            const range = new Range();
            range.setStart(node, match.index);
            range.setEnd(node, match.index + match[0].length);
            ranges.push(range);
        }
    }
    return ranges;
}

function activateMatch(index: number): void {
    activeMatchIndex = index;
    CSS.highlights.set('atoll-match', new Highlight(...matches));
    CSS.highlights.set('atoll-active-match', new Highlight(...matches.slice(index, index + 1)));
    matches[index]?.startContainer.parentElement?.scrollIntoView({ block: 'center' });
    postToHost({ kind: 'engineEvent', event: { type: 'findResult', matchCount: matches.length, activeMatchIndex } });
}

export function findText(query: string): void {
    matches = query ? collectMatches(query) : [];
    activateMatch(0);
}

export function findNextMatch(isForward: boolean): void {
    if (matches.length > 0) {
        activateMatch((activeMatchIndex + (isForward ? 1 : matches.length - 1)) % matches.length);
    }
}

export function stopFinding(): void {
    matches = [];
    CSS.highlights.delete('atoll-match');
    CSS.highlights.delete('atoll-active-match');
}
