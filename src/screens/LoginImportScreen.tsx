import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { FooterButtons } from '../components/FooterButtons';
import { ImportRefusal } from '../components/ImportRefusal';
import { ImportPreviewView } from '../components/logins/ImportPreviewView';
import { ImportSummaryView } from '../components/logins/ImportSummaryView';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { StatusBody } from '../components/StatusBody';
import { TransferProgress } from '../components/TransferProgress';
import { useLoginImport } from '../hooks/logins/useLoginImport';
import { useAppSelector } from '../hooks/storeHooks';
import { selectLoginSpaceName } from '../store/logins/loginSelectors';
import type { ScreenProps } from '../types/routes';
import { formatCount } from '../utils/formatCount';

/** Imports a CSV file into one Space: choose the file, choose its rows, and see the outcome. */
export function LoginImportScreen({ navigation, route }: ScreenProps<'LoginImport'>): ReactNode {
    const { spaceId } = route.params;
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const { step, selectedEntries, setSelectedEntries, chooseFile, startImport } = useLoginImport(spaceId);

    const renderContent = (): ReactNode => {
        switch (step.name) {
            case 'start':
                return (
                    <StatusBody
                        icon={FileDown}
                        title={`Bring passwords into ${spaceName}`}
                        message="Export them as a CSV file from Chrome, Safari, Firefox, 1Password, Bitwarden or another password manager. You choose which logins to import."
                        action={{ label: 'Choose CSV File', onPress: chooseFile }}
                    />
                );
            case 'refused':
                return <ImportRefusal message={step.message} onChooseFile={chooseFile} />;
            case 'preview':
                return (
                    <ImportPreviewView
                        preview={step.preview}
                        selectedEntries={selectedEntries}
                        onSelectionChange={setSelectedEntries}
                    />
                );
            case 'importing':
                return <TransferProgress label="Importing passwords" progress={step.progress} />;
            case 'summary':
                return <ImportSummaryView preview={step.preview} summary={step.summary} />;
        }
    };
    const renderFooter = (): ReactNode => {
        if (step.name === 'preview') {
            const label = `Import ${formatCount(selectedEntries.size, 'Login')} into ${spaceName}`;
            const action = { label, isDisabled: selectedEntries.size === 0, onPress: () => startImport(step.preview) };
            return <FooterButtons actions={[action]} />;
        }
        return step.name === 'summary' && <FooterButtons actions={[{ label: 'Done', onPress: navigation.goBack }]} />;
    };

    return (
        <LockedScreenFrame spaceId={spaceId} title="Import Passwords" footer={renderFooter()}>
            {renderContent()}
        </LockedScreenFrame>
    );
}
