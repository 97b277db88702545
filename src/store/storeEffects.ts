import { archiveEffects } from './archive';
import { handleExternalNavigations } from './browser/handleExternalNavigations';
import { protectScreen } from './browser/protectScreen';
import type { Effect } from './effectContext';
import { historyEffects } from './history';
import { layoutEffects } from './layout';
import { loginEffects } from './logins';
import { activateVisiblePages } from './pages/activateVisiblePages';
import { reconcilePages } from './pages/reconcilePages';
import { trackPageState } from './pages/trackPageState';
import { pageToolEffects } from './pageTools';
import { permissionEffects } from './permissions';
import { handlePopups } from './popups/handlePopups';
import { wipePrivateStore } from './privateTabs/wipePrivateStore';
import { repairSelection } from './selection/repairSelection';
import { persistSettings } from './settings/persistSettings';
import { mirrorPagesToTabs } from './tabs/mirrorPagesToTabs';
import { recordTabVisits } from './tabs/recordTabVisits';

/** Handlers run in this order. `trackPageState` is first, so that the others find an event's result in the state. */
export const storeEffects: Effect[] = [
    trackPageState,
    repairSelection,
    reconcilePages,
    activateVisiblePages,
    mirrorPagesToTabs,
    recordTabVisits,
    handlePopups,
    handleExternalNavigations,
    wipePrivateStore,
    protectScreen,
    persistSettings,
    ...archiveEffects,
    ...historyEffects,
    ...layoutEffects,
    ...loginEffects,
    ...pageToolEffects,
    ...permissionEffects,
];
