import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import {
    countSelectedItems,
    type Destination,
    type ImportPlan,
    type PartPlan,
} from '../../store/browserImport/importPlan';
import { selectDisplayedSpace } from '../../store/spaces/spaceSelectors';
import { BookmarkImportReport } from '../bookmarks/BookmarkImportReport';
import { FooterButtons } from '../FooterButtons';
import { RowGroup } from '../RowGroup';
import { ScreenFrame } from '../ScreenFrame';
import { ScrollBody } from '../ScrollBody';
import { DestinationRow } from './DestinationRow';
import { LoginPartDetails } from './LoginPartDetails';
import { getPartTitle } from './partLabels';
import { PartRow } from './PartRow';
import { SkippedFileGroup } from './SkippedFileGroup';

interface ImportPlanStepProps {
    plan: ImportPlan;
    /** The destination of the parts that have none of their own. */
    spaceId: string;
    isBusy: boolean;
    onChangeSpace: (spaceId: string) => unknown;
    onChangePart: (index: number, part: PartPlan) => void;
    onReplanPart: (index: number, part: PartPlan) => Promise<void>;
    onChooseFile: () => Promise<void>;
    onImport: () => Promise<void>;
}

/** The parts of an export with their counts and destinations, or the details of one of them. */
export function ImportPlanStep(props: ImportPlanStepProps): ReactNode {
    const { plan, spaceId, isBusy, onChangePart, onReplanPart } = props;
    const { parts } = plan;
    const spaceName = useAppSelector(state => selectDisplayedSpace(state, spaceId)?.name ?? '');
    const [openIndex, setOpenIndex] = useState<number | null>(null);
    const closeDetails = (): void => setOpenIndex(null);
    usePreventRemove(openIndex !== null, closeDetails);

    if (openIndex !== null) {
        const part = parts[openIndex];
        return part.kind === 'logins' ? (
            <LoginPartDetails
                part={part}
                onChange={changedPart => onChangePart(openIndex, changedPart)}
                onReplan={changedPart => onReplanPart(openIndex, changedPart)}
                onClose={closeDetails}
            />
        ) : (
            <ScreenFrame title={getPartTitle(part, parts)} subtitle={plan.name}>
                {part.kind === 'bookmarks' && (
                    <BookmarkImportReport summary={part.summary} spaceName={spaceName} isImported={false} />
                )}
            </ScreenFrame>
        );
    }

    const renderPartRow = (part: PartPlan, index: number): ReactNode => {
        const needsUnlocking = part.kind === 'logins' && part.source.records !== null && !part.preview;
        return (
            <PartRow
                key={index}
                part={part}
                title={getPartTitle(part, parts)}
                isDisabled={isBusy}
                onToggle={() => onChangePart(index, { ...part, isSelected: !part.isSelected })}
                onOpen={() => (needsUnlocking ? onReplanPart(index, part) : setOpenIndex(index))}
            />
        );
    };
    const renderProfileGroup = (part: PartPlan, index: number): ReactNode => {
        const profileName = (part.kind === 'history' && part.profileName) || getPartTitle(part, parts);
        const reservedNames = parts.flatMap(other => (other === part ? [] : (other.destination.newSpaceName ?? [])));
        const changeDestination = (destination: Destination): unknown =>
            !isBusy && onReplanPart(index, { ...part, destination });
        return (
            <RowGroup key={index}>
                <DestinationRow
                    title={`Import profile “${profileName}” into`}
                    destination={part.destination}
                    newSpace={{ suggestedName: profileName, reservedNames }}
                    onChange={changeDestination}
                />
                {renderPartRow(part, index)}
            </RowGroup>
        );
    };

    const hasSelection = parts.some(part => countSelectedItems(part) > 0);
    const actions = [
        { label: 'Another File', isDisabled: isBusy, onPress: props.onChooseFile },
        { label: 'Import', isDisabled: isBusy || !hasSelection, onPress: props.onImport },
    ];
    return (
        <ScreenFrame title="Import" subtitle={plan.name} footer={<FooterButtons actions={actions} />}>
            <ScrollBody>
                {parts.some(part => !part.hasOwnDestination) && (
                    <RowGroup>
                        <DestinationRow
                            title="Import into"
                            destination={{ spaceId }}
                            onChange={destination => !isBusy && props.onChangeSpace(destination.spaceId)}
                        />
                        {parts.map((part, index) => !part.hasOwnDestination && renderPartRow(part, index))}
                    </RowGroup>
                )}
                {parts.map((part, index) => part.hasOwnDestination && renderProfileGroup(part, index))}
                <SkippedFileGroup {...plan.skippedFiles} />
            </ScrollBody>
        </ScreenFrame>
    );
}
