import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { createNewDestination, type Destination } from '../../store/browserImport/importPlan';
import { selectDisplayedSpaces } from '../../store/spaces/spaceSelectors';
import { createUnusedSpaceName, validateUnusedSpaceName } from '../../utils/records/spaceNames';
import { ChoiceRow, type Choice } from '../ChoiceRow';
import { SpaceIcon } from '../spaces/SpaceIcon';

interface DestinationRowProps {
    title: string;
    destination: Destination;
    /** When given, the menu offers a new Space. `reservedNames` are those of the import's other new Spaces. */
    newSpace?: { suggestedName: string; reservedNames: string[] };
    onChange: (destination: Destination) => unknown;
}

/** The Space that an import, or one part of it, goes into. */
export function DestinationRow({ title, destination, newSpace, onChange }: DestinationRowProps): ReactNode {
    const dialogs = useDialogs();
    const spaces = useAppSelector(selectDisplayedSpaces);
    const isMissing = !spaces.some(({ id }) => id === destination.spaceId);
    const missingSpaceLabel = destination.newSpaceName ? `${destination.newSpaceName} (new Space)` : 'Deleted Space';
    const choices: Choice<string | null>[] = [
        ...spaces.map(({ id, name }) => ({ value: id, label: name })),
        ...(isMissing ? [{ value: destination.spaceId, label: missingSpaceLabel }] : []),
        ...(newSpace ? [{ value: null, label: 'New Space…' }] : []),
    ];

    const chooseSpace = async (spaceId: string | null): Promise<unknown> => {
        if (spaceId !== null) {
            return spaceId !== destination.spaceId && onChange({ spaceId });
        }
        const usedNames = [...spaces.map(({ name }) => name), ...(newSpace?.reservedNames ?? [])];
        const name = await dialogs.askForText({
            title: 'New Space',
            fieldLabel: 'Name',
            confirmLabel: 'Use This Name',
            initialText: createUnusedSpaceName(newSpace?.suggestedName ?? '', usedNames),
            validateText: text => validateUnusedSpaceName(text, usedNames),
        });
        return name !== null && onChange(createNewDestination(name.trim()));
    };

    return (
        <ChoiceRow
            title={title}
            icon={Plus}
            leading={isMissing ? undefined : <SpaceIcon spaceId={destination.spaceId} />}
            choices={choices}
            value={destination.spaceId}
            onValueChange={chooseSpace}
        />
    );
}
