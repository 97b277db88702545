import { postEvent } from './appBridge';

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
    const reportEdit = (event: Event): void => {
        if (event.isTrusted) {
            removeEventListener('input', reportEdit, true);
            postEvent({ type: 'fieldEdited' });
        }
    };
    addEventListener('input', reportEdit, true);
}

/** Reports the activity that exempts a page from eviction and auto-archive. */
export function observePageActivity(): void {
    observeAudio();
    observeFieldEdits();
}
