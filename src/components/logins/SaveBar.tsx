import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogsContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useReportedAction } from '../../hooks/useReportedAction';
import { selectLoginSpaceName } from '../../store/logins/loginSelectors';
import {
    acceptSaveOffer,
    changeOfferedUsername,
    declineSaveOffer,
    excludeOfferedOrigin,
    removeExclusion,
} from '../../store/logins/saveThunks';
import { noticeShown } from '../../store/notice/noticeSlice';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import type { SaveOffer } from '../../types/logins';
import { validateUsername } from '../../utils/logins/loginForm';
import { formatUsername } from '../../utils/logins/loginLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { PageBar } from '../browser/PageBar';
import { ButtonRow } from '../ButtonRow';
import { IconAction } from '../IconAction';
import { SpaceIcon } from '../spaces/SpaceIcon';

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
    const { spaceId, origin, username, updatedLoginId } = offer;
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const runAction = useReportedAction();
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const verb = updatedLoginId ? 'Update' : 'Save';
    const question = `${verb} password in ${spaceName}?`;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(question);
    }, [question]);

    const editUsername = async (): Promise<void> => {
        const text = await dialogs.askForText({
            title: 'Which account is this for?',
            fieldLabel: 'Username',
            confirmLabel: 'Done',
            initialText: username,
            isUsername: true,
            validateText: validateUsername,
        });
        if (text !== null) {
            await dispatch(changeOfferedUsername(offer, text.trim()));
        }
    };
    const excludeSite = async (): Promise<void> => {
        await dispatch(excludeOfferedOrigin(offer));
        const action = { label: 'Undo', onPress: () => runAction(() => dispatch(removeExclusion(spaceId, origin))) };
        dispatch(noticeShown({ message: `${spaceName} won't ask again on this site`, action }));
    };

    return (
        <PageBar>
            <View style={styles.content}>
                <View style={styles.header}>
                    <SpaceIcon spaceId={spaceId} />
                    <View style={styles.texts}>
                        <AppText role="heading" variant="button" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                            {question}
                        </AppText>
                        <AppText {...DETAIL_PROPS} tone="text">
                            {formatUsername(username)}
                        </AppText>
                        <AppText {...DETAIL_PROPS} ellipsizeMode="head">
                            {formatOrigin(origin)}
                        </AppText>
                    </View>
                    <IconAction
                        icon={Pencil}
                        size={18}
                        tone="secondaryText"
                        label="Edit username"
                        onPress={() => runAction(editUsername)}
                    />
                </View>
                <ButtonRow
                    actions={[
                        { label: 'Not now', onPress: () => dispatch(declineSaveOffer(offer)) },
                        {
                            label: verb,
                            onPress: () =>
                                runAction(
                                    () => dispatch(acceptSaveOffer(offer)),
                                    "Couldn't save that password. Try again.",
                                ),
                        },
                    ]}
                />
                {!updatedLoginId && (
                    <ActionButton
                        label="Never for this site"
                        variant="plain"
                        onPress={() => runAction(excludeSite)}
                        style={styles.neverButton}
                    />
                )}
            </View>
        </PageBar>
    );
}

const styles = StyleSheet.create({
    content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: SPACING.sm, padding: SPACING.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.xs },
    texts: { flex: 1 },
    neverButton: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
