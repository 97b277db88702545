import type { EngineEvent } from '../types/engineEvents';
import type { Unsubscribe } from '../types/subscription';
import NativeWebEngine from './specs/NativeWebEngine';

type EngineListener = (event: EngineEvent) => void;

const progressListeners = new Set<EngineListener>();

/** Merges the native module's events with the progress that each `PageView` reports. */
export function subscribeToEngineEvents(listener: EngineListener): Unsubscribe {
    const subscription = NativeWebEngine.onEngineEvent(event => listener(event as EngineEvent));
    progressListeners.add(listener);
    return () => {
        subscription.remove();
        progressListeners.delete(listener);
    };
}

export function emitLoadProgress(pageId: string, progress: number): void {
    progressListeners.forEach(listener => listener({ type: 'loadProgressed', pageId, progress }));
}
