import { useState } from 'react';
import { importBookmarks, previewBookmarkImport, type BookmarkImportPreview } from '../store/bookmarks/bookmarkThunks';
import { noticeShown } from '../store/notice/noticeSlice';
import { describeFailure, reportFailure, SAVE_FAILURE_MESSAGE } from '../store/notice/reportFailure';
import { pickFile } from '../store/ui/pickFile';
import type { BookmarkImportSummary } from '../types/bookmarks';
import { CancellationError } from '../utils/cancellation';
import { useAppDispatch } from './storeHooks';
import type { Transfer } from './useTransfer';

const READ_FAILURE_MESSAGE = "Check that it's an HTML file in UTF-8 and that it has finished downloading.";

type BookmarkImportStep =
    | { name: 'start' }
    | { name: 'refused'; message: string }
    | { name: 'preview'; preview: BookmarkImportPreview }
    | { name: 'summary'; summary: BookmarkImportSummary };

interface BookmarkImport {
    step: BookmarkImportStep;
    chooseFile(): Promise<void>;
    startImport(preview: BookmarkImportPreview): Promise<void>;
    cancelImport(): void;
}

/** The steps of an import. A failed or cancelled write returns to the preview, so that the user can try again. */
export function useBookmarkImport(spaceId: string, { runTransfer }: Transfer): BookmarkImport {
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<BookmarkImportStep>({ name: 'start' });

    return {
        step,
        async chooseFile() {
            try {
                const file = await dispatch(pickFile());
                if (file) {
                    const preview = await runTransfer(options =>
                        dispatch(previewBookmarkImport(spaceId, file, options)),
                    );
                    setStep({ name: 'preview', preview });
                }
            } catch (error) {
                if (!(error instanceof CancellationError)) {
                    setStep({ name: 'refused', message: describeFailure(error, READ_FAILURE_MESSAGE) });
                }
            }
        },
        async startImport({ bookmarks }) {
            try {
                const summary = await runTransfer(options => dispatch(importBookmarks(spaceId, bookmarks, options)));
                setStep({ name: 'summary', summary });
            } catch (error) {
                if (error instanceof CancellationError) {
                    dispatch(noticeShown({ message: 'Cancelled. No bookmarks were imported.' }));
                } else {
                    dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE));
                }
            }
        },
        cancelImport: () => setStep({ name: 'start' }),
    };
}
