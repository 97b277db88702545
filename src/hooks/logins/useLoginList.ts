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
    /** Null outside selection mode. The selection persists across searches. */
    selectedIds: ReadonlySet<string> | null;
    startSelection(): void;
    endSelection(): void;
    toggleLogin(loginId: string): void;
    /** Adds every login that matches the search, loaded or not. */
    selectMatches(): Promise<void>;
}

/** The search, the loaded rows and the selection of the Passwords screen. */
export function useLoginList(spaceId: string): LoginListState {
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const revision = useAppSelector(state => state.logins.revision);
    // Null until the user types, so that clearing a search with no matches does not read as an empty Space.
    const [typedQuery, setSearchQuery] = useState<string | null>(null);
    const searchQuery = typedQuery ?? '';
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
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
        selectedIds,
        startSelection: () => setSelectedIds(new Set()),
        endSelection: () => setSelectedIds(null),
        toggleLogin: loginId => setSelectedIds(ids => toggleSetMember(ids ?? new Set<string>(), loginId)),
        selectMatches: () =>
            runAction(async () => {
                const logins = await dispatch(listLogins(spaceId, searchQuery));
                setSelectedIds(ids => new Set([...(ids ?? []), ...logins.map(login => login.id)]));
            }, "Couldn't read your logins."),
    };
}
