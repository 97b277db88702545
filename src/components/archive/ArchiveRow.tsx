import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { deleteArchivedTab, restoreArchivedTab } from '../../store/archive/archiveThunks';
import { copyUrl } from '../../store/browsing/shareUrl';
import { showTab } from '../../store/browsing/tabThunks';
import { noticeShown } from '../../store/notice/noticeSlice';
import { sidebarClosed } from '../../store/ui/browserSlice';
import type { ArchiveEntry } from '../../types/archive';
import { formatCount } from '../../utils/formatCount';
import { formatPageTitle } from '../../utils/records/tabs';
import { formatHost } from '../../utils/url/url';
import { PageRowWithMenu } from '../search/PageRowWithMenu';

interface ArchiveRowProps {
    spaceId: string;
    entry: ArchiveEntry;
}

function ArchiveRowContent({ spaceId, entry }: ArchiveRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const dialogs = useDialogs();
    const { id: tabId, url, otherMemberCount } = entry;
    const title = formatPageTitle(entry);
    const isGrouped = otherMemberCount > 0;

    const reopenTab = async (): Promise<void> => {
        if (await dispatch(restoreArchivedTab(spaceId, tabId))) {
            dispatch(showTab(tabId));
            dispatch(sidebarClosed());
            navigation.popToTop();
        }
    };

    const restoreTab = async (): Promise<void> => {
        if (await dispatch(restoreArchivedTab(spaceId, tabId))) {
            dispatch(noticeShown({ message: 'Restored to Today' }));
        }
    };

    const showActions = (): void =>
        dialogs.showMenu({
            title,
            subtitle: formatHost(url),
            items: [
                {
                    label: 'Restore to Today',
                    description: isGrouped
                        ? `In Split View with ${formatCount(otherMemberCount, 'other page')}`
                        : undefined,
                    icon: ArchiveRestore,
                    onPress: restoreTab,
                },
                { label: 'Copy Link', icon: Copy, onPress: () => dispatch(copyUrl(url)) },
                {
                    label: 'Delete from Archive',
                    icon: Trash,
                    isDestructive: true,
                    onPress: () => dispatch(deleteArchivedTab(spaceId, tabId)),
                },
            ],
        });

    return (
        <PageRowWithMenu
            scope={{ spaceId, isPrivate: false }}
            page={entry}
            note={isGrouped ? 'Split View' : undefined}
            onPress={reopenTab}
            onShowMenu={showActions}
        />
    );
}

/** An archived tab. A tap reopens it; its menu restores it without leaving the Archive, or deletes it. */
export const ArchiveRow = memo(ArchiveRowContent);
