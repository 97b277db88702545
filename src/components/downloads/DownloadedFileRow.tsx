import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileIcon from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileText from 'lucide-react-native/icons/file-text';
import Save from 'lucide-react-native/icons/save';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useDateFormats } from '../../hooks/useDateFormats';
import {
    deleteDownloads,
    openDownloadedFile,
    saveDownloadedFile,
    shareDownloadedFile,
} from '../../store/downloads/downloadedFileThunks';
import type { DownloadedFile } from '../../types/webEngine';
import { formatByteCount } from '../../utils/formatByteCount';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';

interface DownloadedFileRowProps {
    dataStoreId: string;
    file: DownloadedFile;
}

const FILE_ICONS: [mimeTypePattern: RegExp, icon: LucideIcon][] = [
    [/^image\//, FileImage],
    [/^(audio|video)\//, FilePlay],
    [/^text\/|pdf|document/, FileText],
    [/zip|tar|compressed/, FileArchive],
];

function getFileIcon(mimeType: string): LucideIcon {
    return FILE_ICONS.find(([pattern]) => pattern.test(mimeType))?.[1] ?? FileIcon;
}

function DownloadedFileRowContent({ dataStoreId, file }: DownloadedFileRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const dateFormats = useDateFormats();
    const { downloadId, fileName } = file;
    const size = formatByteCount(file.byteCount);
    const openFile = (): Promise<void> => dispatch(openDownloadedFile(file));

    const askToDelete = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: 'Delete this download?',
            message: `${fileName} is deleted from Atoll. Any copy you saved stays.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(deleteDownloads(dataStoreId, [downloadId]));
        }
    };

    const showActions = (): void =>
        dialogs.showMenu({
            title: fileName,
            subtitle: size,
            items: [
                { label: 'Open', icon: ExternalLink, onPress: openFile },
                { label: 'Share', icon: Share, onPress: () => dispatch(shareDownloadedFile(file)) },
                {
                    label: 'Save',
                    description: 'Keep a copy outside Atoll',
                    icon: Save,
                    onPress: () => dispatch(saveDownloadedFile(file)),
                },
                { label: 'Delete', icon: Trash, isDestructive: true, onPress: askToDelete },
            ],
        });

    const menuLabel = `Actions for ${fileName}`;
    return (
        <ItemRow
            title={fileName}
            description={`${size} · ${dateFormats.formatTime(file.finishedAt)}`}
            isSingleLine
            titleEllipsizeMode="middle"
            icon={getFileIcon(file.mimeType)}
            trailing={
                <IconAction icon={Ellipsis} label={menuLabel} tone="secondaryText" size={20} onPress={showActions} />
            }
            onPress={openFile}
            onLongPress={showActions}
        />
    );
}

/** A complete download. A tap opens it; its menu also shares, saves and deletes it. */
export const DownloadedFileRow = memo(DownloadedFileRowContent);
