import { weakMapMemoize } from '@reduxjs/toolkit';
import type { BrowsingScope } from '../../types/pages';
import type { BlockingLevel } from '../../types/records';
import type { BlockingPolicy } from '../../types/webEngine';
import { listSiteBlockingLevels } from '../../utils/permissions';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { applyPageSetting } from '../pages/applyPageSetting';
import { selectDataStoreId } from '../pages/pageSelectors';
import { selectSpace } from '../spaces/spaceSelectors';
import { selectStoreChoices } from './permissionSelectors';

const getSiteLevels = weakMapMemoize(listSiteBlockingLevels);

/** A private page takes the level of the Space that it was opened from, which it can outlive, but no site levels. */
function selectBlockingPolicy(
    state: RootState,
    { spaceId, dataStoreId }: { spaceId: string; dataStoreId?: string },
): BlockingPolicy {
    return {
        level: selectSpace(state, spaceId)?.blockingLevel ?? 'strict',
        siteLevels: getSiteLevels(selectStoreChoices(state, dataStoreId)),
    };
}

/** The level that the engine applies while a page of `scope` is on `origin`. */
export function selectSiteBlockingLevel(state: RootState, scope: BrowsingScope, origin: string): BlockingLevel {
    const policy = selectBlockingPolicy(state, {
        spaceId: scope.spaceId,
        dataStoreId: selectDataStoreId(state, scope),
    });
    return policy.siteLevels.find(siteLevel => siteLevel.origin === origin)?.level ?? policy.level;
}

/** Sends each page its blocking policy before its first load, and again after each change. */
export function applyBlockingPolicy(context: EffectContext): void {
    applyPageSetting(context, selectBlockingPolicy, (pageId, policy) =>
        context.services.webEngine.setBlockingPolicy(pageId, policy),
    );
}
