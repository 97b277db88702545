import { useMemo, type ReactNode } from 'react';
import type { LinkPattern, WaitingLink } from '../../types/links';
import { describeLinkPattern, formatLinkPattern, listLinkPatterns } from '../../utils/url/linkPatterns';
import { ChoiceRow, type Choice } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';

interface LinkRuleRowsProps {
    link: WaitingLink;
    /** Null while the switch is off. */
    pattern: LinkPattern | null;
    isDisabled: boolean;
    onChangePattern: (pattern: LinkPattern | null) => void;
}

function toChoice(pattern: LinkPattern): Choice<LinkPattern> {
    return { value: pattern, label: formatLinkPattern(pattern), description: describeLinkPattern(pattern) };
}

/** The switch that makes a rule for a link, and the choice of what the rule covers. */
export function LinkRuleRows({ link, pattern, isDisabled, onChangePattern }: LinkRuleRowsProps): ReactNode {
    const choices = useMemo(() => listLinkPatterns(link.url, link.ruleResult?.rule).map(toChoice), [link]);
    return (
        <RowGroup>
            <SwitchRow
                title="Always open links like this here"
                value={pattern !== null}
                isDisabled={isDisabled}
                onValueChange={isOn => onChangePattern(isOn ? choices[0].value : null)}
            />
            {pattern && (
                <ChoiceRow title="Links to" choices={choices} value={pattern} onValueChange={onChangePattern} />
            )}
        </RowGroup>
    );
}
