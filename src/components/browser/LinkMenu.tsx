import type { ReactNode } from 'react';
import { useLinkMenuItems } from '../../hooks/browser/useLinkMenuItems';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { openUrlInNewTab } from '../../store/browsing/tabThunks';
import { linkMenuClosed, type PressedLink } from '../../store/ui/layoutSlice';
import { formatHost, stripCredentials } from '../../utils/url/url';
import { ActionMenu } from '../ActionMenu';
import { ScrollBody } from '../ScrollBody';
import { SheetFrame } from '../SheetFrame';
import { SpaceChooser } from '../spaces/SpaceChooser';

interface LinkSheetProps {
    link: PressedLink;
    onClose: () => void;
}

function LinkActions({ link, onClose }: LinkSheetProps): ReactNode {
    const items = useLinkMenuItems(link);
    return (
        <ActionMenu
            title={link.text || formatHost(link.url)}
            subtitle={stripCredentials(link.url)}
            items={items}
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

/** The menu of a long-pressed link, and the list of Spaces that one of its items leads to. */
export function LinkMenu(): ReactNode {
    const dispatch = useAppDispatch();
    const menu = useAppSelector(state => state.layout.linkMenu);
    if (!menu) {
        return null;
    }
    const Sheet = menu.step === 'actions' ? LinkActions : LinkSpaceSheet;
    return <Sheet link={menu.link} onClose={() => dispatch(linkMenuClosed())} />;
}
