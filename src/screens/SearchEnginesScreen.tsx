import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../components/ChoiceRow';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { SpaceEngineRow } from '../components/spaces/SpaceEngineRow';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { BUILT_IN_SEARCH_ENGINES } from '../constants/searchEngines';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { selectDefaultSearchEngine, selectSearchEngines } from '../store/searchEngines/searchEngineSelectors';
import { setDefaultSearchEngine } from '../store/searchEngines/searchEngineThunks';
import { selectDisplayedSpaces } from '../store/spaces/spaceSelectors';
import { updateSpace } from '../store/spaces/spaceThunks';
import type { ScreenProps } from '../types/routes';

/** The global and private defaults, each Space's override, and the user's own engines. */
export function SearchEnginesScreen({ navigation }: ScreenProps<'SearchEngines'>): ReactNode {
    const dispatch = useAppDispatch();
    const engines = useAppSelector(selectSearchEngines);
    const spaces = useAppSelector(selectDisplayedSpaces);
    const globalEngine = useAppSelector(state => selectDefaultSearchEngine(state, false));
    const privateEngine = useAppSelector(state => selectDefaultSearchEngine(state, true));
    const engineChoices = engines.map(({ id, name }) => ({ value: id, label: name }));

    return (
        <ScreenFrame title="Search Engines">
            <ScrollBody>
                <RowGroup title="Defaults">
                    <ChoiceRow
                        title="All Spaces"
                        icon={Search}
                        choices={engineChoices}
                        value={globalEngine.id}
                        onValueChange={engineId => dispatch(setDefaultSearchEngine('globalId', engineId))}
                    />
                    <ChoiceRow
                        title="Private Browsing"
                        leading={<SpaceIcon spaceId={spaces[0].id} isPrivate size={32} />}
                        choices={engineChoices}
                        value={privateEngine.id}
                        onValueChange={engineId => dispatch(setDefaultSearchEngine('privateId', engineId))}
                    />
                </RowGroup>
                <RowGroup title="Spaces" footnote="A Space's own engine is also used by private tabs opened from it.">
                    {spaces.map(space => (
                        <SpaceEngineRow
                            key={space.id}
                            title={space.name}
                            leading={<SpaceIcon spaceId={space.id} size={32} />}
                            value={space.searchEngineId}
                            onValueChange={searchEngineId => dispatch(updateSpace(space.id, { searchEngineId }))}
                        />
                    ))}
                </RowGroup>
                <RowGroup title="Your engines">
                    {engines
                        .filter(({ builtIn }) => !builtIn)
                        .map(({ id, name, template }) => (
                            <ItemRow
                                key={id}
                                icon={Search}
                                title={name}
                                description={template}
                                isSingleLine
                                kind="link"
                                onPress={() => navigation.navigate('SearchEngineEditor', { engineId: id })}
                            />
                        ))}
                    <ItemRow
                        icon={Plus}
                        title="Add Search Engine"
                        onPress={() => navigation.navigate('SearchEngineEditor', {})}
                    />
                </RowGroup>
                <RowGroup title="Built in" footnote="Atoll sends nothing to a search engine until you search.">
                    {BUILT_IN_SEARCH_ENGINES.map(({ id, name, template }) => (
                        <ItemRow key={id} title={name} description={template} isSingleLine />
                    ))}
                </RowGroup>
            </ScrollBody>
        </ScreenFrame>
    );
}
