import { useEffect, useState } from 'react';
import { restoreBackup, type RestoreSummary } from '../../store/app/restoreBackup';
import { openBackup, pickBackupFile, type BackupSpace, type OpenedBackup } from '../../store/backup/openBackup';
import { describeFailure } from '../../store/notice/reportFailure';
import type { PickedFile } from '../../types/sharing';
import { BackupFileError } from '../../utils/backup/backupErrors';
import { CancellationError } from '../../utils/cancellation';
import { logError } from '../../utils/log';
import { useAppDispatch } from '../storeHooks';
import type { Transfer } from '../useTransfer';

export type RestoreStep =
    | { name: 'start' }
    | { name: 'refused'; message: string }
    | { name: 'passphrase'; file: PickedFile; passphrase: string; error: string | null }
    | { name: 'preview'; backup: OpenedBackup }
    | { name: 'summary'; summary: RestoreSummary };

interface Restore {
    step: RestoreStep;
    chooseFile(): Promise<void>;
    openFile(file: PickedFile, passphrase: string): Promise<void>;
    restoreSpaces(backup: OpenedBackup, spaces: BackupSpace[]): Promise<void>;
}

function buildRefusedStep(error: unknown): RestoreStep {
    const message = describeFailure(
        error,
        "Atoll couldn't read this file. Save it on this device, then choose it again.",
    );
    return { name: 'refused', message };
}

function buildOpenFailureStep(error: unknown, file: PickedFile, passphrase: string): RestoreStep {
    if (error instanceof CancellationError) {
        return { name: 'passphrase', file, passphrase, error: null };
    }
    const isWrongPassphrase = error instanceof BackupFileError && error.reason === 'wrongPassphrase';
    return isWrongPassphrase ? { name: 'passphrase', file, passphrase, error: error.message } : buildRefusedStep(error);
}

/** The steps of the Restore screen. The chosen file stays open until another is chosen or the screen closes. */
export function useRestore({ runTransfer }: Transfer): Restore {
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<RestoreStep>({ name: 'start' });
    const [pickedFile, setPickedFile] = useState<PickedFile>();

    useEffect(
        () => () => {
            pickedFile?.close().catch(error => logError('Failed to close a backup file', error));
        },
        [pickedFile],
    );

    return {
        step,
        async chooseFile() {
            try {
                const file = await dispatch(pickBackupFile());
                if (file) {
                    setPickedFile(file);
                    setStep({ name: 'passphrase', file, passphrase: '', error: null });
                }
            } catch (error) {
                setStep(buildRefusedStep(error));
            }
        },
        openFile: (file, passphrase) =>
            runTransfer(options =>
                dispatch(openBackup(file, passphrase, options)).then(
                    backup => setStep({ name: 'preview', backup }),
                    error => setStep(buildOpenFailureStep(error, file, passphrase)),
                ),
            ),
        restoreSpaces: (backup, spaces) =>
            runTransfer(async options =>
                setStep({ name: 'summary', summary: await dispatch(restoreBackup(backup, spaces, options)) }),
            ),
    };
}
