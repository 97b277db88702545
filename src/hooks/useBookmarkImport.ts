import { useState } from 'react';
import { importBookmarks, previewBookmarkImport, type BookmarkImportPreview } from '../store/bookmarks/bookmarkThunks';
import { describeFailure } from '../store/notice/reportFailure';
import type { BookmarkImportSummary } from '../types/bookmarks';
import { useAppDispatch } from './storeHooks';
import { useImportGuard } from './useImportGuard';

const READ_FAILURE_MESSAGE =
    "Check that it's an HTML file in UTF-8 and that it has finished downloading. If it's a ZIP archive, unzip it first.";

type BookmarkImportStep =
    | { name: 'start' }
    | { name: 'reading' | 'importing'; progress: number }
    | { name: 'refused'; message: string }
    | { name: 'preview'; preview: BookmarkImportPreview }
    | { name: 'summary'; summary: BookmarkImportSummary };

interface BookmarkImport {
    step: BookmarkImportStep;
    chooseFile(): Promise<void>;
    startImport(preview: BookmarkImportPreview): Promise<void>;
    cancelImport(): void;
}

/** The steps of an import. A failed write returns to the preview, so that the user can try again. */
export function useBookmarkImport(spaceId: string): BookmarkImport {
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<BookmarkImportStep>({ name: 'start' });
    useImportGuard(step.name === 'importing');

    return {
        step,
        async chooseFile() {
            try {
                const showProgress = (progress: number): void => setStep({ name: 'reading', progress });
                const preview = await dispatch(previewBookmarkImport(spaceId, showProgress));
                if (preview) {
                    setStep({ name: 'preview', preview });
                }
            } catch (error) {
                setStep({ name: 'refused', message: describeFailure(error, READ_FAILURE_MESSAGE) });
            }
        },
        async startImport(preview) {
            const showProgress = (progress: number): void => setStep({ name: 'importing', progress });
            showProgress(0);
            const summary = await dispatch(importBookmarks(spaceId, preview.bookmarks, showProgress));
            setStep(summary ? { name: 'summary', summary } : { name: 'preview', preview });
        },
        cancelImport: () => setStep({ name: 'start' }),
    };
}
