import { useEffect } from 'react';
import { usePalette } from '../../context/PaletteContext';
import { setReaderColors } from '../../store/pageTools/readerThunks';
import { getPalette } from '../../theme/palette';
import type { ReaderColors } from '../../types/pageTools';
import { useAppDispatch } from '../storeHooks';

/** Not the Space's color, which a page could read and use to recognize the user. */
const READER_LINK_COLOR = '#2F6FDE';

export function useReaderColors(): ReaderColors {
    const { isDark } = usePalette();
    return getPalette(isDark, READER_LINK_COLOR);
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
