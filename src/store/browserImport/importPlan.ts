import { v4 as createUuid } from 'uuid';
import type { BookmarkImportSummary } from '../../types/bookmarks';
import type { HistoryImportCounts } from '../../types/history';
import type { ImportEntry, ImportPreview } from '../../types/loginImport';
import type { TransferOptions } from '../../types/progress';
import type { PickedFile } from '../../types/sharing';
import { planBookmarkImport } from '../../utils/bookmarks/bookmarkImport';
import { readExportFile, type ExportFile } from '../../utils/browserImport/exportFile';
import type { BookmarkPart, ExportPart, HistoryPart, LoginPart } from '../../utils/browserImport/exportParts';
import { throwIfAborted } from '../../utils/cancellation';
import { selectSafeEntries } from '../../utils/logins/importEntries';
import { splitProgress } from '../../utils/progress';
import { isSpaceNameInUse } from '../../utils/records/spaceNames';
import { MAX_SPACE_NAME_LENGTH } from '../../utils/records/spaces';
import type { AppThunk, RootState } from '../core/types';
import { previewHistoryImport } from '../history/historyImport';
import { previewLoginImport } from '../logins/importPreview';
import { selectIsUnlocked } from '../logins/loginSelectors';
import { unlockPasswords } from '../logins/passwordLock';
import { selectSpaces } from '../spaces/spaceSelectors';

export interface Destination {
    spaceId: string;
    /** Present if the import creates the Space. */
    newSpaceName?: string;
}

interface PartChoices {
    isSelected: boolean;
    destination: Destination;
    /** True if `destination` is chosen for this part alone, as for a Safari profile. */
    hasOwnDestination: boolean;
}

export interface BookmarkPlan extends BookmarkPart, PartChoices {
    summary: BookmarkImportSummary;
}

export interface LoginPlan extends LoginPart, PartChoices {
    /** Null until the Space's passwords are unlocked and the file's columns are known. */
    preview: ImportPreview | null;
    selectedEntries: ReadonlySet<ImportEntry>;
}

export interface HistoryPlan extends HistoryPart, PartChoices {
    counts: HistoryImportCounts;
}

/** A part of an export, the user's choices for it, and what it would add to its destination. */
export type PartPlan = BookmarkPlan | LoginPlan | HistoryPlan;

/** Holds passwords, so it belongs in component state only. */
export interface ImportPlan extends ExportFile {
    parts: PartPlan[];
}

export function countNewItems(part: PartPlan): number {
    switch (part.kind) {
        case 'bookmarks':
            return part.summary.linkCount;
        case 'logins':
            return part.selectedEntries.size;
        case 'history':
            return part.counts.newCount;
    }
}

export function countSelectedItems(part: PartPlan): number {
    return part.isSelected ? countNewItems(part) : 0;
}

export function createNewDestination(newSpaceName: string): Destination {
    return { spaceId: createUuid(), newSpaceName };
}

/** The Space of the profile's name, so that a second import goes where the first went, or else a new one. */
function findProfileDestination(state: RootState, profileName: string): Destination {
    const spaceName = [...profileName].slice(0, MAX_SPACE_NAME_LENGTH).join('');
    const space = selectSpaces(state).find(({ name }) => isSpaceNameInUse(spaceName, [name]));
    return space ? { spaceId: space.id } : createNewDestination(spaceName);
}

/** Profiles start out apart, because histories that have been mixed cannot be separated again. */
function getInitialChoices(state: RootState, spaceId: string, part: ExportPart, { parts }: ExportFile): PartChoices {
    const choices = { isSelected: true, destination: { spaceId }, hasOwnDestination: false };
    if (part.kind !== 'history') {
        return choices;
    }
    const historyParts = parts.filter(({ kind }) => kind === 'history');
    if (part.profileName && historyParts.length > 1) {
        return { ...choices, destination: findProfileDestination(state, part.profileName), hasOwnDestination: true };
    }
    return { ...choices, hasOwnDestination: part.profileName !== null || part !== historyParts[0] };
}

/** Asks for device authentication unless the Space's passwords are unlocked. Resolves whether they then are. */
export function ensureUnlocked(spaceId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        if (!selectIsUnlocked(getState(), spaceId)) {
            await dispatch(unlockPasswords(spaceId));
        }
        return selectIsUnlocked(getState(), spaceId);
    };
}

/** Compares a part with its destination. For passwords that reveals what is saved, so it needs authentication. */
export function planPart(part: ExportPart & PartChoices, options: TransferOptions = {}): AppThunk<Promise<PartPlan>> {
    const { spaceId } = part.destination;
    return async (dispatch, getState) => {
        switch (part.kind) {
            case 'bookmarks': {
                const { summary } = await planBookmarkImport(
                    getState().records,
                    spaceId,
                    part.bookmarks,
                    options.signal,
                );
                return { ...part, summary };
            }
            case 'logins': {
                const { records } = part.source;
                const isUnlocked = await dispatch(ensureUnlocked(spaceId));
                const preview =
                    isUnlocked && records ? await dispatch(previewLoginImport(spaceId, records, options.signal)) : null;
                return { ...part, preview, selectedEntries: selectSafeEntries(preview?.entries ?? []) };
            }
            case 'history':
                return { ...part, counts: await dispatch(previewHistoryImport(spaceId, part.history.pages, options)) };
        }
    };
}

/** Plans every part, with `spaceId` as the destination of those that have none of their own. */
export function planParts(
    spaceId: string,
    parts: readonly (ExportPart & PartChoices)[],
    options: TransferOptions,
): AppThunk<Promise<PartPlan[]>> {
    return async dispatch => {
        const equalWeights = parts.map(() => 1);
        const partOptions = splitProgress(options, equalWeights);
        const plans: PartPlan[] = [];
        for (const [index, part] of parts.entries()) {
            const destination = part.hasOwnDestination ? part.destination : { spaceId };
            plans.push(await dispatch(planPart({ ...part, destination }, partOptions[index])));
            throwIfAborted(options.signal);
        }
        return plans;
    };
}

/** Reads and closes `file`, and stores nothing. Rejects for an unusable file. */
export function planImport(
    spaceId: string,
    file: PickedFile,
    options: TransferOptions = {},
): AppThunk<Promise<ImportPlan>> {
    return async (dispatch, getState) => {
        const [readOptions, planOptions] = splitProgress(options, [0.9, 0.1]);
        const exportFile = await readExportFile(file, Date.now(), readOptions).finally(() => file.close());
        const parts = exportFile.parts.map(part => ({
            ...part,
            ...getInitialChoices(getState(), spaceId, part, exportFile),
        }));
        return { ...exportFile, parts: await dispatch(planParts(spaceId, parts, planOptions)) };
    };
}
