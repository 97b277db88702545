import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { CaptureBadge } from '../components/capture/CaptureBadge';
import { describeCapture } from '../components/capture/captureLabels';
import { IconBadge } from '../components/IconBadge';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { SheetFrame } from '../components/SheetFrame';
import { SpaceChooser } from '../components/spaces/SpaceChooser';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { SpaceSwitcherRow } from '../components/spaces/SpaceSwitcherRow';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { openUrlInNewTab } from '../store/browsing/tabThunks';
import { selectCurrentUrl } from '../store/pages/pageSelectors';
import { selectScopeCaptureStatus } from '../store/prompts/captureSelectors';
import { privateBrowsingShown } from '../store/selection/privateTabsSlice';
import { selectCurrentScope, selectSpaces } from '../store/spaces/spaceSelectors';
import { moveSpace } from '../store/spaces/spaceThunks';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/routes';
import { isHttpUrl, stripCredentials } from '../utils/url/url';

/** Lists the Spaces for switching and reordering, and opens the current page in another one. */
export function SpaceSwitcherSheet({ navigation }: ScreenProps<'SpaceSwitcher'>): ReactNode {
    const dispatch = useAppDispatch();
    const spaces = useAppSelector(selectSpaces);
    const scope = useAppSelector(selectCurrentScope);
    const url = useAppSelector(selectCurrentUrl) ?? '';
    const privateCaptureStatus = useAppSelector(state =>
        selectScopeCaptureStatus(state, { ...scope, isPrivate: true }),
    );

    const showPrivateBrowsing = (): void => {
        dispatch(privateBrowsingShown());
        navigation.goBack();
    };
    const openPageInSpace = (spaceId: string): void => {
        dispatch(openUrlInNewTab(stripCredentials(url), { spaceId, isPrivate: false }));
        navigation.goBack();
    };

    const footer = (
        <View style={styles.footer}>
            <RowGroup>
                <ItemRow
                    title="Private Browsing"
                    description={describeCapture(privateCaptureStatus)}
                    kind="radio"
                    isChecked={scope.isPrivate}
                    leading={
                        <CaptureBadge status={privateCaptureStatus}>
                            <SpaceIcon spaceId={scope.spaceId} isPrivate size={38} />
                        </CaptureBadge>
                    }
                    onPress={showPrivateBrowsing}
                />
                <ItemRow
                    title="Add a Space"
                    leading={<IconBadge icon={Plus} size={38} />}
                    onPress={() => navigation.replace('SpaceEditor', {})}
                />
            </RowGroup>
            {isHttpUrl(url) && !scope.isPrivate && (
                <SpaceChooser
                    title="Open this page in"
                    labelPrefix="Open this page in"
                    excludedSpaceId={scope.spaceId}
                    onChooseSpace={openPageInSpace}
                />
            )}
        </View>
    );

    return (
        <SheetFrame
            title="Spaces"
            subtitle={spaces.length > 1 ? 'Touch and hold a Space to reorder' : undefined}
            onClose={navigation.goBack}>
            <ReorderableList
                data={spaces}
                keyExtractor={space => space.id}
                renderItem={({ item, index }) => (
                    <SpaceSwitcherRow space={item} index={index} isLast={index === spaces.length - 1} />
                )}
                onReorder={({ from, to }) => dispatch(moveSpace(spaces[from].id, to))}
                ListFooterComponent={footer}
                contentContainerStyle={styles.list}
            />
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACING.lg },
    footer: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
