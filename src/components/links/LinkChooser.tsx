import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PRIVATE_COLOR } from '../../constants/themeTemplates';
import { AccentProvider } from '../../context/AccentProvider';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useLinkRuleDraft } from '../../hooks/useLinkRuleDraft';
import { useSiteSummaries } from '../../hooks/useSiteSummaries';
import { useTapGuard } from '../../hooks/useTapGuard';
import { openWaitingLink, removeWaitingLink } from '../../store/links/sharedLinkThunks';
import { isSiteUsedInOtherSpace } from '../../store/links/siteSummaries';
import {
    selectCurrentSpaceId,
    selectScopeName,
    selectSpace,
    selectSpaceTheme,
} from '../../store/spaces/spaceSelectors';
import { SPACING } from '../../theme/tokens';
import type { WaitingLink } from '../../types/links';
import type { BrowsingScope } from '../../types/pages';
import { formatCount } from '../../utils/formatCount';
import { FooterButtons } from '../FooterButtons';
import { ScrollBody } from '../ScrollBody';
import { SheetFrame } from '../SheetFrame';
import { LinkRuleRows } from './LinkRuleRows';
import { LinkScopeRows } from './LinkScopeRows';
import { LinkSummary } from './LinkSummary';

/** In a shorter window, or with larger text, fixed rule rows would leave the Spaces no room. */
const MIN_HEIGHT_FOR_FIXED_RULE_ROWS = 560;

interface LinkChooserProps {
    link: WaitingLink;
    laterLinkCount: number;
    /** Ignores taps at first, because the second tap of a double tap was meant for the previous link. */
    followsAnotherLink: boolean;
}

/** The sheet that asks where one link opens. */
export function LinkChooser({ link, laterLinkCount, followsAnotherLink }: LinkChooserProps): ReactNode {
    const { dispatch, getState } = useAppStore();
    const { height, fontScale } = useWindowDimensions();
    const isDisabled = useTapGuard() && followsAnotherLink;
    const [choice, setChoice] = useState<BrowsingScope>({
        spaceId: selectCurrentSpaceId(getState()),
        isPrivate: false,
    });
    const spaceId = useAppSelector(state => selectSpace(state, choice.spaceId)?.id ?? selectCurrentSpaceId(state));
    const scope = { ...choice, spaceId };
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    const spaceColor = useAppSelector(state => selectSpaceTheme(state, spaceId).sidebarColor);
    const summaries = useSiteSummaries(link.url);
    const ruleDraft = useLinkRuleDraft(link, isSiteUsedInOtherSpace(summaries, spaceId));
    const pattern = ruleDraft.isEnabled ? ruleDraft.pattern : null;
    const hasFixedRuleRows = height / fontScale >= MIN_HEIGHT_FOR_FIXED_RULE_ROWS;

    const skipLink = (): unknown => isDisabled || dispatch(removeWaitingLink(link.url));
    const openLink = (): Promise<void> => dispatch(openWaitingLink(link, scope, pattern));

    const ruleRows = <LinkRuleRows draft={ruleDraft} isDisabled={scope.isPrivate} />;
    return (
        <AccentProvider color={scope.isPrivate ? PRIVATE_COLOR : spaceColor}>
            <SheetFrame
                title="Open in which Space?"
                subtitle={laterLinkCount > 0 ? `${formatCount(laterLinkCount, 'more link')} waiting` : undefined}
                onClose={skipLink}>
                <ScrollBody>
                    <LinkSummary url={link.url} />
                    <LinkScopeRows link={link} scope={scope} summaries={summaries} onChooseScope={setChoice} />
                    {!hasFixedRuleRows && ruleRows}
                </ScrollBody>
                {hasFixedRuleRows && <View style={styles.fixedRows}>{ruleRows}</View>}
                <FooterButtons
                    actions={[
                        {
                            label: laterLinkCount > 0 ? 'Skip' : 'Cancel',
                            isDisabled,
                            style: styles.skipButton,
                            onPress: skipLink,
                        },
                        { label: `Open in ${scopeName}`, isDisabled, style: styles.openButton, onPress: openLink },
                    ]}
                />
            </SheetFrame>
        </AccentProvider>
    );
}

const styles = StyleSheet.create({
    fixedRows: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
    // The buttons share one line for any Space name, because a second line would take a row from the list.
    skipButton: { minWidth: '30%' },
    openButton: { flex: 1 },
});
