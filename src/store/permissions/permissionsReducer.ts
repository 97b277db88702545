import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ChoicesByOrigin, PermissionKind } from '../../types/permissions';

/**
 * Keyed by `dataStoreId`, so that a page reads the choices that belong with its cookies. Private Browsing has its own
 * data store.
 */
type PermissionsState = ReadonlyMap<string, ChoicesByOrigin>;

export const choicesChanged = createAction<{ dataStoreId: string; choicesByOrigin: ChoicesByOrigin }>(
    'permissions/changed',
);

/** The payload is the `dataStoreId`. */
export const choicesRemoved = createAction<string>('permissions/removed');

/** Discards the answers that apply to these pages only. Without `origin` or `kind`, it covers all of them. */
export const oneTimeAnswersCleared = createAction<{ pageIds: string[]; origin?: string; kind?: PermissionKind }>(
    'permissions/oneTimeAnswersCleared',
);

export function reducePermissions(state: PermissionsState = new Map(), action: UnknownAction): PermissionsState {
    if (choicesChanged.match(action)) {
        return new Map(state).set(action.payload.dataStoreId, action.payload.choicesByOrigin);
    }
    if (choicesRemoved.match(action)) {
        return new Map([...state].filter(([dataStoreId]) => dataStoreId !== action.payload));
    }
    return state;
}
