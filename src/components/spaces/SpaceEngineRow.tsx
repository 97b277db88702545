import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectSearchEngines } from '../../store/searchEngines/searchEngineSelectors';
import { ChoiceRow, type ChoiceRowProps } from '../ChoiceRow';

/** Chooses a Space's search engine override. A `value` of null uses the default engine. */
export function SpaceEngineRow(rowProps: Omit<ChoiceRowProps<string | null>, 'choices'>): ReactNode {
    const engineChoices = useAppSelector(selectSearchEngines).map(({ id, name }) => ({ value: id, label: name }));
    return <ChoiceRow {...rowProps} choices={[{ value: null, label: 'Use the default' }, ...engineChoices]} />;
}
