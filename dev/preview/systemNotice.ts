const NOTICE_DURATION_MS = 3000;

const noticeElement = document.getElementById('system-notice')!;
let hideTimer: number | undefined;

export function showPersistentNotice(text: string): void {
    window.clearTimeout(hideTimer);
    noticeElement.textContent = text;
    noticeElement.hidden = false;
}

/** Describes the system UI that a phone would show at this point. */
export async function showSystemNotice(text: string): Promise<void> {
    showPersistentNotice(text);
    hideTimer = window.setTimeout(() => {
        noticeElement.hidden = true;
    }, NOTICE_DURATION_MS);
}
