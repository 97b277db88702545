import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectScopeCaptureStatus } from '../../store/prompts/captureSelectors';
import { privateBrowsingShown } from '../../store/selection/privateTabsSlice';
import { spaceShown } from '../../store/selection/selectionSlice';
import { selectCurrentScope, selectScopeName, selectSpaces } from '../../store/spaces/spaceSelectors';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { BrowsingScope } from '../../types/pages';
import { CaptureBadge } from '../capture/CaptureBadge';
import { describeCapture } from '../capture/captureLabels';
import { IconAction } from '../IconAction';
import { SpaceIcon } from '../spaces/SpaceIcon';
import { TapTarget } from '../TapTarget';

interface ScopeButtonProps extends BrowsingScope {
    isSelected: boolean;
}

function ScopeButton({ isSelected, ...scope }: ScopeButtonProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const name = useAppSelector(state => selectScopeName(state, scope));
    const captureStatus = useAppSelector(state => selectScopeCaptureStatus(state, scope));
    return (
        <TapTarget
            label={`Switch to ${name}`}
            aria-selected={isSelected}
            aria-valuetext={describeCapture(captureStatus)}
            onPress={() => dispatch(scope.isPrivate ? privateBrowsingShown() : spaceShown(scope.spaceId))}
            style={[styles.scopeButton, isSelected && { borderColor: palette.text }]}>
            <CaptureBadge status={captureStatus}>
                <SpaceIcon {...scope} size={36} />
            </CaptureBadge>
        </TapTarget>
    );
}

/** The Spaces at the foot of the sidebar, with Private Browsing and New Space. They wrap, and scroll when they must. */
export function SpaceStrip(): ReactNode {
    const navigation = useAppNavigation();
    const spaces = useAppSelector(selectSpaces);
    const { spaceId, isPrivate } = useAppSelector(selectCurrentScope);
    const scrollViewRef = useRef<ScrollView>(null);
    const offsetBySpaceId = useRef(new Map<string, number>());
    useEffect(() => {
        scrollViewRef.current?.scrollTo({ y: offsetBySpaceId.current.get(spaceId) ?? 0, animated: false });
    }, [spaceId]);
    const recordOffset = (id: string, y: number): void => {
        offsetBySpaceId.current.set(id, y);
        if (id === spaceId) {
            scrollViewRef.current?.scrollTo({ y, animated: false });
        }
    };
    return (
        <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={styles.grid}>
            {spaces.map(({ id }) => (
                <View key={id} onLayout={({ nativeEvent }) => recordOffset(id, nativeEvent.layout.y)}>
                    <ScopeButton spaceId={id} isPrivate={false} isSelected={!isPrivate && id === spaceId} />
                </View>
            ))}
            <ScopeButton spaceId={spaceId} isPrivate isSelected={isPrivate} />
            <IconAction icon={Plus} label="New Space" onPress={() => navigation.navigate('SpaceEditor', {})} />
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
