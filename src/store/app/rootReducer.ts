import { combineReducers } from '@reduxjs/toolkit';
import { reduceArchiveRevision } from '../archive/archiveRevision';
import { downloadsReducer } from '../downloads/downloadsSlice';
import { reduceHistory } from '../history/historyReducer';
import { sharedLinksReducer } from '../links/sharedLinksSlice';
import { loginsReducer } from '../logins/loginsSlice';
import { totpLinkReducer } from '../logins/totpLinkSlice';
import { noticeReducer } from '../notice/noticeSlice';
import { pagesReducer } from '../pages/pagesSlice';
import { redirectChainsReducer } from '../pages/redirectChains';
import { readerReducer } from '../pageTools/readerSlice';
import { toolPanelReducer } from '../pageTools/toolPanelSlice';
import { translationsReducer } from '../pageTools/translationsSlice';
import { unverifiedHostsReducer } from '../permissions/certificateExceptions';
import { reducePermissions } from '../permissions/permissionsReducer';
import { pendingPopupsReducer } from '../popups/pendingPopupsSlice';
import { promptsReducer } from '../prompts/promptsSlice';
import { reduceRecords } from '../records/recordsReducer';
import { privateTabsReducer } from '../selection/privateTabsSlice';
import { selectionReducer } from '../selection/selectionSlice';
import { settingsReducer } from '../settings/settingsSlice';
import { sidebarReducer } from '../sidebar/sidebarSlice';
import { syncReducer } from '../syncStatus/syncSlice';
import { browserRevealReducer } from '../ui/browserRevealSlice';
import { browserReducer } from '../ui/browserSlice';
import { displayReducer } from '../ui/displaySlice';
import { launchReducer } from '../ui/launchSlice';
import { layoutReducer } from '../ui/layoutSlice';

export const rootReducer = combineReducers({
    archiveRevision: reduceArchiveRevision,
    browser: browserReducer,
    display: displayReducer,
    downloads: downloadsReducer,
    history: reduceHistory,
    isBrowserRevealPending: browserRevealReducer,
    launch: launchReducer,
    layout: layoutReducer,
    logins: loginsReducer,
    notice: noticeReducer,
    pages: pagesReducer,
    pageToolPanel: toolPanelReducer,
    pendingPopups: pendingPopupsReducer,
    permissions: reducePermissions,
    privateTabs: privateTabsReducer,
    prompts: promptsReducer,
    readerPageIds: readerReducer,
    records: reduceRecords,
    redirectChains: redirectChainsReducer,
    selection: selectionReducer,
    settings: settingsReducer,
    sharedLinks: sharedLinksReducer,
    sidebar: sidebarReducer,
    sync: syncReducer,
    totpLink: totpLinkReducer,
    translations: translationsReducer,
    unverifiedHosts: unverifiedHostsReducer,
});
