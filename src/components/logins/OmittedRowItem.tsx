import type { ReactNode } from 'react';
import type { OmittedRow } from '../../types/loginImport';
import { describeRow } from '../../utils/logins/loginLabels';
import { ItemRow } from '../ItemRow';

const TEXT_BY_REASON: Record<OmittedRow['reasons'][number], string> = {
    malformed: 'Has a stray comma or quotation mark',
    unreadable: "Has a form that Atoll can't read",
    trashed: 'In the trash',
    notLogin: 'Not a login, such as a note or a card',
    noWebAddress: 'No web address',
    noPassword: 'No password',
    tooLong: 'The username or password is too long',
    invalidEncoding: 'Has unreadable characters. Save the file as UTF-8.',
    customFields: "The login's custom fields are left out",
    unsupportedCode: "The login's one-time code is invalid, or of a kind that Atoll can't make",
    invalidNote: "The login's note is too long, or isn't in UTF-8",
    passkey: "The login's passkey is left out",
    oldPasswords: "The login's old passwords are left out",
    attachments: "The login's attachments are left out",
    unselected: 'Not selected',
};

interface OmittedRowItemProps {
    row: OmittedRow;
}

/** A row of a file that is left out wholly or in part, with its number and the reasons. */
export function OmittedRowItem({ row }: OmittedRowItemProps): ReactNode {
    return (
        <ItemRow title={describeRow(row)} description={row.reasons.map(reason => TEXT_BY_REASON[reason]).join('\n')} />
    );
}
