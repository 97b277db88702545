import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import type { BlockingLevel, Space } from '../../types/records';
import { ChoiceRow, type Choice } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';
import { SpaceEngineRow } from './SpaceEngineRow';

const BLOCKING_CHOICES: Choice<BlockingLevel>[] = [
    { value: 'off', label: 'Off', description: 'Blocks nothing.' },
    { value: 'standard', label: 'Standard', description: 'Blocks ads.' },
    { value: 'strict', label: 'Strict', description: 'Blocks ads and trackers. Some sites may not work.' },
];

type BrowsingFields = Pick<Space, 'searchEngineId' | 'blockingLevel'>;

interface SpaceBrowsingRowsProps {
    fields: BrowsingFields;
    onChangeFields: (fields: Partial<BrowsingFields>) => unknown;
    /** Further rows of the group. */
    children?: ReactNode;
}

/** A Space's search engine override and content blocking level. */
export function SpaceBrowsingRows({ fields, onChangeFields, children }: SpaceBrowsingRowsProps): ReactNode {
    return (
        <RowGroup title="Browsing">
            <SpaceEngineRow
                title="Search engine"
                icon={Search}
                value={fields.searchEngineId}
                onValueChange={searchEngineId => onChangeFields({ searchEngineId })}
            />
            <ChoiceRow
                title="Content blocking"
                icon={Shield}
                choices={BLOCKING_CHOICES}
                value={fields.blockingLevel}
                onValueChange={blockingLevel => onChangeFields({ blockingLevel })}
            />
            {children}
        </RowGroup>
    );
}
