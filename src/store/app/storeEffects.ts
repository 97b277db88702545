import { confineSavedPages } from '../browsing/confineSavedPages';
import { dismissPrivateNotice } from '../browsing/dismissPrivateNotice';
import { handleWebSearches } from '../browsing/handleWebSearches';
import { mirrorPagesToTabs } from '../browsing/mirrorPagesToTabs';
import { protectScreen } from '../browsing/protectScreen';
import { repairSelection } from '../browsing/repairSelection';
import { stampSettledTitles } from '../browsing/stampSettledTitles';
import { trackSavedUrlTargets } from '../browsing/trackSavedUrlTargets';
import { trackSupersededPages } from '../browsing/trackSupersededPages';
import { wipePrivateStore } from '../browsing/wipePrivateStore';
import type { Effect } from '../core/effectContext';
import { handleDownloads } from '../downloads/handleDownloads';
import { persistTransfers } from '../downloads/persistTransfers';
import { recordFavicons } from '../history/recordFavicons';
import { recordHistory } from '../history/recordHistory';
import { handleExternalNavigations } from '../links/handleExternalNavigations';
import { handleLinkPresses } from '../links/handleLinkPresses';
import { receiveSharedLinks } from '../links/receiveSharedLinks';
import { handleLoginMessages } from '../logins/handleLoginMessages';
import { lockPasswordsInBackground } from '../logins/passwordLock';
import { handleTotpLinks } from '../logins/totpLinks';
import { activateVisiblePages } from '../pages/activateVisiblePages';
import { handleRefreshPulls } from '../pages/handleRefreshPulls';
import { keepPageStates } from '../pages/keepPageStates';
import { reconcilePages } from '../pages/reconcilePages';
import { trackRedirectChains } from '../pages/redirectChains';
import { applySystemAutofill } from '../pages/systemAutofill';
import { trackPageState } from '../pages/trackPageState';
import { collapseBarOnScroll } from '../pageTools/collapseBarOnScroll';
import { endDocumentTools } from '../pageTools/endDocumentTools';
import { pollLanguageDownloads } from '../pageTools/pollLanguageDownloads';
import { trackToolPanel } from '../pageTools/trackToolPanel';
import { applyZoom } from '../pageTools/zoom';
import { applyBlockingPolicy } from '../permissions/applyBlockingPolicy';
import { applyCertificateExceptions } from '../permissions/certificateExceptions';
import { applyContentModes } from '../permissions/contentModes';
import { discardPrivateChoices } from '../permissions/discardPrivateChoices';
import { closeExternalLinkPopups } from '../popups/closeExternalLinkPopups';
import { handlePopups } from '../popups/handlePopups';
import { showFocusedPages } from '../popups/showFocusedPages';
import { grantPermissions } from '../prompts/grantPermissions';
import { queuePrompts } from '../prompts/queuePrompts';
import { revokePermissions } from '../prompts/revokePermissions';
import { persistSettings } from '../settings/persistSettings';
import { recordActiveIndex } from '../splitGroups/recordActiveIndex';
import { recordTabVisits } from '../tabs/recordTabVisits';
import { trackFold } from '../ui/trackFold';

/**
 * These start before any page exists, and their handlers run in this order. `trackPageState` is first, so that the
 * others find an event's result in the state.
 */
export const storeEffects: Effect[] = [
    trackPageState,
    trackRedirectChains,
    repairSelection,
    reconcilePages,
    activateVisiblePages,
    keepPageStates,
    applySystemAutofill,
    trackSavedUrlTargets,
    trackSupersededPages,
    mirrorPagesToTabs,
    stampSettledTitles,
    confineSavedPages,
    recordTabVisits,
    handlePopups,
    showFocusedPages,
    handleExternalNavigations,
    wipePrivateStore,
    dismissPrivateNotice,
    protectScreen,
    persistSettings,
    recordHistory,
    recordFavicons,
    trackFold,
    recordActiveIndex,
    handleLinkPresses,
    handleWebSearches,
    handleRefreshPulls,
    handleTotpLinks,
    handleLoginMessages,
    lockPasswordsInBackground,
    applyZoom,
    trackToolPanel,
    collapseBarOnScroll,
    endDocumentTools,
    pollLanguageDownloads,
    receiveSharedLinks,
    applyBlockingPolicy,
    applyContentModes,
    applyCertificateExceptions,
    discardPrivateChoices,
    queuePrompts,
    grantPermissions,
    revokePermissions,
    handleDownloads,
    persistTransfers,
    closeExternalLinkPopups,
];
