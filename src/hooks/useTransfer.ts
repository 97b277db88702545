import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { noticeShown } from '../store/notice/noticeSlice';
import type { TransferOptions } from '../types/progress';
import { useAppDispatch } from './storeHooks';

export interface Transfer {
    /** Null unless an operation is running. */
    progress: number | null;
    runTransfer<Result>(operation: (options: TransferOptions) => Promise<Result>): Promise<Result>;
    cancelTransfer(): void;
}

/** Runs one long operation at a time, and keeps the screen open meanwhile so that the user sees its outcome. */
export function useTransfer(): Transfer {
    const dispatch = useAppDispatch();
    const [progress, setProgress] = useState<number | null>(null);
    const controllerRef = useRef<AbortController>(null);

    usePreventRemove(progress !== null, () =>
        dispatch(noticeShown({ message: 'Wait for this to finish, or tap Cancel.' })),
    );
    useEffect(() => () => controllerRef.current?.abort(), []);

    return {
        progress,
        runTransfer(operation) {
            controllerRef.current = new AbortController();
            setProgress(0);
            // Whole percentages limit an operation to 100 renders.
            const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100);
            return operation({ signal: controllerRef.current.signal, onProgress }).finally(() => setProgress(null));
        },
        cancelTransfer: () => controllerRef.current?.abort(),
    };
}
