import type { Effect, EffectContext } from '../effectContext';
import { recordActiveIndex } from '../splitGroups/recordActiveIndex';
import { handleLinkPresses } from './handleLinkPresses';
import { foldChanged, layoutReducer } from './layoutSlice';

function trackFold({ dispatch, addCleanup, services }: EffectContext): void {
    addCleanup(services.foldMonitor.subscribe(fold => dispatch(foldChanged(fold))));
}

export const layoutReducers = { layout: layoutReducer };

export const layoutEffects: Effect[] = [trackFold, recordActiveIndex, handleLinkPresses];
