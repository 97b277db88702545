import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { MenuItem } from '../../context/DialogsContext';
import { openUrl } from '../../store/browsing/openAddress';
import { copyUrl, shareUrl } from '../../store/browsing/shareUrl';
import { openUrlInNewTab } from '../../store/browsing/tabThunks';
import { openAppLink } from '../../store/links/externalAppThunks';
import { selectSpaces } from '../../store/spaces/spaceSelectors';
import { linkMenuOpened, type PressedLink } from '../../store/ui/layoutSlice';
import { decideNavigation } from '../../utils/url/navigationPolicy';
import { isHttpUrl, stripCredentials } from '../../utils/url/url';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useAppNavigation } from '../useAppNavigation';
import { usePeekControls } from './usePeekControls';

/** The actions for a long-pressed link. A private page gets none that would store its link. */
export function useLinkMenuItems(link: PressedLink): MenuItem[] {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const peek = usePeekControls();
    const hasOtherSpaces = useAppSelector(state => selectSpaces(state).length > 1);
    const { url, text, spaceId } = link;

    const sharingItems = [
        { label: 'Copy Link', icon: Copy, onPress: () => dispatch(copyUrl(url)) },
        { label: 'Share Link', icon: Share, onPress: () => dispatch(shareUrl(url, text)) },
    ];
    if (!isHttpUrl(url)) {
        const appItem = {
            label: 'Open in Another App',
            icon: ExternalLink,
            onPress: () => dispatch(openUrl(url, 'newTab')),
        };
        return decideNavigation(url).kind === 'askToOpenApp' ? [appItem, ...sharingItems] : sharingItems;
    }

    const openTab = (isPrivate: boolean): unknown => dispatch(openUrlInNewTab(url, { spaceId, isPrivate }));
    const peekItem = { label: 'Peek', icon: Eye, onPress: () => peek.requestOpen(url, link) };
    const privateTabItem = { label: 'Open in Private Tab', icon: VenetianMask, onPress: () => openTab(true) };
    const appLinkItem = { label: 'Open in App', icon: ExternalLink, onPress: () => dispatch(openAppLink(url)) };
    if (link.isPrivate) {
        return [peekItem, privateTabItem, appLinkItem, ...sharingItems];
    }

    const listSpaces = (): unknown => dispatch(linkMenuOpened({ link, step: 'spaces' }));
    const saveLink = (): void =>
        navigation.navigate('SaveToFolder', { spaceId, url: stripCredentials(url), title: text });
    return [
        peekItem,
        { label: 'Open in New Tab', icon: SquarePlus, onPress: () => openTab(false) },
        privateTabItem,
        ...(hasOtherSpaces ? [{ label: 'Open in Another Space', icon: Layers, onPress: listSpaces }] : []),
        appLinkItem,
        { label: 'Save to Folder', icon: FolderPlus, onPress: saveLink },
        ...sharingItems,
    ];
}
