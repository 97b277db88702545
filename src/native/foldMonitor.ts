import type { Fold, FoldMonitor } from '../types/device';
import NativeDeviceMonitor from './specs/NativeDeviceMonitor';
import { toUnsubscribe } from './toUnsubscribe';

export const foldMonitor: FoldMonitor = {
    subscribe(listener) {
        const subscription = NativeDeviceMonitor.onFoldChanged(event =>
            listener((event as { fold: Fold | null }).fold),
        );
        // startMonitoring emits the current fold, so it must follow the subscription.
        NativeDeviceMonitor.startMonitoring();
        return toUnsubscribe(subscription);
    },
};
