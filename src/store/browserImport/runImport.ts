import type { TransferOptions } from '../../types/progress';
import { CancellationError, throwIfAborted } from '../../utils/cancellation';
import { splitProgress } from '../../utils/progress';
import { RefusalError } from '../../utils/refusalError';
import { importBookmarks } from '../bookmarks/bookmarkThunks';
import type { AppThunk } from '../core/types';
import { importHistory } from '../history/historyImport';
import { importLogins } from '../logins/importThunks';
import { describeFailure } from '../notice/reportFailure';
import { selectSpace, selectSpaceDraft } from '../spaces/spaceSelectors';
import { addSpace } from '../spaces/spaceThunks';
import { countSelectedItems, ensureUnlocked, type Destination, type ImportPlan, type PartPlan } from './importPlan';

const FAILURE_MESSAGE = 'Check that your device has free storage.';

export interface PartResult {
    part: PartPlan;
    /** The bookmarks, logins or pages that were added or updated. */
    storedCount: number;
}

export interface ImportResult {
    /** One for each part of the plan, selected or not. */
    partResults: PartResult[];
    status: 'finished' | 'cancelled' | 'failed';
    /** User-facing text, if the import failed. */
    failureMessage?: string;
}

function createMissingSpace({ spaceId, newSpaceName }: Destination): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (newSpaceName === undefined || selectSpace(getState(), spaceId)) {
            return;
        }
        const draft = { ...selectSpaceDraft(getState(), undefined), name: newSpaceName };
        if (!(await dispatch(addSpace(spaceId, draft)))) {
            throw new RefusalError(FAILURE_MESSAGE);
        }
    };
}

/** Keeps `result.storedCount` current, so that it is right after a rejection too. */
function importPart(result: PartResult, options: TransferOptions): AppThunk<Promise<void>> {
    const { part } = result;
    const { spaceId } = part.destination;
    return async dispatch => {
        throwIfAborted(options.signal);
        await dispatch(createMissingSpace(part.destination));
        if (part.kind === 'bookmarks') {
            result.storedCount = (await dispatch(importBookmarks(spaceId, part.bookmarks, options))).linkCount;
        } else if (part.kind === 'history') {
            await dispatch(importHistory(spaceId, part.history.pages, count => (result.storedCount += count), options));
        } else {
            const summary = await dispatch(importLogins(spaceId, [...part.selectedEntries], options));
            result.storedCount = summary.addedCount + summary.updatedCount;
            if (summary.failedCount > 0) {
                throwIfAborted(options.signal);
                throw new RefusalError(FAILURE_MESSAGE);
            }
        }
    };
}

/**
 * Stores the selected parts in order, until a failure or a cancellation. Resolves null, and stores nothing, if
 * passwords are selected and the user does not authenticate.
 */
export function runImport(
    { parts }: ImportPlan,
    options: TransferOptions = {},
): AppThunk<Promise<ImportResult | null>> {
    return async dispatch => {
        const loginPart = parts.find(part => part.kind === 'logins' && countSelectedItems(part) > 0);
        if (loginPart && !(await dispatch(ensureUnlocked(loginPart.destination.spaceId)))) {
            return null;
        }
        const partResults = parts.map(part => ({ part, storedCount: 0 }));
        const partOptions = splitProgress(options, parts.map(countSelectedItems));
        try {
            for (const [index, result] of partResults.entries()) {
                if (countSelectedItems(result.part) > 0) {
                    await dispatch(importPart(result, partOptions[index]));
                }
            }
            return { partResults, status: 'finished' };
        } catch (error) {
            return error instanceof CancellationError
                ? { partResults, status: 'cancelled' }
                : { partResults, status: 'failed', failureMessage: describeFailure(error, FAILURE_MESSAGE) };
        }
    };
}
