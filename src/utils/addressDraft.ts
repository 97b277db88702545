import { MAX_URL_LENGTH } from '../constants/pageLimits';
import type { Unsubscribe } from '../types/subscription';

/** The field's `maxLength`. One over the limit, so that a longer paste is refused instead of silently truncated. */
export const MAX_FIELD_LENGTH = MAX_URL_LENGTH + 1;

export interface HostCompletion {
    /** Starts with the typed text, ignoring case. */
    host: string;
    url: string;
}

export interface DraftState {
    text: string;
    /** False while `text` is still the page's own URL. */
    isTyped: boolean;
    completion: HostCompletion | null;
}

/** The text of an address field. It is outside React and Redux, so that a keystroke renders only its subscribers. */
export interface AddressDraft {
    getState(): DraftState;
    subscribe(listener: () => void): Unsubscribe;
    resetText(text: string): void;
    /** Takes the field's whole text after an edit. */
    changeText(text: string): void;
    clearText(): void;
}

interface DraftOptions {
    findCompletion(text: string): Promise<HostCompletion | null>;
    onTextTooLong(): void;
}

/** Returns the part of the completion that follows the typed text, or an empty string. */
export function getCompletionSuffix({ text, completion }: DraftState): string {
    return completion?.host.slice(text.length) ?? '';
}

export function createAddressDraft({ findCompletion, onTextTooLong }: DraftOptions): AddressDraft {
    const listeners = new Set<() => void>();
    let state: DraftState = { text: '', isTyped: false, completion: null };

    function setState(nextState: DraftState): void {
        state = nextState;
        listeners.forEach(listener => listener());
    }

    async function setTextAndComplete(text: string): Promise<void> {
        // A completion that still fits stays during the query, so that it does not flicker.
        const completion = state.completion?.host.startsWith(text.toLowerCase()) ? state.completion : null;
        const pendingState = { text, isTyped: true, completion };
        setState(pendingState);
        const nextCompletion = await findCompletion(text);
        if (state === pendingState && nextCompletion?.url !== completion?.url) {
            setState({ ...state, completion: nextCompletion });
        }
    }

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        resetText: text => setState({ text, isTyped: false, completion: null }),
        clearText: () => setState({ text: '', isTyped: true, completion: null }),
        changeText(text) {
            const isBackspace = text === state.text.slice(0, -1);
            if (text.length > MAX_URL_LENGTH) {
                onTextTooLong();
            } else if (isBackspace && getCompletionSuffix(state) !== '') {
                setState({ ...state, completion: null });
            } else if (!state.isTyped || text.startsWith(state.text)) {
                setTextAndComplete(text);
            } else {
                setState({ text, isTyped: true, completion: null });
            }
        },
    };
}
