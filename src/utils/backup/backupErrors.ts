import { RefusalError } from '../refusalError';

const MESSAGE_BY_REASON = {
    notBackup: "This isn't an Atoll backup. Choose a file whose name ends in .atollbackup.",
    newerFormat: 'A newer version of Atoll made this backup. Update Atoll, then try again.',
    wrongPassphrase: "That isn't this backup's passphrase. Check capitals and spaces.",
    truncated: 'This backup is cut off. Copy or download it again, and wait for that to finish.',
    altered: 'This backup has been altered or damaged since it was made. Try another copy.',
};

export type BackupFileErrorReason = keyof typeof MESSAGE_BY_REASON;

/** A file cannot be read as a backup. */
export class BackupFileError extends RefusalError {
    readonly reason: BackupFileErrorReason;

    constructor(reason: BackupFileErrorReason) {
        super(MESSAGE_BY_REASON[reason]);
        this.reason = reason;
    }
}
