import type { Transfer, TransferFailureReason } from '../../types/downloads';
import { TRANSFER_FAILURE_MESSAGES } from '../../utils/downloads';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown, type Notice } from '../notice/noticeSlice';
import { selectCurrentDataStoreId } from '../pages/pageSelectors';
import { selectIsPrivateShown, selectScopeName } from '../spaces/spaceSelectors';

/** A file's name appears only in its own Space. */
function selectFileLabel(state: RootState, transfer: Transfer): string {
    if (transfer.dataStoreId === selectCurrentDataStoreId(state)) {
        return transfer.fileName;
    }
    return `a file in ${selectScopeName(state, transfer)}`;
}

/** The private list opens only from Private Browsing, which the app switcher does not show. */
function selectListLink(state: RootState, { spaceId, isPrivate }: Transfer): Notice['link'] {
    if (isPrivate && !selectIsPrivateShown(state)) {
        return undefined;
    }
    return { label: 'Show', route: { name: 'Downloads', params: { spaceId, isPrivate } } };
}

export function announceCompletion(transfer: Transfer): AppThunk {
    return (dispatch, getState) => {
        const message = `Downloaded ${selectFileLabel(getState(), transfer)}`;
        dispatch(
            noticeShown({
                message: transfer.isPrivate ? `${message}. Save it to keep it.` : message,
                link: selectListLink(getState(), transfer),
            }),
        );
    };
}

export function announceFailure(transfer: Transfer, reason: TransferFailureReason): AppThunk {
    return (dispatch, getState) => {
        const message = `Couldn't download ${selectFileLabel(getState(), transfer)}. ${TRANSFER_FAILURE_MESSAGES[reason]}`;
        dispatch(noticeShown({ message, link: selectListLink(getState(), transfer) }));
    };
}
