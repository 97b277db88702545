import type { Database } from '../../storage/database';
import { deleteSpaceChoices, writeSiteChoices } from '../../storage/permissions';
import { readSpaceIdOfStore } from '../../storage/records';
import type { BrowsingScope } from '../../types/pages';
import type { ChoicesByOrigin, SiteChoices } from '../../types/permissions';
import type { ContentMode } from '../../types/webEngine';
import { listStoredChoices } from '../../utils/permissions';
import { RefusalError } from '../../utils/refusalError';
import { createSerialQueue } from '../../utils/serialQueue';
import { extractSite } from '../../utils/url/urlHost';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../notice/reportFailure';
import { selectDataStoreId } from '../pages/pageSelectors';
import { selectStoreChoices } from './permissionSelectors';
import { choicesChanged } from './permissionsReducer';

/** Returns a scope's new choices, and the write that stores them in a Space. */
type ChoiceRule = (currentChoices: ChoicesByOrigin) => {
    choicesByOrigin: ChoicesByOrigin;
    writeRows(transaction: Database, spaceId: string): Promise<void>;
};

const getWriteQueue = definePerStoreValue(createSerialQueue);

/** While a write is queued, its Space can be deleted. */
async function requireSpaceId(transaction: Database, dataStoreId: string): Promise<string> {
    const spaceId = await readSpaceIdOfStore(transaction, dataStoreId);
    if (!spaceId) {
        throw new RefusalError('That Space has been deleted.');
    }
    return spaceId;
}

/** Writes to SQLite, unless `scope` is private, and then to Redux. Shows any failure, and resolves false after it. */
function commitChoices(scope: BrowsingScope, rule: ChoiceRule): AppThunk<Promise<boolean>> {
    return (dispatch, getState, { database }) => {
        const dataStoreId = selectDataStoreId(getState(), scope);
        const enqueueTask = dispatch(getWriteQueue());
        return enqueueTask(async () => {
            if (!dataStoreId || (scope.isPrivate && dataStoreId !== selectDataStoreId(getState(), scope))) {
                return false;
            }
            const { choicesByOrigin, writeRows } = rule(selectStoreChoices(getState(), dataStoreId));
            const writeToSpace = async (transaction: Database): Promise<void> =>
                writeRows(transaction, await requireSpaceId(transaction, dataStoreId));
            try {
                if (!scope.isPrivate) {
                    await database.transaction().execute(writeToSpace);
                }
                dispatch(choicesChanged({ dataStoreId, choicesByOrigin }));
                return true;
            } catch (error) {
                dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE));
                return false;
            }
        });
    };
}

/** Replaces the choices of each origin that `getChanges` returns, in one transaction. */
function replaceChoices(
    scope: BrowsingScope,
    getChanges: (currentChoices: ChoicesByOrigin) => ChoicesByOrigin,
): AppThunk<Promise<boolean>> {
    return commitChoices(scope, currentChoices => {
        const changes = getChanges(currentChoices);
        const choicesByOrigin = new Map(currentChoices);
        for (const [origin, choices] of changes) {
            if (listStoredChoices(choices).length === 0) {
                choicesByOrigin.delete(origin);
            } else {
                choicesByOrigin.set(origin, choices);
            }
        }
        return {
            choicesByOrigin,
            async writeRows(transaction, spaceId) {
                for (const [origin, choices] of changes) {
                    await writeSiteChoices(transaction, spaceId, origin, choices);
                }
            },
        };
    });
}

function replaceSiteChoices(
    scope: BrowsingScope,
    origin: string,
    getChoices: (currentChoices: SiteChoices | undefined) => SiteChoices,
): AppThunk<Promise<boolean>> {
    return replaceChoices(scope, currentChoices => new Map([[origin, getChoices(currentChoices.get(origin))]]));
}

/** Sets the kinds in `changes`, and leaves the others. Resolves whether it succeeded. */
export function updateSiteChoices(
    scope: BrowsingScope,
    origin: string,
    changes: SiteChoices,
): AppThunk<Promise<boolean>> {
    return replaceSiteChoices(scope, origin, currentChoices => ({ ...currentChoices, ...changes }));
}

/** Stores the content mode of a site at `origin`, and removes it from the site's other origins. */
export function updateContentMode(
    scope: BrowsingScope,
    origin: string,
    contentMode: ContentMode | undefined,
): AppThunk<Promise<boolean>> {
    const site = extractSite(origin);
    return replaceChoices(scope, currentChoices => {
        const changes = new Map<string, SiteChoices>();
        currentChoices.forEach((choices, otherOrigin) => {
            if (choices.contentMode && extractSite(otherOrigin) === site) {
                changes.set(otherOrigin, { ...choices, contentMode: undefined });
            }
        });
        return changes.set(origin, { ...currentChoices.get(origin), contentMode });
    });
}

/** Sets the kinds in `previousChoices`, except those that have been chosen since. */
export function restoreSiteChoices(
    scope: BrowsingScope,
    origin: string,
    previousChoices: SiteChoices,
): AppThunk<Promise<boolean>> {
    return replaceSiteChoices(scope, origin, currentChoices => ({ ...previousChoices, ...currentChoices }));
}

export function resetSiteChoices(scope: BrowsingScope, origin: string): AppThunk<Promise<boolean>> {
    return replaceSiteChoices(scope, origin, () => ({}));
}

export function resetAllChoices(scope: BrowsingScope): AppThunk<Promise<boolean>> {
    return commitChoices(scope, () => ({ choicesByOrigin: new Map(), writeRows: deleteSpaceChoices }));
}
