import { autoArchiveTabs } from '../archive/autoArchiveTabs';
import type { Effect } from '../core/effectContext';
import { pruneInBackground } from '../history/pruneInBackground';
import { enforceRetention } from '../history/retention';
import { publishSpaceShortcuts } from '../links/spaceShortcuts';
import { recoverInterruptedLoginWrites } from '../logins/loginQueue';
import { copyLoginsInBackground, migrateKeystoreItems } from '../logins/secretMaintenance';
import { clampFutureTimes } from '../records/clampFutureTimes';
import { eraseInBackground } from '../records/erasure';
import { copySpaces } from './recoverSpaces';

/** No page depends on these, so they start after the first page has been requested. */
export const maintenanceEffects: Effect[] = [
    copySpaces,
    clampFutureTimes,
    autoArchiveTabs,
    enforceRetention,
    pruneInBackground,
    recoverInterruptedLoginWrites,
    migrateKeystoreItems,
    copyLoginsInBackground,
    publishSpaceShortcuts,
    eraseInBackground,
];
