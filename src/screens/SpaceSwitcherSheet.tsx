import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { CaptureBadge } from '../components/capture/CaptureBadge';
import { describeCapture } from '../components/capture/captureLabels';
import { IconAction } from '../components/IconAction';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { SheetFrame } from '../components/SheetFrame';
import { OpenHereButton } from '../components/spaces/OpenHereButton';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { SpaceSwitcherRow } from '../components/spaces/SpaceSwitcherRow';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useScrollToRow } from '../hooks/useScrollToRow';
import { useSiteSummaries } from '../hooks/useSiteSummaries';
import type { RootState } from '../store/core/types';
import { selectCurrentPage } from '../store/pages/pageSelectors';
import { selectRequestedUrl } from '../store/pages/redirectChains';
import { selectScopeCaptureStatus } from '../store/prompts/captureSelectors';
import { privateBrowsingShown } from '../store/selection/privateTabsSlice';
import { selectCurrentScope, selectDisplayedSpaces } from '../store/spaces/spaceSelectors';
import { moveSpace } from '../store/spaces/spaceThunks';
import { SPACING } from '../theme/tokens';
import type { Space } from '../types/records';
import type { ScreenProps } from '../types/routes';
import { isStorableUrl, stripCredentials } from '../utils/url/url';

/** The URL that another Space can open for the page on screen. Empty for none, and for a private page. */
function selectOfferedUrl(state: RootState): string {
    const page = selectCurrentPage(state);
    const url = page && !page.isPrivate ? selectRequestedUrl(state, page) : '';
    return isStorableUrl(url) ? stripCredentials(url) : '';
}

/** Lists the Spaces for switching and reordering, and opens the current page in another one. */
export function SpaceSwitcherSheet({ navigation }: ScreenProps<'SpaceSwitcher'>): ReactNode {
    const dispatch = useAppDispatch();
    const spaces = useAppSelector(selectDisplayedSpaces);
    const scope = useAppSelector(selectCurrentScope);
    const url = useAppSelector(selectOfferedUrl);
    const summaries = useSiteSummaries(url);
    const privateCaptureStatus = useAppSelector(state =>
        selectScopeCaptureStatus(state, { ...scope, isPrivate: true }),
    );
    // Private Browsing is the footer, below the last row.
    const [scrollIndex, setScrollIndex] = useState(
        scope.isPrivate ? spaces.length - 1 : spaces.findIndex(({ id }) => id === scope.spaceId),
    );
    const scrollProps = useScrollToRow<Space>(Math.min(scrollIndex, spaces.length - 1), () => setScrollIndex(-1));

    const showPrivateBrowsing = (): void => {
        dispatch(privateBrowsingShown());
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
                    trailing={url !== '' && <OpenHereButton url={url} scope={{ ...scope, isPrivate: true }} />}
                    onPress={showPrivateBrowsing}
                />
            </RowGroup>
        </View>
    );

    return (
        <SheetFrame
            title="Spaces"
            subtitle={spaces.length > 1 ? 'Touch and hold to reorder' : undefined}
            trailing={
                <IconAction icon={Plus} label="Add a Space" onPress={() => navigation.replace('SpaceEditor', {})} />
            }
            onClose={navigation.goBack}>
            <ReorderableList
                {...scrollProps}
                data={spaces}
                keyExtractor={space => space.id}
                renderItem={({ item, index }) => (
                    <SpaceSwitcherRow
                        space={item}
                        index={index}
                        isLast={index === spaces.length - 1}
                        pageUrl={url}
                        accountLabel={summaries[item.id]?.accountLabel}
                    />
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
    footer: { paddingVertical: SPACING.md },
});
