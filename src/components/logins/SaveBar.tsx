import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogsContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReportedAction } from '../../hooks/useReportedAction';
import { selectLoginSpaceName } from '../../store/logins/loginSelectors';
import {
    acceptSaveOffer,
    declineSaveOffer,
    excludeOfferedOrigin,
    getOfferedPassword,
    removeExclusion,
} from '../../store/logins/saveThunks';
import { noticeShown } from '../../store/notice/noticeSlice';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import type { SaveOffer } from '../../types/loginOffers';
import { formatUsername } from '../../utils/logins/loginLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { PageBar } from '../browser/PageBar';
import { IconAction } from '../IconAction';
import { SaveBarEditor } from './SaveBarEditor';

const DETAIL_PROPS = {
    variant: 'caption',
    tone: 'secondaryText',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface SaveBarProps {
    offer: SaveOffer;
}

/** Asks whether to save or update a submitted password, naming the Space. */
export function SaveBar({ offer }: SaveBarProps): ReactNode {
    const { spaceId, origin, username, updatedLoginId, accountChoices } = offer;
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const runAction = useReportedAction();
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const verb = updatedLoginId ? 'Update' : 'Save';
    const needsAccount = accountChoices.length > 0;
    const question = `${verb} password in ${spaceName}?`;
    useAnnouncement(question);

    const saveLogin = (edits?: Parameters<typeof acceptSaveOffer>[1]): unknown =>
        runAction(() => dispatch(acceptSaveOffer(offer, edits)), "Couldn't save that password. Try again.");
    const showEditor = (): void =>
        dialogs.showDialog(closeDialog => (
            <SaveBarEditor
                offer={offer}
                title={question}
                confirmLabel={verb}
                initialPassword={dispatch(getOfferedPassword(offer))}
                onConfirm={saveLogin}
                onClose={closeDialog}
            />
        ));
    const showAccounts = (): void =>
        dialogs.showMenu({
            title: 'Which account is this for?',
            subtitle: formatOrigin(origin),
            items: [
                ...accountChoices.map(choice => ({
                    label: formatUsername(choice.username),
                    description: choice.updatedLoginId ? 'Updates its saved password' : undefined,
                    onPress: () => saveLogin(choice),
                })),
                { label: 'Another Account', onPress: showEditor },
            ],
        });
    const excludeSite = async (): Promise<void> => {
        await dispatch(excludeOfferedOrigin(offer));
        const action = { label: 'Undo', onPress: () => runAction(() => dispatch(removeExclusion(spaceId, origin))) };
        dispatch(noticeShown({ message: `${spaceName} won't save new logins on this site`, action }));
    };
    const showOptions = (): void => {
        const editItem = { label: 'Show or Edit', icon: Pencil, onPress: showEditor };
        const excludeItem = { label: 'Never for this site', icon: Ban, onPress: () => runAction(excludeSite) };
        const items = updatedLoginId ? [editItem] : [editItem, excludeItem];
        dialogs.showMenu({ title: question, subtitle: formatOrigin(origin), items });
    };

    return (
        <PageBar>
            <View style={styles.content}>
                <View style={styles.texts}>
                    <AppText
                        role="heading"
                        variant="label"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                        {question}
                    </AppText>
                    <AppText {...DETAIL_PROPS} tone="text" ellipsizeMode="middle">
                        {needsAccount ? 'You choose the account' : formatUsername(username)}
                    </AppText>
                    <AppText {...DETAIL_PROPS} ellipsizeMode="head">
                        {formatOrigin(origin)}
                    </AppText>
                </View>
                <View style={styles.actions}>
                    <ActionButton
                        label={needsAccount ? 'Save…' : verb}
                        onPress={needsAccount ? showAccounts : saveLogin}
                    />
                    <IconAction
                        icon={Ellipsis}
                        size={20}
                        tone="secondaryText"
                        label="Password options"
                        onPress={showOptions}
                    />
                    <IconAction
                        icon={X}
                        size={20}
                        tone="secondaryText"
                        label="Not now"
                        onPress={() => dispatch(declineSaveOffer(offer))}
                    />
                </View>
            </View>
        </PageBar>
    );
}

const styles = StyleSheet.create({
    // With large text the actions wrap onto a second line.
    content: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        alignSelf: 'center',
        columnGap: SPACING.sm,
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        paddingVertical: SPACING.sm,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    actions: { flexDirection: 'row', alignItems: 'center' },
});
