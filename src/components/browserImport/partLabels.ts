import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import { countNewItems, type LoginPlan, type PartPlan } from '../../store/browserImport/importPlan';
import { formatCount } from '../../utils/formatCount';

type CountPhrase = [count: number, phrase: string];

export const PART_LABELS: Record<PartPlan['kind'], { title: string; noun: string; icon: LucideIcon }> = {
    bookmarks: { title: 'Bookmarks', noun: 'bookmark', icon: Bookmark },
    logins: { title: 'Passwords', noun: 'login', icon: KeyRound },
    history: { title: 'History', noun: 'page', icon: History },
};

/** Several parts of one kind are told apart by their file names. */
export function getPartTitle({ kind, fileName }: PartPlan, parts: readonly PartPlan[]): string {
    const isOnlyOfKind = parts.filter(other => other.kind === kind).length === 1;
    return isOnlyOfKind ? PART_LABELS[kind].title : fileName.replace(/\.\w+$/, '');
}

function listLoginOmissions({ preview, selectedEntries }: LoginPlan): CountPhrase[] {
    if (!preview) {
        return [];
    }
    const unselectedEntries = preview.entries.filter(entry => !selectedEntries.has(entry));
    const duplicateCount = unselectedEntries.filter(({ status }) => status === 'duplicate').length;
    const conflictCount = unselectedEntries.filter(({ status }) => status === 'conflict').length;
    return [
        [conflictCount, 'different from yours'],
        [unselectedEntries.length - duplicateCount - conflictCount, 'not selected'],
        [duplicateCount, 'already saved or repeated'],
        [preview.skippedRows.length, 'left out'],
        [preview.partialRows.length, 'partly left out'],
    ];
}

function listOmissions(part: PartPlan): CountPhrase[] {
    switch (part.kind) {
        case 'bookmarks': {
            const unusableCount = part.bookmarks.skippedEntries.length;
            return [
                [part.summary.skippedEntries.length - unusableCount, 'already saved'],
                [unusableCount, 'left out'],
            ];
        }
        case 'logins':
            return listLoginOmissions(part);
        case 'history':
            return [
                [part.counts.existingCount, 'already in the Space'],
                [part.counts.expiredCount, 'older than the Space keeps'],
                [part.history.skippedCount, 'left out, such as redirects'],
            ];
    }
}

/** Accounts for the items of a part that an import does not store. Empty if there are none. */
export function describeOmissions(part: PartPlan): string {
    const isTruncated = part.kind === 'bookmarks' && part.bookmarks.skippedEntries.at(0)?.reason === 'truncatedFile';
    const counts = listOmissions(part)
        .filter(([count]) => count > 0)
        .map(([count, phrase]) => formatCount(count, phrase, phrase))
        .join('\n');
    return isTruncated ? `${counts}\nThe file is cut off` : counts;
}

export function describeNewItems(part: PartPlan): string {
    const newCount = countNewItems(part);
    if (newCount === 0) {
        return 'Nothing to import';
    }
    const items = formatCount(newCount, PART_LABELS[part.kind].noun);
    const folderCount = part.kind === 'bookmarks' ? part.summary.folderCount : 0;
    return folderCount > 0 ? `${items} and ${formatCount(folderCount, 'folder')}` : items;
}
