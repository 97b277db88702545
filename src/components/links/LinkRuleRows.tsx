import type { ReactNode } from 'react';
import type { LinkRuleDraft } from '../../hooks/useLinkRuleDraft';
import type { LinkPattern } from '../../types/links';
import { describeLinkPattern, formatLinkPattern } from '../../utils/url/linkPatterns';
import { ChoiceRow, type Choice } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';

interface LinkRuleRowsProps {
    draft: LinkRuleDraft;
    isDisabled: boolean;
}

function toChoice(pattern: LinkPattern): Choice<LinkPattern> {
    return { value: pattern, label: formatLinkPattern(pattern), description: describeLinkPattern(pattern) };
}

/** The switch that makes a rule for a link, and the choice of what the rule covers. */
export function LinkRuleRows({ draft, isDisabled }: LinkRuleRowsProps): ReactNode {
    const isOn = draft.isEnabled && !isDisabled;
    return (
        <RowGroup>
            <SwitchRow
                title="Always open links like this here"
                value={isOn}
                isDisabled={isDisabled}
                onValueChange={draft.setIsEnabled}
            />
            {isOn && (
                <ChoiceRow
                    title="Links to"
                    choices={draft.offeredPatterns.map(toChoice)}
                    value={draft.pattern}
                    onValueChange={draft.setPattern}
                />
            )}
        </RowGroup>
    );
}
