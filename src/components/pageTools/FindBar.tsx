import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FindResult } from '../../store/pageTools/toolPanelSlice';
import { closeToolPanel, findText } from '../../store/pageTools/toolPanelThunks';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { VERBATIM_INPUT_PROPS } from '../inputProps';
import { ToolPanelRow } from './ToolPanelRow';

interface FindBarProps {
    pageId: string;
    query: string;
    findResult: FindResult | null;
}

function formatFindResult({ activeMatchIndex, matchCount }: FindResult): string {
    return matchCount > 0 ? `${activeMatchIndex + 1} of ${matchCount}` : 'No matches';
}

/** The query field, the match count, and the buttons for the previous and next match. */
export function FindBar({ pageId, query, findResult }: FindBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const { webEngine } = useServices();
    const result = query === '' ? null : findResult;
    const hasMatch = result !== null && result.matchCount > 0;
    const resultText = result && formatFindResult(result);
    useAnnouncement(resultText);
    const showPreviousMatch = (): void => webEngine.findNextMatch(pageId, false);
    const showNextMatch = (): void => webEngine.findNextMatch(pageId, true);

    return (
        <ToolPanelRow onDone={() => dispatch(closeToolPanel())}>
            <TextInput
                {...VERBATIM_INPUT_PROPS}
                aria-label="Find in page"
                placeholder="Find in page"
                placeholderTextColor={palette.secondaryText}
                keyboardAppearance={palette.isDark ? 'dark' : 'light'}
                enterKeyHint="search"
                disableFullscreenUI
                autoFocus={query === ''}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                value={query}
                onChangeText={text => dispatch(findText(pageId, text))}
                style={[styles.input, { color: palette.text }]}
            />
            {resultText && (
                <AppText
                    variant="caption"
                    tone={hasMatch ? 'secondaryText' : 'danger'}

                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {resultText}
                </AppText>
            )}
            <IconAction icon={ChevronUp} label="Previous match" isDisabled={!hasMatch} onPress={showPreviousMatch} />
            <IconAction icon={ChevronDown} label="Next match" isDisabled={!hasMatch} onPress={showNextMatch} />
        </ToolPanelRow>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
        fontSize: 16,
    },
});
