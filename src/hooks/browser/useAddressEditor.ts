import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { noticeShown } from '../../store/notice/noticeSlice';
import { selectCurrentUrl } from '../../store/pages/pageSelectors';
import type { AddressDraft } from '../../utils/addressDraft';
import { stripCredentials } from '../../utils/url/url';
import { useAppStore } from '../storeHooks';
import { useBackHandler } from '../useBackHandler';
import { submitDraft, useAddressDraft } from './useAddressDraft';

export interface AddressEditor {
    inputRef: RefObject<TextInput | null>;
    isEditing: boolean;
    draft: AddressDraft;
    startEditing(): void;
    stopEditing(): void;
    submitText(): void;
}

/** The editing state that the address bar and its suggestions share. A keystroke does not render the caller. */
export function useAddressEditor(): AddressEditor {
    const { dispatch, getState } = useAppStore();
    const inputRef = useRef<TextInput>(null);
    const draft = useAddressDraft();
    const [isEditing, setIsEditing] = useState(false);

    const stopEditing = (): void => {
        inputRef.current?.blur();
        draft.resetText('');
        setIsEditing(false);
    };
    useBackHandler(isEditing, stopEditing);

    return {
        inputRef,
        isEditing,
        draft,
        startEditing() {
            if (isEditing) {
                return;
            }
            const url = selectCurrentUrl(getState()) ?? '';
            if (url.length > MAX_URL_LENGTH) {
                dispatch(noticeShown({ message: "This page's address is too long to edit." }));
            } else {
                draft.resetText(stripCredentials(url));
            }
            setIsEditing(true);
        },
        stopEditing,
        submitText() {
            dispatch(submitDraft(draft, 'currentTab'));
            stopEditing();
        },
    };
}
