import { combineReducers } from '@reduxjs/toolkit';
import { archiveReducers } from '../archive';
import { historyReducers } from '../history';
import { layoutReducers } from '../layout';
import { loginReducers } from '../logins';
import { noticeReducer } from '../notice/noticeSlice';
import { pagesReducer } from '../pages/pagesSlice';
import { pageToolReducers } from '../pageTools';
import { permissionReducers } from '../permissions';
import { reduceRecords } from '../records/recordsReducer';
import { privateTabsReducer } from '../selection/privateTabsSlice';
import { selectionReducer } from '../selection/selectionSlice';
import { settingsReducer } from '../settings/settingsSlice';
import { sidebarReducer } from '../sidebar/sidebarSlice';
import { reduceReplacedSpaceIds } from '../spaces/replacedSpaceIds';
import { syncReducers } from '../sync';
import { browserReducer } from '../ui/browserSlice';
import { launchReducer } from '../ui/launchSlice';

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
