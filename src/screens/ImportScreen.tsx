import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import type { ActionButtonProps } from '../components/ActionButton';
import { ExportInstructions } from '../components/browserImport/ExportInstructions';
import { ImportPlanStep } from '../components/browserImport/ImportPlanStep';
import { ImportResultView } from '../components/browserImport/ImportResultView';
import { FooterButtons } from '../components/FooterButtons';
import { ImportRefusal } from '../components/ImportRefusal';
import { ScreenFrame } from '../components/ScreenFrame';
import { StatusBody } from '../components/StatusBody';
import { TransferProgress } from '../components/TransferProgress';
import { useBrowserImport } from '../hooks/useBrowserImport';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { useScreenProtection } from '../hooks/useScreenProtection';
import { useTransfer } from '../hooks/useTransfer';
import type { ScreenProps } from '../types/routes';

function renderFrame(content: ReactNode, actions?: ActionButtonProps[]): ReactNode {
    return (
        <ScreenFrame title="Import" footer={actions && <FooterButtons actions={actions} />}>
            {content}
        </ScreenFrame>
    );
}

/** Imports any export of another browser or a password manager: choose the file and its parts, and see the outcome. */
export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
    const { spaceId } = route.params;
    const transfer = useTransfer();
    const browserImport = useBrowserImport(spaceId, transfer);
    const { step, chooseFile, showPreview } = browserImport;
    useRouteSpace(spaceId);
    useScreenProtection();

    if (transfer.progress !== null) {
        return renderFrame(
            <TransferProgress
                label={browserImport.progressLabel}
                progress={transfer.progress}
                onCancel={transfer.cancelTransfer}
            />,
        );
    }
    switch (step.name) {
        case 'start':
            return renderFrame(<ExportInstructions />, [{ label: 'Choose File', onPress: chooseFile }]);
        case 'refused':
            return renderFrame(
                step.isBackup ? (
                    <StatusBody
                        icon={ArchiveRestore}
                        title="Use Restore for this file"
                        message={step.message}
                        action={{ label: 'Open Restore', onPress: () => navigation.replace('Restore') }}
                    />
                ) : (
                    <ImportRefusal message={step.message} onChooseFile={chooseFile} />
                ),
            );
        case 'preview': {
            const changeSpace = async (newSpaceId: string): Promise<void> => {
                if (await showPreview(step.plan, newSpaceId)) {
                    navigation.setParams({ spaceId: newSpaceId });
                }
            };
            return (
                <ImportPlanStep
                    plan={step.plan}
                    spaceId={spaceId}
                    isBusy={browserImport.isReplanning}
                    onChangeSpace={changeSpace}
                    onChangePart={browserImport.replacePart}
                    onReplanPart={browserImport.replanPart}
                    onChooseFile={chooseFile}
                    onImport={() => browserImport.startImport(step.plan)}
                />
            );
        }
        case 'result':
            return renderFrame(<ImportResultView result={step.result} skippedFiles={step.plan.skippedFiles} />, [
                { label: 'Back to Preview', onPress: () => showPreview(step.plan, spaceId) },
                { label: 'Done', onPress: navigation.goBack },
            ]);
    }
}
