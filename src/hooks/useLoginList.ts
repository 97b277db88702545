import { useMemo, useState } from 'react';
import { INITIAL_LOGIN_ROW_LIMIT } from '../constants/loginLimits';
import { listLogins, type LoginListing } from '../store/logins/loginQueries';
import { toggleSetMember } from '../utils/toggleSetMember';
import { useAppDispatch } from './storeHooks';
import { type LoginQueryResult, useLoginQuery } from './useLoginQuery';
import { useReportedAction } from './useReportedAction';

export interface LoginListState extends LoginQueryResult<LoginListing> {
    searchQuery: string;
    setSearchQuery(searchQuery: string): void;
    loadMore(): void;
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
    const [{ searchQuery, rowLimit }, setRange] = useState({ searchQuery: '', rowLimit: INITIAL_LOGIN_ROW_LIMIT });
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
    const result = useLoginQuery(
        useMemo(() => listLogins(spaceId, searchQuery, rowLimit), [spaceId, searchQuery, rowLimit]),
    );

    return {
        ...result,
        searchQuery,
        selectedIds,
        setSearchQuery: text => setRange({ searchQuery: text, rowLimit: INITIAL_LOGIN_ROW_LIMIT }),
        loadMore() {
            if (result.data?.logins.length === rowLimit) {
                setRange({ searchQuery, rowLimit: rowLimit * 2 });
            }
        },
        startSelection: () => setSelectedIds(new Set()),
        endSelection: () => setSelectedIds(null),
        toggleLogin: loginId => setSelectedIds(ids => toggleSetMember(ids ?? new Set<string>(), loginId)),
        selectMatches: () =>
            runAction(async () => {
                const { logins } = await dispatch(listLogins(spaceId, searchQuery));
                setSelectedIds(ids => new Set([...(ids ?? []), ...logins.map(login => login.id)]));
            }, "Couldn't read your logins."),
    };
}
