import { archiveEffects } from '../archive';
import { mirrorPagesToTabs } from '../browsing/mirrorPagesToTabs';
import { protectScreen } from '../browsing/protectScreen';
import { repairSelection } from '../browsing/repairSelection';
import { wipePrivateStore } from '../browsing/wipePrivateStore';
import type { Effect } from '../core/effectContext';
import { historyEffects } from '../history';
import { layoutEffects } from '../layout';
import { handleExternalNavigations } from '../links/handleExternalNavigations';
import { loginEffects } from '../logins';
import { activateVisiblePages } from '../pages/activateVisiblePages';
import { reconcilePages } from '../pages/reconcilePages';
import { trackPageState } from '../pages/trackPageState';
import { pageToolEffects } from '../pageTools';
import { permissionEffects } from '../permissions';
import { handlePopups } from '../popups/handlePopups';
import { persistSettings } from '../settings/persistSettings';
import { recordTabVisits } from '../tabs/recordTabVisits';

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
