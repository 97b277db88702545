import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectDisplayedSpaces } from '../../store/spaces/spaceSelectors';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { SpaceIcon } from './SpaceIcon';

interface SpaceChooserProps {
    title?: string;
    /** When given, the rows are radio buttons; otherwise each is an action. */
    selectedSpaceId?: string;
    excludedSpaceId?: string;
    /** Precedes the Space's name in each row's accessibility label. */
    labelPrefix?: string;
    onChooseSpace: (spaceId: string) => unknown;
}

/** A group with one row per Space. Renders nothing if no Space is left to choose. */
export function SpaceChooser({
    title,
    selectedSpaceId,
    excludedSpaceId,
    labelPrefix,
    onChooseSpace,
}: SpaceChooserProps): ReactNode {
    const spaces = useAppSelector(selectDisplayedSpaces).filter(({ id }) => id !== excludedSpaceId);
    if (spaces.length === 0) {
        return null;
    }
    return (
        <RowGroup title={title}>
            {spaces.map(({ id, name }) => (
                <ItemRow
                    key={id}
                    title={name}
                    label={labelPrefix ? `${labelPrefix} ${name}` : name}
                    leading={<SpaceIcon spaceId={id} />}
                    kind={selectedSpaceId ? 'radio' : 'action'}
                    isChecked={id === selectedSpaceId}
                    onPress={() => onChooseSpace(id)}
                />
            ))}
        </RowGroup>
    );
}
