import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useLinkMenuItems } from '../../hooks/useLinkMenuItems';
import { linkMenuClosed, type PressedLink } from '../../store/layout/layoutSlice';
import { openUrlInNewTab } from '../../store/tabs/tabThunks';
import { formatHost, stripCredentials } from '../../utils/url';
import { ActionMenu } from '../ActionMenu';
import { ScrollBody } from '../ScrollBody';
import { SheetFrame } from '../SheetFrame';
import { SpaceChooser } from '../spaces/SpaceChooser';

interface LinkActionsProps {
    link: PressedLink;
    onChooseSpace: () => void;
}

interface LinkSpaceSheetProps {
    link: PressedLink;
    onClose: () => void;
}

function LinkActions({ link, onChooseSpace }: LinkActionsProps): ReactNode {
    const dispatch = useAppDispatch();
    const items = useLinkMenuItems(link, onChooseSpace);
    return (
        <ActionMenu
            title={link.text || formatHost(link.url)}
            subtitle={stripCredentials(link.url)}
            items={items}
            onClose={() => dispatch(linkMenuClosed())}
        />
    );
}

function LinkSpaceSheet({ link, onClose }: LinkSpaceSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const openInSpace = (spaceId: string): void => {
        onClose();
        dispatch(openUrlInNewTab(link.url, { spaceId, isPrivate: false }));
    };
    return (
        <SheetFrame title="Choose a Space" subtitle={stripCredentials(link.url)} showsNotices={false} onClose={onClose}>
            <ScrollBody>
                <SpaceChooser
                    labelPrefix="Open in"
                    excludedSpaceId={link.isPrivate ? undefined : link.spaceId}
                    onChooseSpace={openInSpace}
                />
            </ScrollBody>
        </SheetFrame>
    );
}

/** The menu of a long-pressed link, and the list of Spaces that one of its items leads to. */
export function LinkMenu(): ReactNode {
    const link = useAppSelector(state => state.layout.pressedLink);
    const [linkAwaitingSpace, setLinkAwaitingSpace] = useState<PressedLink | null>(null);
    if (linkAwaitingSpace) {
        return <LinkSpaceSheet link={linkAwaitingSpace} onClose={() => setLinkAwaitingSpace(null)} />;
    }
    return link && <LinkActions link={link} onChooseSpace={() => setLinkAwaitingSpace(link)} />;
}
