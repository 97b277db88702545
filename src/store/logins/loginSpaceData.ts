import { countLogins, deleteSpaceLoginRows } from '../../storage/logins';
import { deleteUnreferencedSecrets } from '../../storage/loginSecrets';
import { deleteLoginCopies } from '../../storage/recovery/loginCopies';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';
import { enqueueLoginTask, enqueueLoginWrite } from './loginQueue';
import { discardCandidates } from './saveCandidates';

export const loginSpaceData: SpaceDataOwner = {
    tableNames: ['logins', 'loginExclusions'],
    // Queued, so that the count includes a login that is being saved.
    countItems: spaceId =>
        enqueueLoginTask(async (_dispatch, _getState, { database }) => ({
            loginCount: await countLogins(database, spaceId),
        })),
    deleteItems: spaceId =>
        enqueueLoginWrite(async (dispatch, _getState, { database, services }) => {
            dispatch(discardCandidates(candidate => candidate.spaceId === spaceId));
            await deleteSpaceLoginRows(database, spaceId);
            // Called here so that a failure rejects: the Space's deletion must not count as finished.
            await deleteUnreferencedSecrets(database, services.secretStore);
            await deleteLoginCopies(services.secretStore);
        }),
};
