import { shallowEqual } from 'react-redux';
import { readLoginsById } from '../../storage/logins';
import { readPassword } from '../../storage/loginSecrets';
import type { FillRequest } from '../../types/loginOffers';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';

/** The draft that each page was last given, until its site accepts that password. */
const getDraftsByPageId = definePerStoreValue(() => new Map<string, { loginId: string; request: FillRequest }>());

export function setPageDraft(request: FillRequest, loginId: string): AppThunk {
    return dispatch => {
        dispatch(getDraftsByPageId()).set(request.pageId, { loginId, request });
    };
}

export function getPageDraftId(pageId: string): AppThunk<string | undefined> {
    return dispatch => dispatch(getDraftsByPageId()).get(pageId)?.loginId;
}

/** The page's next request gets a new password. The draft stays stored. */
export function releasePageDraft(pageId: string): AppThunk {
    return dispatch => {
        dispatch(getDraftsByPageId()).delete(pageId);
    };
}

/** Resolves the password that was already generated for the form of `request`, or null. */
export function readPageDraft({ pageId, spaceId, origin, constraints }: FillRequest): AppThunk<Promise<string | null>> {
    return async (dispatch, _getState, { database, services }) => {
        const draft = dispatch(getDraftsByPageId()).get(pageId);
        if (draft?.request.origin !== origin || !shallowEqual(draft.request.constraints, constraints)) {
            return null;
        }
        const login = (await readLoginsById(database, spaceId, [draft.loginId])).at(0);
        return login?.isDraft ? readPassword(services.secretStore, login.secretRef) : null;
    };
}
