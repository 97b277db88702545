import { postEvent } from './appBridge';

/** A query is cheap to retype, and a site that searches without a new document would otherwise stay edited. */
const SEARCH_SELECTOR = 'search, [role=search], [role=searchbox], [type=search]';

function isAudible(media: HTMLMediaElement): boolean {
    return !media.paused && !media.ended && !media.muted && media.volume > 0;
}

function observeAudio(): void {
    let wasPlaying = false;
    const reportAudio = (): void => {
        const isPlaying = Array.from(document.querySelectorAll<HTMLMediaElement>('audio, video')).some(isAudible);
        if (isPlaying !== wasPlaying) {
            wasPlaying = isPlaying;
            postEvent({ type: 'audioChanged', isPlaying });
        }
    };
    for (const eventType of ['playing', 'pause', 'ended', 'emptied', 'volumechange']) {
        addEventListener(eventType, reportAudio, true);
    }
}

function observeFieldEdits(): void {
    const reportEdit = (): void => postEvent({ type: 'fieldEdited' });
    const handleInput = (event: Event): void => {
        if (event.isTrusted && !(event.target as Element).closest(SEARCH_SELECTOR)) {
            removeEventListener('input', handleInput, true);
            reportEdit();
            // The back/forward cache restores the typed text, but the app sees a new document.
            addEventListener('pageshow', ({ persisted }) => persisted && reportEdit());
        }
    };
    addEventListener('input', handleInput, true);
}

/** Reports the activity that exempts a page from eviction and auto-archive. */
export function observePageActivity(): void {
    observeAudio();
    observeFieldEdits();
}
