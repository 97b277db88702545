import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { submitAddressInput } from '../../store/browsing/openAddress';
import { selectCurrentUrl } from '../../store/pages/pageSelectors';
import { stripCredentials } from '../../utils/url/url';
import { useAppStore } from '../storeHooks';
import { useBackHandler } from '../useBackHandler';

export interface AddressEditor {
    inputRef: RefObject<TextInput | null>;
    isEditing: boolean;
    text: string;
    /** `text`, or empty while that is still the page's own URL. */
    query: string;
    startEditing(): void;
    changeText(text: string): void;
    stopEditing(): void;
    submitText(): void;
}

/** The editing state that the address bar and its suggestions share. */
export function useAddressEditor(): AddressEditor {
    const store = useAppStore();
    const inputRef = useRef<TextInput>(null);
    const [draft, setDraft] = useState<{ text: string; isTyped: boolean } | null>(null);

    const stopEditing = (): void => {
        inputRef.current?.blur();
        setDraft(null);
    };
    useBackHandler(draft !== null, stopEditing);

    return {
        inputRef,
        isEditing: draft !== null,
        text: draft?.text ?? '',
        query: draft?.isTyped ? draft.text : '',
        startEditing: () =>
            setDraft(draft ?? { text: stripCredentials(selectCurrentUrl(store.getState()) ?? ''), isTyped: false }),
        changeText: text => setDraft({ text, isTyped: true }),
        stopEditing,
        submitText() {
            store.dispatch(submitAddressInput(draft?.text ?? '', 'currentTab'));
            stopEditing();
        },
    };
}
