import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { PaddedCell } from '../components/PaddedCell';
import { RowGroup } from '../components/RowGroup';
import { SaveAction } from '../components/SaveAction';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { BrowserPreview } from '../components/spaces/BrowserPreview';
import { ColorRow } from '../components/spaces/ColorRow';
import { ThemeTemplateGrid } from '../components/spaces/ThemeTemplateGrid';
import type { ThemeColors } from '../constants/themeTemplates';
import { AccentProvider } from '../context/AccentProvider';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { noticeShown } from '../store/notice/noticeSlice';
import { reportFailure } from '../store/notice/reportFailure';
import { selectSpaceTheme } from '../store/spaces/spaceSelectors';
import { updateSpace } from '../store/spaces/spaceThunks';
import { SPACING } from '../theme/tokens';
import type { SpaceIconKind } from '../types/records';
import type { ScreenProps } from '../types/routes';
import { buildColorEdit, haveSameColors, listThemeColors } from '../utils/records/themes';

/** In the order of `listThemeColors`. Null for a color that `SpaceArtwork` does not use for that kind of icon. */
const COLOR_LABELS_BY_ICON_KIND: Record<SpaceIconKind, (string | null)[]> = {
    emblem: ['Emblem background', 'Emblem shape', 'Emblem detail', 'Sidebar'],
    emoji: [null, 'Emoji background', null, 'Sidebar'],
    monogram: ['Monogram background', 'Monogram letters', null, 'Sidebar'],
    symbol: ['Symbol background', 'Symbol', null, 'Sidebar'],
};

/** Edits a Space's colors, starting from a template, under a live preview. */
export function ThemeStudioScreen({ navigation, route }: ScreenProps<'ThemeStudio'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const { sharing } = useServices();
    const space = useRouteSpace(spaceId);
    const storedTheme = useAppSelector(state => selectSpaceTheme(state, spaceId));
    const previewRef = useRef<View>(null);
    const [edits, setEdits] = useState<Partial<ThemeColors>>();
    const [openColorIndex, setOpenColorIndex] = useState<number | null>(null);
    const [hasInvalidColor, setHasInvalidColor] = useState(false);
    const theme = { ...storedTheme, ...edits };
    const markSaved = useDiscardGuard(space !== undefined && !haveSameColors(theme, storedTheme));
    if (!space) {
        return null;
    }

    const colorLabels = COLOR_LABELS_BY_ICON_KIND[space.iconKind];
    const openColorEditor = (index: number | null): void => {
        setOpenColorIndex(index);
        setHasInvalidColor(false);
    };
    const changeColor = (index: number, color: string | null): void => {
        setHasInvalidColor(color === null);
        if (color) {
            setEdits({ ...edits, ...buildColorEdit(theme, index, color) });
        }
    };
    const applyTemplate = (template: ThemeColors): void => {
        setEdits(template);
        openColorEditor(null);
    };
    const sharePreview = (): Promise<void> =>
        sharing
            .shareViewImage(previewRef)
            .catch(error => dispatch(reportFailure(error, "Couldn't share the preview.")));
    const saveTheme = async (): Promise<void> => {
        if (hasInvalidColor) {
            dispatch(noticeShown({ message: 'Correct the hex color before saving.' }));
        } else if (await dispatch(updateSpace(spaceId, { theme: edits }))) {
            markSaved();
            navigation.goBack();
        }
    };

    return (
        <AccentProvider color={theme.sidebarColor}>
            <ScreenFrame title="Theme Studio" trailing={<SaveAction onPress={saveTheme} />}>
                <View style={styles.preview}>
                    <BrowserPreview ref={previewRef} space={space} theme={theme} />
                </View>
                <ScrollBody>
                    <RowGroup title="Start from">
                        <PaddedCell>
                            <ThemeTemplateGrid theme={theme} onChangeTheme={applyTemplate} />
                        </PaddedCell>
                    </RowGroup>
                    <RowGroup title="Colors">
                        {listThemeColors(theme).map(
                            (color, index) =>
                                colorLabels[index] !== null && (
                                    <ColorRow
                                        key={colorLabels[index]}
                                        title={colorLabels[index]}
                                        color={color}
                                        isExpanded={index === openColorIndex}
                                        onPress={() => openColorEditor(index === openColorIndex ? null : index)}
                                        onChangeColor={nextColor => changeColor(index, nextColor)}
                                    />
                                ),
                        )}
                    </RowGroup>
                    <ActionButton label="Share Preview" icon={Share} variant="secondary" onPress={sharePreview} />
                </ScrollBody>
            </ScreenFrame>
        </AccentProvider>
    );
}

const styles = StyleSheet.create({
    // In landscape and above the keyboard, the preview shrinks so that the controls keep most of the height.
    preview: { maxHeight: '34%', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
