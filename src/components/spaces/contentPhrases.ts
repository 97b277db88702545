import type { SpaceContentCounts } from '../../store/spaces/spaceDataOwner';
import { formatCount } from '../../utils/formatCount';

const CONTENT_NOUNS: [keyof SpaceContentCounts, string][] = [
    ['tabCount', 'tab'],
    ['savedPageCount', 'saved page'],
    ['folderCount', 'folder'],
    ['archivedTabCount', 'archived tab'],
    ['historyEntryCount', 'visited page'],
    ['loginCount', 'saved login'],
    ['permissionCount', 'site setting'],
    ['linkRuleCount', 'link rule'],
];

/** Returns a phrase such as "3 tabs" for each count above zero. No line can break between a number and its noun. */
export function listContentPhrases(counts: Partial<SpaceContentCounts>): string[] {
    return CONTENT_NOUNS.flatMap(([key, noun]) =>
        counts[key] ? formatCount(counts[key], noun).replace(' ', '\u00a0') : [],
    );
}
