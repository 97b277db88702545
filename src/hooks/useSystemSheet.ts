import { useState } from 'react';
import type { AppThunk } from '../store/core/types';
import { useAppDispatch } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';

interface SystemSheetPresenter<Sheet> {
    pendingSheet: Sheet | null;
    /** `thunk` must resolve when the system's sheet closes. */
    presentSystemSheet(sheet: Sheet, thunk: AppThunk<Promise<void>>): Promise<void>;
}

/** Presents a system sheet from a menu. The menu closes last, because iOS dismisses both together. */
export function useSystemSheet<Sheet extends string>(): SystemSheetPresenter<Sheet> {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const [pendingSheet, setPendingSheet] = useState<Sheet | null>(null);
    return {
        pendingSheet,
        async presentSystemSheet(sheet, thunk) {
            setPendingSheet(sheet);
            await dispatch(thunk);
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        },
    };
}
