import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectScopeCaptureStatus } from '../../store/prompts/captureSelectors';
import { privateBrowsingShown } from '../../store/selection/privateTabsSlice';
import { spaceShown } from '../../store/selection/selectionSlice';
import { selectCurrentScope, selectScopeName, selectSpaces } from '../../store/spaces/spaceSelectors';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { BrowsingScope } from '../../types/pages';
import { CaptureBadge } from '../capture/CaptureBadge';
import { describeCapture } from '../capture/captureLabels';
import { SpaceIcon } from '../spaces/SpaceIcon';
import { TapTarget } from '../TapTarget';

interface ScopeButtonProps extends BrowsingScope {
    /** Set on the selected button only. */
    ringColor?: string;
    scrollToOffset: (y: number) => void;
}

function ScopeButtonView({ ringColor, scrollToOffset, ...scope }: ScopeButtonProps): ReactNode {
    const dispatch = useAppDispatch();
    const name = useAppSelector(state => selectScopeName(state, scope));
    const captureStatus = useAppSelector(state => selectScopeCaptureStatus(state, scope));
    const isSelected = ringColor !== undefined;
    const offset = useRef(0);
    useEffect(() => {
        if (isSelected) {
            scrollToOffset(offset.current);
        }
    }, [isSelected, scrollToOffset]);
    const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
        offset.current = nativeEvent.layout.y;
        if (isSelected) {
            scrollToOffset(offset.current);
        }
    };
    return (
        <TapTarget
            label={`Switch to ${name}`}
            aria-selected={isSelected}
            aria-valuetext={describeCapture(captureStatus)}
            onLayout={handleLayout}
            onPress={() => dispatch(scope.isPrivate ? privateBrowsingShown() : spaceShown(scope.spaceId))}
            style={[styles.scopeButton, isSelected && { borderColor: ringColor }]}>
            <CaptureBadge status={captureStatus}>
                <SpaceIcon {...scope} size={36} />
            </CaptureBadge>
        </TapTarget>
    );
}

const ScopeButton = memo(ScopeButtonView);

/** The Spaces at the foot of the sidebar, with Private Browsing. They wrap, and scroll when they must. */
export function SpaceStrip(): ReactNode {
    const palette = usePalette();
    const spaces = useAppSelector(selectSpaces);
    const { spaceId, isPrivate } = useAppSelector(selectCurrentScope);
    const scrollViewRef = useRef<ScrollView>(null);
    const scrollToOffset = useCallback((y: number) => scrollViewRef.current?.scrollTo({ y, animated: false }), []);
    return (
        <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={styles.grid}>
            {spaces.map(({ id }) => (
                <ScopeButton
                    key={id}
                    spaceId={id}
                    isPrivate={false}
                    ringColor={!isPrivate && id === spaceId ? palette.text : undefined}
                    scrollToOffset={scrollToOffset}
                />
            ))}
            <ScopeButton
                spaceId={spaceId}
                isPrivate
                ringColor={isPrivate ? palette.text : undefined}
                scrollToOffset={scrollToOffset}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, maxHeight: '27%' },
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: SPACING.xs },
    scopeButton: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.pill,
    },
});
