import { writeSelection, writeSettings } from '../../storage/settings';
import type { Settings } from '../../types/settings';
import { createSerialQueue } from '../../utils/serialQueue';
import type { EffectContext } from '../core/effectContext';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../notice/reportFailure';
import { settingsChanged, settingsReverted } from './settingsSlice';

/** Writes the settings and the selection after each change. Settings that cannot be written are reverted. */
export function persistSettings({ dispatch, getState, onAction, onStateChange, services }: EffectContext): void {
    const enqueueTask = createSerialQueue();
    const enqueueWrite = (write: () => Promise<void>): Promise<void> =>
        enqueueTask(write).catch(error => dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE)));
    let storedSettings = getState().settings;

    async function storeSettings(settings: Settings): Promise<void> {
        try {
            await writeSettings(services.keyValueStore, settings);
            storedSettings = settings;
        } catch (error) {
            // A later change has a write of its own in the queue.
            if (settings === getState().settings) {
                dispatch(settingsReverted(storedSettings));
            }
            throw error;
        }
    }

    onAction(settingsChanged, () => {
        const { settings } = getState();
        return enqueueWrite(() => storeSettings(settings));
    });
    onStateChange(
        state => state.selection,
        selection => enqueueWrite(() => writeSelection(services.keyValueStore, selection)),
    );
}
