import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectScopeCaptureStatus } from '../../store/prompts/captureSelectors';
import { spaceShown } from '../../store/selection/selectionSlice';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { moveSpace } from '../../store/spaces/spaceThunks';
import { selectTab } from '../../store/tabs/tabSelectors';
import type { Space } from '../../types/records';
import { formatPageTitle } from '../../utils/records/tabs';
import { CaptureBadge } from '../capture/CaptureBadge';
import { describeCapture } from '../capture/captureLabels';
import { GroupCell } from '../GroupCell';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import type { ScreenReaderAction } from '../TapTarget';
import { OpenHereButton } from './OpenHereButton';
import { SpaceIcon } from './SpaceIcon';

interface SpaceSwitcherRowProps {
    space: Space;
    index: number;
    isLast: boolean;
    /** The URL that the row offers to open in its Space, or empty for none. */
    pageUrl: string;
    /** The Space's saved account for the site of `pageUrl`. */
    accountLabel?: string;
}

/** A tap switches to the Space, and a long-press drags it. */
export function SpaceSwitcherRow({ space, index, isLast, pageUrl, accountLabel }: SpaceSwitcherRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const startDrag = useReorderableDrag();
    const scope = useAppSelector(selectCurrentScope);
    const selectedTab = useAppSelector(state => selectTab(state, state.selection.tabIdBySpaceId[space.id]));
    const captureStatus = useAppSelector(state =>
        selectScopeCaptureStatus(state, { spaceId: space.id, isPrivate: false }),
    );
    const pageTitle = selectedTab ? formatPageTitle(selectedTab) : 'No page open';
    const description = accountLabel ? `As ${accountLabel}` : pageTitle;

    const switchToSpace = (): void => {
        dispatch(spaceShown(space.id));
        navigation.goBack();
    };
    const moveUpAction: ScreenReaderAction = {
        label: 'Move up',
        onPress: () => dispatch(moveSpace(space.id, index - 1)),
    };
    const moveDownAction: ScreenReaderAction = {
        label: 'Move down',
        onPress: () => dispatch(moveSpace(space.id, index + 1)),
    };

    return (
        <GroupCell isFirst={index === 0} isLast={isLast}>
            <ItemRow
                title={space.name}
                description={describeCapture(captureStatus) ?? description}
                // Two names or accounts can differ only at their ends, so only a page's title is truncated.
                isSingleLine={!accountLabel}
                wrapsTitle
                kind="radio"
                isChecked={!scope.isPrivate && scope.spaceId === space.id}
                leading={
                    <CaptureBadge status={captureStatus}>
                        <SpaceIcon spaceId={space.id} size={38} />
                    </CaptureBadge>
                }
                trailing={
                    pageUrl !== '' && space.id !== scope.spaceId ? (
                        <OpenHereButton url={pageUrl} scope={{ spaceId: space.id, isPrivate: false }} />
                    ) : (
                        <IconAction
                            icon={Settings2}
                            label={`Settings for ${space.name}`}
                            size={20}
                            tone="secondaryText"
                            onPress={() => navigation.replace('SpaceSettings', { spaceId: space.id })}
                        />
                    )
                }
                screenReaderActions={[...(index > 0 ? [moveUpAction] : []), ...(isLast ? [] : [moveDownAction])]}
                onPress={switchToSpace}
                onLongPress={startDrag}
            />
        </GroupCell>
    );
}
