import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { FormField } from '../components/FormField';
import { ADDRESS_INPUT_PROPS, NEXT_FIELD_INPUT_PROPS } from '../components/inputProps';
import { SaveAction } from '../components/SaveAction';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { DEFAULT_SEARCH_ENGINE } from '../constants/searchEngines';
import { useDialogs } from '../context/DialogsContext';
import { useAppStore } from '../hooks/storeHooks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { selectDefaultSearchEngine, selectSearchEngines } from '../store/searchEngines/searchEngineSelectors';
import { deleteSearchEngine, saveSearchEngine } from '../store/searchEngines/searchEngineThunks';
import type { ScreenProps } from '../types/routes';
import { pickChangedFields } from '../utils/pickChangedFields';
import { validateSearchEngine, type SearchEngineDraft } from '../utils/searchEngines';

const EMPTY_DRAFT: SearchEngineDraft = { name: '', template: '' };

/** Adds, edits or deletes one of the user's own search engines. */
export function SearchEngineEditorScreen({ navigation, route }: ScreenProps<'SearchEngineEditor'>): ReactNode {
    const { engineId } = route.params;
    const { dispatch, getState } = useAppStore();
    const dialogs = useDialogs();
    const templateInputRef = useRef<TextInput>(null);
    // Read once, so that a new engine is not reported as a duplicate of itself while the screen closes.
    const [engines] = useState(() => selectSearchEngines(getState()));
    const initialDraft = engines.find(({ id }) => id === engineId) ?? EMPTY_DRAFT;
    const [name, setName] = useState(initialDraft.name);
    const [template, setTemplate] = useState(initialDraft.template);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const markSaved = useDiscardGuard(name !== initialDraft.name || template !== initialDraft.template);
    const errors = validateSearchEngine({ name, template }, engines, engineId);

    const closeEditor = (): void => {
        markSaved();
        navigation.goBack();
    };

    const saveEngine = async (): Promise<void> => {
        setWasSubmitted(true);
        const storedDraft = selectSearchEngines(getState()).find(({ id }) => id === engineId) ?? initialDraft;
        const draft = { ...storedDraft, ...pickChangedFields({ name, template }, initialDraft) };
        if (!errors.name && !errors.template && (await dispatch(saveSearchEngine(draft, engineId)))) {
            closeEditor();
        }
    };

    const deleteEngine = async (deletedId: string): Promise<void> => {
        const defaultEngine = selectDefaultSearchEngine(getState(), false);
        const isConfirmed = await dialogs.askConfirmation({
            title: `Delete ${initialDraft.name}?`,
            message:
                defaultEngine.id === deletedId
                    ? `${DEFAULT_SEARCH_ENGINE.name} becomes your default engine.`
                    : `Wherever it is in use, searches go to ${defaultEngine.name} instead.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed && (await dispatch(deleteSearchEngine(deletedId)))) {
            closeEditor();
        }
    };

    return (
        <ScreenFrame title={engineId ? 'Edit Engine' : 'New Engine'} trailing={<SaveAction onPress={saveEngine} />}>
            <ScrollBody>
                <FormField
                    {...NEXT_FIELD_INPUT_PROPS}
                    label="Name"
                    placeholder="Wikipedia, a shop, a map…"
                    value={name}
                    error={wasSubmitted ? errors.name : null}
                    autoCapitalize="words"
                    autoFocus={!engineId}
                    onChangeText={setName}
                    onSubmitEditing={() => templateInputRef.current?.focus()}
                />
                <FormField
                    {...ADDRESS_INPUT_PROPS}
                    ref={templateInputRef}
                    label="Search address"
                    placeholder="https://example.com/search?q=%s"
                    hint="Search on the site, copy the address of the results, and replace your search words with %s."
                    value={template}
                    error={wasSubmitted ? errors.template : null}
                    enterKeyHint="done"
                    onChangeText={setTemplate}
                />
                {engineId !== undefined && (
                    <ActionButton label="Delete Engine" variant="destructive" onPress={() => deleteEngine(engineId)} />
                )}
            </ScrollBody>
        </ScreenFrame>
    );
}
