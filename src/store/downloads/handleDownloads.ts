import type { EngineEventOf } from '../../types/engineEvents';
import { logError } from '../../utils/log';
import { createSerialQueue } from '../../utils/serialQueue';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { closeBlankPopup } from '../popups/popupThunks';
import { runWithSheetsHeld } from '../ui/runWithSheetsHeld';
import { selectDownloadLabel, selectOrphanedDownload } from './downloadSelectors';
import { downloadCompleted, downloadRemoved } from './downloadsSlice';

function discardDownload(requestId: string, filePath: string | null): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        dispatch(downloadRemoved(requestId));
        if (filePath !== null) {
            // The error is left out of the log, because it can contain the file name of a private download.
            await services.files
                .deleteFile(filePath)
                .catch(() => logError(`Failed to delete the file of requestId=${requestId}`, null));
        }
    };
}

/** Offers the oldest complete download in the save sheet, which only an app in the foreground can present. */
function saveNextDownload(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const download = getState().downloads.find(({ filePath }) => filePath !== null);
        if (!download?.filePath || services.appLifecycle.getState() !== 'active') {
            return;
        }
        const getLabel = (): string => selectDownloadLabel(getState(), download);
        const { filePath, mimeType } = download;
        const message = await dispatch(runWithSheetsHeld(() => services.files.saveFile(filePath, mimeType))).then(
            isSaved => (isSaved ? `Saved ${getLabel()}` : `Didn't save ${getLabel()}`),
            () => `Couldn't save ${getLabel()}. Check that your device has free storage.`,
        );
        dispatch(noticeShown({ message }));
        await dispatch(discardDownload(download.requestId, download.filePath));
        await dispatch(saveNextDownload());
    };
}

/** Ends each download in the save sheet, one at a time, and deletes its temporary file. */
export function handleDownloads(context: EffectContext): void {
    const { dispatch, getState, services, addCleanup, onForeground, onStateChange } = context;
    const enqueueTask = createSerialQueue();
    const saveDownloads = (): Promise<void> => enqueueTask(() => dispatch(saveNextDownload()));

    function handleDownloadEnd({ pageId, requestId, filePath }: EngineEventOf<'downloadEnded'>): void {
        const download = getState().downloads.find(candidate => candidate.requestId === requestId);
        if (!download) {
            dispatch(discardDownload(requestId, filePath));
        } else if (filePath === null) {
            dispatch(downloadRemoved(requestId));
            dispatch(noticeShown({ message: `Couldn't download ${selectDownloadLabel(getState(), download)}` }));
        } else {
            dispatch(downloadCompleted({ requestId, filePath }));
            saveDownloads();
        }
        dispatch(closeBlankPopup(pageId));
    }

    // Not `onPageEvent`, which drops the events of unknown pages: on iOS a download outlives its page.
    addCleanup(services.webEngine.subscribe(event => event.type === 'downloadEnded' && handleDownloadEnd(event)));
    onForeground(saveDownloads);
    onStateChange(
        selectOrphanedDownload,
        download => download && dispatch(discardDownload(download.requestId, download.filePath)),
    );
}
