import { validate as isUuid } from 'uuid';
import { restoreLoginCopies } from '../../storage/recovery/loginCopies';
import { readRecoveryReport, writeRecoveryReport } from '../../storage/recovery/recoveryReport';
import { readReferencedSpaceIds } from '../../storage/recovery/referencedSpaceIds';
import { readSpaceCopies, writeSpaceCopies } from '../../storage/recovery/spaceCopies';
import { readSpaceDeletions } from '../../storage/spaceDeletions';
import { readAllSpaces } from '../../storage/syncSpaces';
import type { Space } from '../../types/records';
import { logError } from '../../utils/log';
import { createRecoveredSpaces, findMissingSpaces, type SpaceRemnant } from '../../utils/records/recoveredSpaces';
import { createSerialQueue } from '../../utils/serialQueue';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { attemptCommit, type ChangeRule } from '../records/commitChanges';
import { selectSpaces } from '../spaces/spaceSelectors';

/** Finds the data stores and the rows that belong neither to one of `spaces` nor to a deletion. */
function findSpaceRemnants(spaces: readonly Space[]): AppThunk<Promise<SpaceRemnant[]>> {
    return async (_dispatch, _getState, { database, services }) => {
        const deletions = await readSpaceDeletions(database);
        const knownIds = [
            ...spaces.flatMap(({ id, dataStoreId }) => [id, dataStoreId]),
            ...deletions.flatMap(({ spaceId, dataStoreId }) => [spaceId, dataStoreId]),
        ];
        // The id of a private store is not a UUID.
        const isRemnantId = (id: string): boolean => isUuid(id) && !knownIds.includes(id);
        const dataStoreIds = (await services.webEngine.listStores()).filter(isRemnantId);
        const spaceIds = (await readReferencedSpaceIds(database)).filter(isRemnantId);
        return [...dataStoreIds.map(dataStoreId => ({ dataStoreId })), ...spaceIds.map(id => ({ id }))];
    };
}

/** Restores each Space whose row is lost, with the logins of a lost file, and stores a report if there is one. */
export function recoverLostSpaces(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database, services }) => {
        const copies = await readSpaceCopies(services.keyValueStore);
        const liveSpaces = selectSpaces(getState());
        const missingSpaces = findMissingSpaces(copies.spaces, await readAllSpaces(database));
        const hasReport = (await readRecoveryReport(database)) !== null;
        if (liveSpaces.length === 0) {
            await restoreLoginCopies(database, services.secretStore);
        }
        // Beside an undamaged database, a remnant is what a deleted Space left behind.
        const hasLostRows = hasReport || liveSpaces.length === 0;
        const spaces = [...liveSpaces, ...missingSpaces];
        const remnants = hasLostRows ? await dispatch(findSpaceRemnants(spaces)) : [];
        if (missingSpaces.length === 0 && remnants.length === 0) {
            return;
        }

        const buildChanges: ChangeRule = async ({ records }, _now, transaction) => {
            if (!hasReport) {
                await writeRecoveryReport(transaction);
            }
            const missingThemes = copies.themes.filter(({ id }) => !records.themes.has(id));
            const themes = [...records.themes.values(), ...missingThemes];
            const recovered = createRecoveredSpaces(remnants, { spaces, themes });
            return { spaces: [...missingSpaces, ...recovered.spaces], themes: [...missingThemes, ...recovered.themes] };
        };
        if (!(await dispatch(attemptCommit(buildChanges, { origin: 'passive' })))) {
            throw new Error('Failed to store the recovered Spaces');
        }
    };
}

/** Keeps the copies that `recoverLostSpaces` reads up to date. */
export function copySpaces({ getState, onStateChange, services }: EffectContext): void {
    const enqueueTask = createSerialQueue();
    function storeCopies(): void {
        const { spaces, themes } = getState().records;
        const copies = { spaces: [...spaces.values()], themes: [...themes.values()] };
        enqueueTask(() => writeSpaceCopies(services.keyValueStore, copies)).catch(error =>
            logError('Failed to store the copies of the Spaces', error),
        );
    }
    storeCopies();
    onStateChange(({ records }) => [records.spaces, records.themes], storeCopies);
}
