import { AppState } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../types/device';
import NativeDeviceMonitor from './specs/NativeDeviceMonitor';
import { toUnsubscribe } from './toUnsubscribe';

/** `AppState` reports `unknown` while the app launches, which counts as active. */
function toLifecycleState(status: string): LifecycleState {
    return status === 'inactive' || status === 'background' ? status : 'active';
}

export const appLifecycle: AppLifecycle = {
    getState: () => toLifecycleState(AppState.currentState),
    subscribeToState: listener =>
        toUnsubscribe(AppState.addEventListener('change', status => listener(toLifecycleState(status)))),
    subscribeToMemoryWarnings(listener) {
        const subscription = NativeDeviceMonitor.onMemoryWarning(listener);
        NativeDeviceMonitor.startMonitoring();
        return toUnsubscribe(subscription);
    },
};
