import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { FooterButtons } from '../components/FooterButtons';
import { IconAction } from '../components/IconAction';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { StatusMessage } from '../components/StatusMessage';
import { useLinkRules } from '../hooks/useLinkRules';
import { useRouteSpace } from '../hooks/useRouteSpace';
import type { LinkRule } from '../types/links';
import type { ScreenProps } from '../types/routes';
import { describeLinkPattern, formatLinkPattern } from '../utils/url/linkPatterns';

const FOOTNOTE =
    'Rules apply to links from other apps, and stay on this device. If several match a link, the longest wins.';

/** Lists and edits the rules that open links from other apps in one Space. */
export function LinkRulesScreen({ route }: ScreenProps<'LinkRules'>): ReactNode {
    const space = useRouteSpace(route.params.spaceId);
    const { rules, hasFailed, reloadRules, askForRule, removeRule } = useLinkRules(route.params.spaceId);
    if (!space) {
        return null;
    }

    // Returns no promise, so that the button shows no spinner behind the dialog.
    const showRuleDialog = (rule?: LinkRule): void => {
        askForRule(rule);
    };
    const renderRule = (rule: LinkRule): ReactNode => (
        <ItemRow
            key={formatLinkPattern(rule)}
            title={formatLinkPattern(rule)}
            description={describeLinkPattern(rule)}
            icon={Link}
            onPress={() => showRuleDialog(rule)}
            trailing={
                <IconAction
                    icon={Trash2}
                    label={`Remove ${formatLinkPattern(rule)}`}
                    size={20}
                    tone="secondaryText"
                    onPress={() => removeRule(rule)}
                />
            }
        />
    );

    return (
        <ScreenFrame
            title="Link Rules"
            subtitle={space.name}
            footer={
                rules && (
                    <FooterButtons actions={[{ label: 'Add Rule', icon: Plus, onPress: () => showRuleDialog() }]} />
                )
            }>
            <ScrollBody>
                {hasFailed && (
                    <StatusMessage
                        icon={TriangleAlert}
                        title="Couldn't read your rules"
                        message="Nothing has been changed."
                        action={{ label: 'Try Again', onPress: reloadRules }}
                    />
                )}
                {rules?.length === 0 && (
                    <StatusMessage
                        icon={Link}
                        title="No rules yet"
                        message={`Add a site, and its links from other apps will open in ${space.name} without asking.`}
                    />
                )}
                {rules && rules.length > 0 && <RowGroup footnote={FOOTNOTE}>{rules.map(renderRule)}</RowGroup>}
            </ScrollBody>
        </ScreenFrame>
    );
}
