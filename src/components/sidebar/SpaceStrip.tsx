import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { usePalette } from '../../context/PaletteContext';
import { useSidebar } from '../../hooks/sidebar/useSidebar';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectScopeCaptureStatus } from '../../store/prompts/captureSelectors';
import { privateBrowsingShown } from '../../store/selection/privateTabsSlice';
import { spaceShown } from '../../store/selection/selectionSlice';
import { selectCurrentScope, selectScopeName, selectSpaces } from '../../store/spaces/spaceSelectors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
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

/** The row of Spaces at the top of the sidebar, with New Space and Private Browsing. */
export function SpaceStrip(): ReactNode {
    const navigation = useAppNavigation();
    const { canClose, closeSidebar } = useSidebar();
    const spaces = useAppSelector(selectSpaces);
    const { spaceId, isPrivate } = useAppSelector(selectCurrentScope);
    const scrollViewRef = useRef<ScrollView>(null);
    const previousIndex = Math.max(spaces.findIndex(({ id }) => id === spaceId) - 1, 0);
    const revealCurrentSpace = useCallback(
        (animated: boolean) => {
            scrollViewRef.current?.scrollTo({ x: previousIndex * MIN_TOUCH_SIZE, animated });
        },
        [previousIndex],
    );
    useEffect(() => revealCurrentSpace(true), [revealCurrentSpace]);
    return (
        <View style={styles.strip}>
            <View style={styles.spaces}>
                <ScrollView
                    ref={scrollViewRef}
                    onContentSizeChange={() => revealCurrentSpace(false)}
                    onLayout={() => revealCurrentSpace(false)}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    style={styles.scroller}>
                    {spaces.map(({ id }) => (
                        <ScopeButton
                            key={id}
                            spaceId={id}
                            isPrivate={false}
                            isSelected={!isPrivate && id === spaceId}
                        />
                    ))}
                </ScrollView>
                <IconAction icon={Plus} label="New Space" onPress={() => navigation.navigate('SpaceEditor', {})} />
            </View>
            <ScopeButton spaceId={spaceId} isPrivate isSelected={isPrivate} />
            {canClose && <IconAction icon={PanelLeftClose} label="Close sidebar" onPress={closeSidebar} />}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', padding: SPACING.sm, paddingRight: SPACING.xs },
    spaces: { flex: 1, flexDirection: 'row' },
    scroller: { flexGrow: 0 },
    scopeButton: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.pill,
    },
});
