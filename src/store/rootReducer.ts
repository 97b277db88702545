import { combineReducers } from '@reduxjs/toolkit';
import { archiveReducers } from './archive';
import { browserReducer } from './browser/browserSlice';
import { historyReducers } from './history';
import { launchReducer } from './launch/launchSlice';
import { layoutReducers } from './layout';
import { loginReducers } from './logins';
import { noticeReducer } from './notice/noticeSlice';
import { pagesReducer } from './pages/pagesSlice';
import { pageToolReducers } from './pageTools';
import { permissionReducers } from './permissions';
import { privateTabsReducer } from './privateTabs/privateTabsSlice';
import { reduceRecords } from './records/recordsReducer';
import { selectionReducer } from './selection/selectionSlice';
import { settingsReducer } from './settings/settingsSlice';
import { sidebarReducer } from './sidebar/sidebarSlice';
import { reduceReplacedSpaceIds } from './spaces/replacedSpaceIds';
import { syncReducers } from './sync';

export const rootReducer = combineReducers({
    browser: browserReducer,
    launch: launchReducer,
    notice: noticeReducer,
    pages: pagesReducer,
    privateTabs: privateTabsReducer,
    records: reduceRecords,
    replacedSpaceIds: reduceReplacedSpaceIds,
    selection: selectionReducer,
    settings: settingsReducer,
    sidebar: sidebarReducer,
    ...archiveReducers,
    ...historyReducers,
    ...layoutReducers,
    ...loginReducers,
    ...pageToolReducers,
    ...permissionReducers,
    ...syncReducers,
});
