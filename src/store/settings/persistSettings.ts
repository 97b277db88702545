import { writeSelection, writeSettings } from '../../storage/settings';
import { createSerialQueue } from '../../utils/serialQueue';
import type { EffectContext } from '../effectContext';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../notice/reportFailure';

/** Writes the settings and the selection after each change. */
export function persistSettings({ dispatch, onStateChange, services: { keyValueStore } }: EffectContext): void {
    const enqueueTask = createSerialQueue();
    const enqueueWrite = (write: () => Promise<void>): Promise<void> =>
        enqueueTask(write).catch(error => dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE)));

    onStateChange(
        state => state.settings,
        settings => enqueueWrite(() => writeSettings(keyValueStore, settings)),
    );
    onStateChange(
        state => state.selection,
        selection => enqueueWrite(() => writeSelection(keyValueStore, selection)),
    );
}
