import { useState, useSyncExternalStore } from 'react';
import { openUrl, submitAddressInput, type OpenTarget } from '../../store/browsing/openAddress';
import type { AppThunk } from '../../store/core/types';
import { findHostCompletion } from '../../store/history/hostCompletion';
import { noticeShown } from '../../store/notice/noticeSlice';
import { createAddressDraft, type AddressDraft, type DraftState } from '../../utils/addressDraft';
import { LONG_ADDRESS_MESSAGE } from '../../utils/url/addressInput';
import { useAppDispatch } from '../storeHooks';

/** Creates the text of one address field. The caller does not render when it changes. */
export function useAddressDraft(): AddressDraft {
    const dispatch = useAppDispatch();
    const [draft] = useState(() =>
        createAddressDraft({
            findCompletion: text => dispatch(findHostCompletion(text)),
            onTextTooLong: () => dispatch(noticeShown({ message: LONG_ADDRESS_MESSAGE })),
        }),
    );
    return draft;
}

export function useDraftState(draft: AddressDraft): DraftState {
    return useSyncExternalStore(draft.subscribe, draft.getState);
}

/** Opens what the field shows: its completion, or else its text. */
export function submitDraft(draft: AddressDraft, target: OpenTarget): AppThunk<Promise<void>> {
    const { text, completion } = draft.getState();
    return completion ? openUrl(completion.url, target) : submitAddressInput(text, target);
}
