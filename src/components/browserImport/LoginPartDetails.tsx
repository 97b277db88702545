import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import type { LoginPlan } from '../../store/browserImport/importPlan';
import { readConfirmedColumns, type CsvColumns } from '../../utils/logins/importSource';
import { hasRequiredColumns } from '../../utils/logins/loginCsvColumns';
import { FooterButtons } from '../FooterButtons';
import { IconAction } from '../IconAction';
import { ImportColumnList } from '../logins/ImportColumnList';
import { ImportPreviewView } from '../logins/ImportPreviewView';
import { LockedScreenFrame } from '../logins/LockedScreenFrame';

interface LoginPartDetailsProps {
    part: LoginPlan;
    onChange: (part: LoginPlan) => void;
    onReplan: (part: LoginPlan) => Promise<void>;
    onClose: () => void;
}

/** The logins of an export to choose from, and the columns of its CSV file. */
export function LoginPartDetails({ part, onChange, onReplan, onClose }: LoginPartDetailsProps): ReactNode {
    const { source, preview } = part;
    const [editedColumns, setEditedColumns] = useState(source.records ? undefined : source.columns);
    const frameProps = { spaceId: part.destination.spaceId, title: 'Passwords' };

    const acceptColumns = async (columns: CsvColumns): Promise<void> => {
        await onReplan({ ...part, source: await readConfirmedColumns(columns) });
        setEditedColumns(undefined);
    };

    if (editedColumns) {
        const isDisabled = !hasRequiredColumns(editedColumns.roles);
        const action = { label: 'Continue', isDisabled, onPress: () => acceptColumns(editedColumns) };
        return (
            <LockedScreenFrame {...frameProps} footer={<FooterButtons actions={[action]} />}>
                <ImportColumnList
                    {...editedColumns}
                    onRolesChange={roles => setEditedColumns({ ...editedColumns, roles })}
                />
            </LockedScreenFrame>
        );
    }
    return (
        <LockedScreenFrame
            {...frameProps}
            trailing={
                source.columns && (
                    <IconAction icon={Table} label="Assign Columns" onPress={() => setEditedColumns(source.columns)} />
                )
            }
            footer={<FooterButtons actions={[{ label: 'Done', onPress: onClose }]} />}>
            {preview && (
                <ImportPreviewView
                    preview={preview}
                    selectedEntries={part.selectedEntries}
                    onSelectionChange={selectedEntries => onChange({ ...part, selectedEntries, isSelected: true })}
                />
            )}
        </LockedScreenFrame>
    );
}
