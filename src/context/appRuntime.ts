import { createDatabase } from '../storage/database';
import { createMonitoredConnection } from '../storage/recovery/openDatabase';
import { createAppStore } from '../store/app/createAppStore';
import { maintenanceEffects } from '../store/app/maintenanceEffects';
import { prepareLaunch } from '../store/app/prepareLaunch';
import { storeEffects } from '../store/app/storeEffects';
import { startEffects } from '../store/core/effectContext';
import type { AppStore, ThunkDependencies } from '../store/core/types';
import { launchStatusChanged } from '../store/ui/launchSlice';
import { syncEffects } from '../sync/syncEffects';
import type { Services } from '../types/services';
import type { Unsubscribe } from '../types/subscription';

/** The app without its views: the store and the effects that run on it. */
export interface AppRuntime extends ThunkDependencies {
    store: AppStore;
    /** Sets `launch.status`. May be called again unless that is `ready`. */
    startApp(): Promise<void>;
    stopApp(): void;
}

export function createAppRuntime(services: Services): AppRuntime {
    const dependencies = { services, database: createDatabase(createMonitoredConnection(services)) };
    const store = createAppStore(dependencies);
    const cleanups: Unsubscribe[] = [];

    return {
        ...dependencies,
        store,
        async startApp() {
            store.dispatch(launchStatusChanged('loading'));
            const status = await store.dispatch(prepareLaunch());
            if (status !== 'ready') {
                store.dispatch(launchStatusChanged(status));
                return;
            }
            cleanups.push(startEffects(store, dependencies, storeEffects));
            store.dispatch(launchStatusChanged('ready'));
            cleanups.push(startEffects(store, dependencies, [...maintenanceEffects, ...syncEffects]));
        },
        stopApp: () => cleanups.forEach(stopEffects => stopEffects()),
    };
}
