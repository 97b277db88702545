import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { ActionButtonProps } from '../components/ActionButton';
import { describeRestore } from '../components/backup/outcomeMessages';
import { PassphraseStep } from '../components/backup/PassphraseStep';
import { PreviewStep } from '../components/backup/PreviewStep';
import { FooterButtons } from '../components/FooterButtons';
import { ScreenFrame } from '../components/ScreenFrame';
import { StatusBody } from '../components/StatusBody';
import type { StatusMessageProps } from '../components/StatusMessage';
import { TransferProgress } from '../components/TransferProgress';
import { useRestore } from '../hooks/backup/useRestore';
import { useAppSelector } from '../hooks/storeHooks';
import { useScreenProtection } from '../hooks/useScreenProtection';
import { useTransfer } from '../hooks/useTransfer';
import { selectDisplayedSpaces } from '../store/spaces/spaceSelectors';
import type { ScreenProps } from '../types/routes';

function renderStatus(status: StatusMessageProps, footerAction?: ActionButtonProps): ReactNode {
    return (
        <ScreenFrame title="Restore" footer={footerAction && <FooterButtons actions={[footerAction]} />}>
            <StatusBody {...status} />
        </ScreenFrame>
    );
}

/** Adds Spaces from a backup: choose the file, enter its passphrase, choose the Spaces, and see the outcome. */
export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
    const spaces = useAppSelector(selectDisplayedSpaces);
    const transfer = useTransfer();
    const { step, chooseFile, openFile, restoreSpaces } = useRestore(transfer);
    useScreenProtection();

    if (transfer.progress !== null) {
        const label = step.name === 'passphrase' ? 'Checking the backup' : 'Restoring';
        return (
            <ScreenFrame title="Restore">
                <TransferProgress label={label} progress={transfer.progress} onCancel={transfer.cancelTransfer} />
            </ScreenFrame>
        );
    }
    switch (step.name) {
        case 'start':
            return renderStatus(
                {
                    icon: ArchiveRestore,
                    title: 'Bring back your Spaces',
                    message:
                        'Choose a file that you saved with Settings › Back Up, on this device or another. You pick which Spaces to add.',
                },
                { label: 'Choose Backup File', onPress: chooseFile },
            );
        case 'refused':
            return renderStatus({
                icon: TriangleAlert,
                title: "Couldn't open that file",
                message: step.message,
                action: { label: 'Choose Another File', onPress: chooseFile },
            });
        case 'passphrase':
            return <PassphraseStep {...step} onChooseFile={chooseFile} onSubmit={text => openFile(step.file, text)} />;
        case 'preview':
            return <PreviewStep backup={step.backup} onRestore={sources => restoreSpaces(step.backup, sources)} />;
        case 'summary': {
            const names = spaces.filter(({ id }) => step.summary.spaceIds.includes(id)).map(({ name }) => name);
            return renderStatus(describeRestore(step.summary, names), { label: 'Done', onPress: navigation.goBack });
        }
    }
}
