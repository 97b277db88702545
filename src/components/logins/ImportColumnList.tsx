import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { assignColumnRole } from '../../utils/logins/loginCsvColumns';
import type { ColumnRole } from '../../utils/logins/loginCsvHeaders';
import { type CsvTable, hasContent } from '../../utils/logins/loginCsvTable';
import { AppText } from '../AppText';
import { type Choice, ChoiceRow } from '../ChoiceRow';
import { GroupedList } from '../GroupedList';

const ROLE_CHOICES: Choice<ColumnRole>[] = [
    { value: 'url', label: 'Website' },
    { value: 'username', label: 'Username' },
    { value: 'password', label: 'Password' },
    { value: 'totp', label: 'One-time code' },
    { value: 'note', label: 'Note' },
    { value: 'secondUsername', label: 'Username, if a row has no other' },
    { value: 'urlList', label: 'List of websites' },
    { value: 'title', label: 'Name of the row', description: 'Shown during the import only' },
    { value: 'ignored', label: "Don't import" },
];

const SECRET_ROLES: ColumnRole[] = ['password', 'totp', 'note'];

const MAX_SAMPLE_LENGTH = 40;

interface Column {
    index: number;
    name: string;
    sample: string;
}

/** Leaves out the columns that have no value. */
function listColumns({ headers, rows, columnCount }: CsvTable): Column[] {
    return Array.from({ length: columnCount }, (_item, index) => {
        const sample = rows.find(({ cells }) => hasContent(cells[index] ?? ''))?.cells[index] ?? '';
        const name = headers?.[index] || `Column ${index + 1}`;
        return { index, name, sample: sample.trim().slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' ') };
    }).filter(column => column.sample);
}

interface ImportColumnListProps {
    table: CsvTable;
    roles: readonly ColumnRole[];
    onRolesChange: (roles: ColumnRole[]) => void;
}

/** The columns of a CSV file, each with its first value and a menu of what it holds. */
export function ImportColumnList({ table, roles, onRolesChange }: ImportColumnListProps): ReactNode {
    const columns = useMemo(() => listColumns(table), [table]);
    const renderColumn = ({ index, name, sample }: Column): ReactNode => (
        <ChoiceRow
            title={name}
            choices={ROLE_CHOICES}
            value={roles[index]}
            note={SECRET_ROLES.includes(roles[index]) ? undefined : `“${sample}”`}
            onValueChange={role => onRolesChange(assignColumnRole(roles, index, role))}
        />
    );
    return (
        <GroupedList
            items={columns}
            renderRow={renderColumn}
            ListHeaderComponent={
                <AppText tone="secondaryText" style={styles.introduction}>
                    Check what each column holds, and tap one to change it. A website and a password are required.
                </AppText>
            }
        />
    );
}

const styles = StyleSheet.create({
    introduction: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
