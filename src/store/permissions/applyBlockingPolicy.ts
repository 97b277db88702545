import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Page } from '../../types/pages';
import type { BlockingPolicy } from '../../types/webEngine';
import { listSiteBlockingLevels } from '../../utils/permissions';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { applyPageSetting } from '../pages/applyPageSetting';
import { selectSpace } from '../spaces/spaceSelectors';
import { selectStoreChoices } from './permissionSelectors';

const getSiteLevels = weakMapMemoize(listSiteBlockingLevels);

/** A private page takes the level of the Space that it was opened from, which it can outlive, but no site levels. */
function selectBlockingPolicy(state: RootState, page: Page): BlockingPolicy {
    return {
        level: selectSpace(state, page.spaceId)?.blockingLevel ?? 'strict',
        siteLevels: getSiteLevels(selectStoreChoices(state, page.dataStoreId)),
    };
}

/** Sends each page its blocking policy before its first load, and again after each change. */
export function applyBlockingPolicy(context: EffectContext): void {
    applyPageSetting(context, selectBlockingPolicy, (pageId, policy) =>
        context.services.webEngine.setBlockingPolicy(pageId, policy),
    );
}
