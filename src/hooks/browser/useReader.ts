import { useEffect, useMemo } from 'react';
import { usePalette } from '../../context/PaletteContext';
import { setReaderColors } from '../../store/pageTools/readerThunks';
import { createPalette } from '../../theme/palette';
import type { ReaderColors } from '../../types/pageTools';
import { useAppDispatch } from '../storeHooks';

/** Not the Space's color, which a page could read and use to recognize the user. */
const READER_LINK_COLOR = '#2F6FDE';

export function useReaderColors(): ReaderColors {
    const { isDark } = usePalette();
    return useMemo(() => createPalette(isDark, READER_LINK_COLOR), [isDark]);
}

/** Keeps the Reader of `pageId`, if given, in the app's light or dark appearance. */
export function useReaderAppearance(pageId: string | undefined): void {
    const dispatch = useAppDispatch();
    const colors = useReaderColors();
    useEffect(() => {
        if (pageId) {
            dispatch(setReaderColors(pageId, colors));
        }
    }, [dispatch, pageId, colors]);
}
