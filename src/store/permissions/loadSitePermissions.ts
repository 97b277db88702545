import type { AppThunk } from '../types';

/** Runs at launch, before any page exists. A rejection shows the launch error screen. */
export function loadSitePermissions(): AppThunk<Promise<void>> {
    return async () => {};
}
