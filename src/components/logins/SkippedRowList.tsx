import type { ReactElement, ReactNode } from 'react';
import type { SkippedRow, SkipReason } from '../../utils/logins/loginCsv';
import { GroupedList } from '../GroupedList';
import { ItemRow } from '../ItemRow';

const TEXT_BY_REASON: Record<SkipReason, string> = {
    malformed: 'Has a stray comma or quotation mark',
    notLogin: 'Not a login, such as a note or a card',
    noWebAddress: 'No web address',
    noPassword: 'No password',
    tooLong: 'The username or password is too long',
    invalidEncoding: 'Has unreadable characters. Save the file as UTF-8.',
};

const MAX_SHOWN_TITLE_LENGTH = 80;

interface SkippedRowListProps {
    /** Scrolls with the rows. */
    header: ReactElement;
    rows: SkippedRow[];
}

function renderSkippedRow({ rowNumber, title, reason }: SkippedRow): ReactNode {
    const name = title ? `: ${title.slice(0, MAX_SHOWN_TITLE_LENGTH)}` : '';
    return <ItemRow title={`Row ${rowNumber}${name}`} description={TEXT_BY_REASON[reason]} />;
}

/** The rows of a CSV file that give no login, each with its number and reason. */
export function SkippedRowList({ header, rows }: SkippedRowListProps): ReactNode {
    return <GroupedList items={rows} renderRow={renderSkippedRow} ListHeaderComponent={header} />;
}
