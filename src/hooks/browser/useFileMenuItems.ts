import Download from 'lucide-react-native/icons/download';
import ImageDown from 'lucide-react-native/icons/image-down';
import ImageUp from 'lucide-react-native/icons/image-up';
import type { MenuItem } from '../../context/DialogsContext';
import { downloadLink, saveShownFile, shareShownFile } from '../../store/downloads/pageFileThunks';
import { isDownloadableUrl } from '../../utils/downloads';
import { useAppDispatch } from '../storeHooks';

/** The actions that fetch a long-pressed link or image in the data store of its page. */
export function useFileMenuItems(pageId: string, linkUrl: string | null, imageUrl: string | null): MenuItem[] {
    const dispatch = useAppDispatch();
    const items: MenuItem[] = [];
    if (linkUrl && isDownloadableUrl(linkUrl)) {
        items.push({ label: 'Download Link', icon: Download, onPress: () => dispatch(downloadLink(pageId, linkUrl)) });
    }
    if (imageUrl && isDownloadableUrl(imageUrl)) {
        items.push(
            { label: 'Save Image', icon: ImageDown, onPress: () => dispatch(saveShownFile(pageId, imageUrl)) },
            { label: 'Share Image', icon: ImageUp, onPress: () => dispatch(shareShownFile(pageId, imageUrl)) },
        );
    }
    return items;
}
