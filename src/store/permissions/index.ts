import type { Effect } from '../core/effectContext';
import { downloadsReducer } from '../downloads/downloadsSlice';
import { handleDownloads } from '../downloads/handleDownloads';
import { closeExternalLinkPopups } from '../popups/closeExternalLinkPopups';
import { pendingPopupsReducer } from '../popups/pendingPopupsSlice';
import { grantPermissions } from '../prompts/grantPermissions';
import { promptsReducer } from '../prompts/promptsSlice';
import { queuePrompts } from '../prompts/queuePrompts';
import { revokePermissions } from '../prompts/revokePermissions';
import { applyBlockingPolicy } from './applyBlockingPolicy';
import { discardPrivateChoices } from './discardPrivateChoices';
import { reducePermissions } from './permissionsReducer';

export const permissionReducers = {
    downloads: downloadsReducer,
    pendingPopups: pendingPopupsReducer,
    permissions: reducePermissions,
    prompts: promptsReducer,
};

export const permissionEffects: Effect[] = [
    applyBlockingPolicy,
    discardPrivateChoices,
    queuePrompts,
    grantPermissions,
    revokePermissions,
    handleDownloads,
    closeExternalLinkPopups,
];
