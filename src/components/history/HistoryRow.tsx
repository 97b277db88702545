import Copy from 'lucide-react-native/icons/copy';
import ListX from 'lucide-react-native/icons/list-x';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormats } from '../../hooks/useDateFormats';
import { copyUrl } from '../../store/browsing/shareUrl';
import { openUrlInNewTab } from '../../store/browsing/tabThunks';
import { deleteHistory } from '../../store/history/historyThunks';
import { sidebarClosed } from '../../store/ui/browserSlice';
import type { HistoryEntry } from '../../types/history';
import { formatCount } from '../../utils/formatCount';
import { formatPageTitle } from '../../utils/records/tabs';
import { PageRowWithMenu } from '../search/PageRowWithMenu';

interface HistoryRowProps {
    spaceId: string;
    entry: HistoryEntry;
}

function HistoryRowContent({ spaceId, entry }: HistoryRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const dialogs = useDialogs();
    const { formatTime } = useDateFormats();
    const scope = { spaceId, isPrivate: false };
    const { id: entryId, url, site } = entry;
    const title = formatPageTitle(entry);

    const openEntry = (): void => {
        dispatch(openUrlInNewTab(url, scope));
        dispatch(sidebarClosed());
        navigation.popToTop();
    };

    const deleteSite = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: `Delete all history from ${site}?`,
            message: "Every page of this site is removed from this Space's history. This can't be undone.",
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(deleteHistory(spaceId, { kind: 'site', site }));
        }
    };

    const showActions = (): void =>
        dialogs.showMenu({
            title,
            subtitle: `${formatCount(entry.visitCount, 'visit')} · ${site}`,
            items: [
                { label: 'Copy Link', icon: Copy, onPress: () => dispatch(copyUrl(url)) },
                {
                    label: 'Delete from History',
                    icon: Trash,
                    isDestructive: true,
                    onPress: () => dispatch(deleteHistory(spaceId, { kind: 'entry', entryId })),
                },
                { label: `Delete All from ${site}`, icon: ListX, isDestructive: true, onPress: deleteSite },
            ],
        });

    return (
        <PageRowWithMenu
            scope={scope}
            page={entry}
            note={formatTime(entry.lastVisitAt)}
            onPress={openEntry}
            onShowMenu={showActions}
        />
    );
}

/** A visited page, with the menu that deletes it. Memoized, so that a new page of rows renders only those. */
export const HistoryRow = memo(HistoryRowContent);
