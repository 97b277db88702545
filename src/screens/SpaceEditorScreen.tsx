import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FormField } from '../components/FormField';
import { PaddedCell } from '../components/PaddedCell';
import { RowGroup } from '../components/RowGroup';
import { SaveAction } from '../components/SaveAction';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { SpaceArtwork } from '../components/spaces/SpaceArtwork';
import { SpaceBrowsingRows } from '../components/spaces/SpaceBrowsingRows';
import { SpaceIconPicker } from '../components/spaces/SpaceIconPicker';
import { ThemeTemplateGrid } from '../components/spaces/ThemeTemplateGrid';
import { AccentProvider } from '../context/AccentProvider';
import { useAppSelector, useAppStore } from '../hooks/storeHooks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { selectDisplayedSpaces, selectSpaceDraft } from '../store/spaces/spaceSelectors';
import { createSpace, updateSpace } from '../store/spaces/spaceThunks';
import type { ScreenProps } from '../types/routes';
import { pickChangedFields } from '../utils/pickChangedFields';
import { validateUnusedSpaceName } from '../utils/records/spaceNames';
import { resolveIconValue, type SpaceDraft } from '../utils/records/spaces';

/** Creates a Space or edits one. */
export function SpaceEditorScreen({ navigation, route }: ScreenProps<'SpaceEditor'>): ReactNode {
    const { spaceId } = route.params;
    const { dispatch, getState } = useAppStore();
    const spaces = useAppSelector(selectDisplayedSpaces);
    const nameInputRef = useRef<TextInput>(null);
    const [initialDraft] = useState(() => selectSpaceDraft(getState(), spaceId));
    const [edits, setEdits] = useState<Partial<SpaceDraft>>({});
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const draft = { ...initialDraft, ...edits };
    const markSaved = useDiscardGuard(!shallowEqual(draft, initialDraft));

    const iconValue = resolveIconValue(draft);
    // Sync can give two Spaces one name, which must not block their other edits.
    const keepsName = draft.name.trim() === initialDraft.name;
    const usedNames = keepsName ? [] : spaces.filter(({ id }) => id !== spaceId).map(({ name }) => name);
    const nameError = validateUnusedSpaceName(draft.name, usedNames);
    const addEdits = (fields: Partial<SpaceDraft>): void => setEdits(previous => ({ ...previous, ...fields }));

    const saveSpace = async (): Promise<void> => {
        const finalFields = { name: draft.name.trim(), iconKind: draft.iconKind, iconValue };
        const changedFields = pickChangedFields({ ...draft, ...finalFields }, initialDraft);
        if (nameError) {
            setWasSubmitted(true);
            nameInputRef.current?.focus();
        } else if (spaceId && (await dispatch(updateSpace(spaceId, changedFields)))) {
            markSaved();
            navigation.goBack();
        } else if (!spaceId && (await dispatch(createSpace({ ...draft, ...finalFields })))) {
            markSaved();
            navigation.popToTop();
        }
    };

    return (
        <AccentProvider color={draft.theme.sidebarColor}>
            <ScreenFrame title={spaceId ? 'Edit Space' : 'New Space'} trailing={<SaveAction onPress={saveSpace} />}>
                <ScrollBody>
                    <View style={styles.artwork}>
                        <SpaceArtwork
                            iconKind={draft.iconKind}
                            iconValue={iconValue}
                            emblemColors={draft.theme.emblemColors}
                            size={72}
                        />
                    </View>
                    <FormField
                        ref={nameInputRef}
                        label="Space name"
                        placeholder="Work, School, a client…"
                        value={draft.name}
                        error={wasSubmitted || draft.name !== '' ? nameError : null}
                        autoCapitalize="words"
                        autoFocus={!spaceId}
                        enterKeyHint="done"
                        onChangeText={name => addEdits({ name })}
                    />
                    <RowGroup title="Icon">
                        <SpaceIconPicker draft={draft} onChangeIcon={addEdits} />
                    </RowGroup>
                    <RowGroup title="Theme">
                        <PaddedCell>
                            <ThemeTemplateGrid theme={draft.theme} onChangeTheme={theme => addEdits({ theme })} />
                        </PaddedCell>
                    </RowGroup>
                    <SpaceBrowsingRows fields={draft} onChangeFields={addEdits} />
                </ScrollBody>
            </ScreenFrame>
        </AccentProvider>
    );
}

const styles = StyleSheet.create({
    artwork: { alignItems: 'center' },
});
