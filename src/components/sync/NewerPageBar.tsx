import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { loadNewerPage, selectSupersededTab } from '../../store/browsing/newerPageThunks';
import { IconAction } from '../IconAction';
import { BarButton } from '../pageTools/BarButton';
import { PromptBar } from '../prompts/PromptBar';

/** Offers the page that another device has browsed to in the current tab. */
export function NewerPageBar(): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const url = useAppSelector(state => selectSupersededTab(state)?.url);
    const [dismissedUrl, setDismissedUrl] = useState<string>();
    if (url === undefined || url === dismissedUrl) {
        return null;
    }
    return (
        <PromptBar
            title="Newer page"
            detail="From another device"
            leading={<TabletSmartphone size={20} color={palette.secondaryText} />}>
            <BarButton title="Open" onPress={() => dispatch(loadNewerPage())} />
            <IconAction icon={X} label="Stay on this page" size={20} onPress={() => setDismissedUrl(url)} />
        </PromptBar>
    );
}
