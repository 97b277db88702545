import type { ReactNode } from 'react';
import { useFileMenuItems } from '../../hooks/browser/useFileMenuItems';
import { useLinkMenuItems } from '../../hooks/browser/useLinkMenuItems';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { openUrlInNewTab } from '../../store/browsing/tabThunks';
import { selectPageUrl } from '../../store/pages/pageSelectors';
import { linkMenuClosed, type PressedImage, type PressedLink } from '../../store/ui/layoutSlice';
import { formatHost, stripCredentials } from '../../utils/url/url';
import { ActionMenu } from '../ActionMenu';
import { ScrollBody } from '../ScrollBody';
import { SheetFrame } from '../SheetFrame';
import { SpaceChooser } from '../spaces/SpaceChooser';

interface LinkSheetProps {
    link: PressedLink;
    onClose: () => void;
}

interface ImageActionsProps {
    image: PressedImage;
    onClose: () => void;
}

function ImageActions({ image, onClose }: ImageActionsProps): ReactNode {
    const items = useFileMenuItems(image.pageId, null, image.url);
    const pageUrl = useAppSelector(state => selectPageUrl(state, image.pageId));
    return <ActionMenu title="Image" subtitle={pageUrl && formatHost(pageUrl)} items={items} onClose={onClose} />;
}

function LinkActions({ link, onClose }: LinkSheetProps): ReactNode {
    const linkItems = useLinkMenuItems(link);
    const fileItems = useFileMenuItems(link.pageId, link.url, link.imageUrl);
    return (
        <ActionMenu
            title={link.text && link.text !== link.url ? link.text : formatHost(link.url)}
            subtitle={stripCredentials(link.url)}
            items={[...linkItems, ...fileItems]}
            onClose={onClose}
        />
    );
}

function LinkSpaceSheet({ link, onClose }: LinkSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const openInSpace = (spaceId: string): void => {
        onClose();
        dispatch(openUrlInNewTab(link.url, { spaceId, isPrivate: false }));
    };
    return (
        <SheetFrame title="Choose a Space" subtitle={stripCredentials(link.url)} showsNotices={false} onClose={onClose}>
            <ScrollBody>
                <SpaceChooser labelPrefix="Open in" excludedSpaceId={link.spaceId} onChooseSpace={openInSpace} />
            </ScrollBody>
        </SheetFrame>
    );
}

/** The menu of a long-pressed link or image, and the list of Spaces that one of its items leads to. */
export function LinkMenu(): ReactNode {
    const dispatch = useAppDispatch();
    const menu = useAppSelector(state => state.layout.linkMenu);
    if (!menu) {
        return null;
    }
    const closeMenu = (): unknown => dispatch(linkMenuClosed());
    if (menu.step === 'image') {
        return <ImageActions image={menu.image} onClose={closeMenu} />;
    }
    const Sheet = menu.step === 'actions' ? LinkActions : LinkSpaceSheet;
    return <Sheet link={menu.link} onClose={closeMenu} />;
}
