import { useCallback, useState } from 'react';
import { listLogins } from '../../store/logins/loginQueries';
import type { SavedLogin } from '../../types/logins';
import { toggleSetMember } from '../../utils/collections';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { type PagedQuery, type BatchRange, usePagedQuery } from '../usePagedQuery';
import { useReportedAction } from '../useReportedAction';

export interface LoginListState extends PagedQuery<SavedLogin> {
    searchQuery: string;
    setSearchQuery(searchQuery: string): void;
    /** False when a search merely matches nothing. */
    isSpaceEmpty: boolean;
    /** Null outside selection mode. A new search empties the selection, so that it never includes a hidden row. */
    selectedIds: ReadonlySet<string> | null;
    startSelection(): void;
    endSelection(): void;
    toggleLogin(loginId: string): void;
    /** Selects every login that matches the search, loaded or not. */
    selectMatches(): Promise<void>;
}

interface Selection {
    /** The search under which `ids` were selected. */
    searchQuery: string;
    ids: ReadonlySet<string>;
}

/** The search, the loaded rows and the selection of the Passwords screen. */
export function useLoginList(spaceId: string): LoginListState {
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const revision = useAppSelector(state => state.logins.revision);
    // Null until the user types, so that clearing a search with no matches does not read as an empty Space.
    const [typedQuery, setSearchQuery] = useState<string | null>(null);
    const searchQuery = typedQuery ?? '';
    const [selection, setSelection] = useState<Selection | null>(null);
    const selectedIds = selection?.searchQuery === searchQuery ? selection.ids : new Set<string>();
    const selectIds = (ids: Iterable<string>): void => setSelection({ searchQuery, ids: new Set(ids) });
    const query = usePagedQuery(
        useCallback(
            (range: BatchRange<SavedLogin>) => dispatch(listLogins(spaceId, searchQuery, range)),
            [dispatch, spaceId, searchQuery],
        ),
        revision,
    );

    return {
        ...query,
        searchQuery,
        setSearchQuery,
        isSpaceEmpty: query.items.length === 0 && typedQuery === null,
        selectedIds: selection && selectedIds,
        startSelection: () => selectIds([]),
        endSelection: () => setSelection(null),
        toggleLogin: loginId => selectIds(toggleSetMember(selectedIds, loginId)),
        selectMatches: () =>
            runAction(async () => {
                const logins = await dispatch(listLogins(spaceId, searchQuery));
                selectIds(logins.map(login => login.id));
            }, "Couldn't read your logins."),
    };
}
