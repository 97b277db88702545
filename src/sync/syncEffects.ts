import type { Effect, EffectContext } from '../store/core/effectContext';
import { reportFailure } from '../store/notice/reportFailure';
import { processRemoteDeletions } from './remoteSpaceDeletions';
import { scheduleSyncs } from './scheduleSyncs';
import { resumeSync } from './syncAccount';
import { unloadStalePages } from './unloadStalePages';

function resumeAtLaunch({ dispatch }: EffectContext): void {
    dispatch(resumeSync()).catch(error => dispatch(reportFailure(error, "Couldn't read your sync settings.")));
    dispatch(processRemoteDeletions());
}

export const syncEffects: Effect[] = [scheduleSyncs, unloadStalePages, resumeAtLaunch];
