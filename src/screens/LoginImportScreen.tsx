import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import type { ActionButtonProps } from '../components/ActionButton';
import { FooterButtons } from '../components/FooterButtons';
import { IconAction } from '../components/IconAction';
import { ImportRefusal } from '../components/ImportRefusal';
import { ImportColumnList } from '../components/logins/ImportColumnList';
import { ImportPreviewView } from '../components/logins/ImportPreviewView';
import { ImportSummaryView } from '../components/logins/ImportSummaryView';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { StatusBody } from '../components/StatusBody';
import { TransferProgress } from '../components/TransferProgress';
import { useDialogs } from '../context/DialogsContext';
import { useLoginImport } from '../hooks/logins/useLoginImport';
import { useAppSelector } from '../hooks/storeHooks';
import { useTransfer } from '../hooks/useTransfer';
import { selectLoginSpaceName } from '../store/logins/loginSelectors';
import type { ScreenProps } from '../types/routes';
import { formatCount } from '../utils/formatCount';
import { hasImportableEntry } from '../utils/logins/importEntries';
import { hasRequiredColumns } from '../utils/logins/loginCsvColumns';

/** Imports a CSV file into one Space: choose the file, its columns and its rows, and see the outcome. */
export function LoginImportScreen({ navigation, route }: ScreenProps<'LoginImport'>): ReactNode {
    const { spaceId } = route.params;
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const dialogs = useDialogs();
    const transfer = useTransfer();
    const loginImport = useLoginImport(spaceId, transfer);
    const { step, selectedEntries, setSelectedEntries, chooseFile, showColumns } = loginImport;
    const chooseFileAction = { label: 'Choose Another File', onPress: chooseFile };

    if (transfer.progress !== null) {
        return (
            <LockedScreenFrame spaceId={spaceId} title="Import Passwords">
                <TransferProgress
                    label="Importing passwords"
                    progress={transfer.progress}
                    onCancel={transfer.cancelTransfer}
                />
            </LockedScreenFrame>
        );
    }

    const renderContent = (): ReactNode => {
        switch (step.name) {
            case 'start':
                return (
                    <StatusBody
                        icon={FileDown}
                        title={`Bring passwords into ${spaceName}`}
                        message="Export them as a CSV file from Chrome, Safari, Firefox, 1Password, Bitwarden or another password manager. You choose which logins to import."
                    />
                );
            case 'refused':
                return <ImportRefusal message={step.message} onChooseFile={chooseFile} />;
            case 'columns':
                return (
                    <ImportColumnList
                        {...step.columns}
                        onRolesChange={roles => showColumns({ ...step.columns, roles })}
                    />
                );
            case 'preview':
                return (
                    <ImportPreviewView
                        preview={step.preview}
                        selectedEntries={selectedEntries}
                        onSelectionChange={setSelectedEntries}
                    />
                );
            case 'summary':
                return (
                    <ImportSummaryView
                        preview={step.preview}
                        selectedEntries={selectedEntries}
                        summary={step.summary}
                        isCancelled={step.isCancelled}
                    />
                );
        }
    };
    const listActions = (): ActionButtonProps[] => {
        switch (step.name) {
            case 'start':
                return [{ label: 'Choose CSV File', onPress: chooseFile }];
            case 'columns': {
                const isDisabled = !hasRequiredColumns(step.columns.roles);
                return [{ label: 'Continue', isDisabled, onPress: () => loginImport.acceptColumns(step.columns) }];
            }
            case 'preview': {
                const importAction = {
                    label: `Import ${formatCount(selectedEntries.size, 'Login')} into ${spaceName}`,
                    isDisabled: selectedEntries.size === 0,
                    onPress: () => loginImport.startImport(step.source, step.preview),
                };
                return [hasImportableEntry(step.preview) ? importAction : chooseFileAction];
            }
            case 'summary':
                return [
                    { label: 'Back to Preview', onPress: () => loginImport.showPreview(step.source) },
                    { label: 'Done', onPress: navigation.goBack },
                ];
            default:
                return [];
        }
    };
    const showMenu = (): void => {
        const columns = step.name === 'preview' && step.source.columns;
        const columnItems = columns
            ? [{ label: 'Assign Columns', icon: Table, onPress: () => showColumns(columns) }]
            : [];
        dialogs.showMenu({
            title: 'Import Passwords',
            items: [...columnItems, { ...chooseFileAction, icon: FileDown }],
        });
    };

    const actions = listActions();
    const hasMenu = step.name === 'columns' || step.name === 'preview';
    return (
        <LockedScreenFrame
            spaceId={spaceId}
            title="Import Passwords"
            trailing={hasMenu && <IconAction icon={Ellipsis} label="File options" onPress={showMenu} />}
            footer={actions.length > 0 && <FooterButtons actions={actions} />}>
            {renderContent()}
        </LockedScreenFrame>
    );
}
