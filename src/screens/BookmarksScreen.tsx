import type { ReactNode } from 'react';
import type { ActionButtonProps } from '../components/ActionButton';
import { BookmarkActions } from '../components/bookmarks/BookmarkActions';
import { BookmarkImportReport } from '../components/bookmarks/BookmarkImportReport';
import { FooterButtons } from '../components/FooterButtons';
import { ImportRefusal } from '../components/ImportRefusal';
import { ScreenFrame } from '../components/ScreenFrame';
import { TransferProgress } from '../components/TransferProgress';
import { useBookmarkImport } from '../hooks/useBookmarkImport';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { useTransfer } from '../hooks/useTransfer';
import type { Space } from '../types/records';
import type { ScreenProps } from '../types/routes';

/** Imports a bookmarks file into a Space, or exports that Space's saved pages. */
export function BookmarksScreen({ navigation, route }: ScreenProps<'Bookmarks'>): ReactNode {
    const { spaceId } = route.params;
    const chosenSpace = useRouteSpace(spaceId);
    const transfer = useTransfer();
    const { step, chooseFile, startImport, cancelImport } = useBookmarkImport(spaceId, transfer);
    const canImport = step.name === 'preview' && step.preview.summary.linkCount > 0;

    if (transfer.progress !== null) {
        const label = canImport ? 'Importing bookmarks' : 'Reading the file';
        return (
            <ScreenFrame title="Bookmarks" subtitle={chosenSpace?.name}>
                <TransferProgress label={label} progress={transfer.progress} onCancel={transfer.cancelTransfer} />
            </ScreenFrame>
        );
    }

    const renderContent = (space: Space): ReactNode => {
        switch (step.name) {
            case 'start':
                return (
                    <BookmarkActions
                        space={space}
                        onChooseSpace={id => navigation.setParams({ spaceId: id })}
                        onImport={chooseFile}
                    />
                );
            case 'refused':
                return <ImportRefusal message={step.message} onChooseFile={chooseFile} />;
            case 'preview':
                return (
                    <BookmarkImportReport summary={step.preview.summary} spaceName={space.name} isImported={false} />
                );
            case 'summary':
                return <BookmarkImportReport summary={step.summary} spaceName={space.name} isImported />;
        }
    };

    const getFooterActions = (): ActionButtonProps[] | null => {
        const cancelAction = { label: 'Cancel', onPress: cancelImport };
        if (canImport) {
            return [cancelAction, { label: 'Import', onPress: () => startImport(step.preview) }];
        }
        if (step.name === 'preview') {
            return [cancelAction, { label: 'Choose Another File', onPress: chooseFile }];
        }
        return step.name === 'summary' ? [{ label: 'Done', onPress: navigation.goBack }] : null;
    };
    const footerActions = getFooterActions();

    return (
        <ScreenFrame
            title="Bookmarks"
            subtitle={step.name === 'preview' ? step.preview.fileName : chosenSpace?.name}
            footer={footerActions && <FooterButtons actions={footerActions} />}>
            {chosenSpace && renderContent(chosenSpace)}
        </ScreenFrame>
    );
}
