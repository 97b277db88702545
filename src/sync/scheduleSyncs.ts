import { RECORD_TABLE_NAMES } from '../constants/records';
import type { EffectContext } from '../store/core/effectContext';
import { changesCommitted } from '../store/records/recordsReducer';
import { selectIsSyncEnabled } from '../store/syncStatus/syncSelectors';
import { syncRequested } from '../store/syncStatus/syncSlice';
import { runSync } from './runSync';

const EDIT_DEBOUNCE_MS = 2000;
/** Continuous edits, such as a page that keeps changing its URL, postpone a sync by no more than this. */
const MAX_EDIT_DELAY_MS = 30_000;
/** Doubles with each consecutive failure, up to `MAX_RETRY_DELAY_MS`. */
const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Syncs on request, on foreground, on reconnect and after edits, and retries a failure with exponential backoff. */
export function scheduleSyncs(context: EffectContext): void {
    const { dispatch, getState, onAction, onForeground, onBackground, onStateChange, addCleanup, services } = context;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let editDeadline: number | null = null;
    let failureCount = 0;
    let isRunning = false;
    let isRequested = false;
    let isStopped = false;
    let wasOnline = true;

    const canSync = (): boolean => !isStopped && selectIsSyncEnabled(getState());

    function startTimer(delayMs: number): void {
        clearTimeout(timer);
        timer = setTimeout(requestSync, delayMs);
    }

    async function requestSync(): Promise<void> {
        isRequested = true;
        if (isRunning) {
            return;
        }
        isRunning = true;
        while (isRequested && canSync()) {
            isRequested = false;
            editDeadline = null;
            clearTimeout(timer);
            if (await dispatch(runSync())) {
                failureCount = 0;
            } else if (canSync()) {
                startTimer(Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
                failureCount += 1;
            }
        }
        isRunning = false;
    }

    onAction(changesCommitted, ({ changes, origin }) => {
        const isEdit = origin === 'user' && RECORD_TABLE_NAMES.some(tableName => changes[tableName]?.length);
        const isAwaitingRetry = failureCount > 0 && !isRunning;
        if (isEdit && canSync() && !isAwaitingRetry) {
            editDeadline ??= Date.now() + MAX_EDIT_DELAY_MS;
            startTimer(Math.min(EDIT_DEBOUNCE_MS, editDeadline - Date.now()));
        }
    });
    onAction(syncRequested, requestSync);
    onForeground(requestSync);
    // Timers stop in the background, so a debounced edit is sent now.
    onBackground(() => editDeadline !== null && requestSync());
    onStateChange(selectIsSyncEnabled, () => {
        failureCount = 0;
    });
    addCleanup(
        services.connectivity.subscribe(isOnline => {
            if (isOnline && (!wasOnline || failureCount > 0)) {
                requestSync();
            }
            wasOnline = isOnline;
        }),
    );
    addCleanup(() => {
        isStopped = true;
        clearTimeout(timer);
    });
}
