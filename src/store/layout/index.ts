import type { Effect, EffectContext } from '../core/effectContext';
import { handleLinkPresses } from '../links/handleLinkPresses';
import { recordActiveIndex } from '../splitGroups/recordActiveIndex';
import { foldChanged, layoutReducer } from '../ui/layoutSlice';

function trackFold({ dispatch, addCleanup, services }: EffectContext): void {
    addCleanup(services.foldMonitor.subscribe(fold => dispatch(foldChanged(fold))));
}

export const layoutReducers = { layout: layoutReducer };

export const layoutEffects: Effect[] = [trackFold, recordActiveIndex, handleLinkPresses];
