import type { EffectContext } from '../core/effectContext';
import { foldChanged } from './layoutSlice';

export function trackFold({ dispatch, addCleanup, services }: EffectContext): void {
    addCleanup(services.foldMonitor.subscribe(fold => dispatch(foldChanged(fold))));
}
