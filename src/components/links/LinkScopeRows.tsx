import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import type { SiteSummaries, SiteSummary } from '../../store/links/siteSummaries';
import { selectDisplayedSpaces } from '../../store/spaces/spaceSelectors';
import type { WaitingLink } from '../../types/links';
import type { BrowsingScope } from '../../types/pages';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { SpaceIcon } from '../spaces/SpaceIcon';

interface LinkScopeRowsProps {
    link: WaitingLink;
    scope: BrowsingScope;
    summaries: SiteSummaries;
    onChooseScope: (scope: BrowsingScope) => void;
}

function formatSummary(summary: SiteSummary | undefined): string {
    const parts = [summary?.accountLabel, summary?.hasOpenTab && 'Open tab', summary?.hasSavedPage && 'Saved page'];
    return parts.filter(Boolean).join(' · ');
}

/** One radio button per Space, with what that Space has for the link's site, and one for Private Browsing. */
export function LinkScopeRows({ link, scope, summaries, onChooseScope }: LinkScopeRowsProps): ReactNode {
    const spaces = useAppSelector(selectDisplayedSpaces);
    // The preselected Space comes first, so that it is in view however many there are.
    const [firstSpaceId] = useState(scope.spaceId);
    const sortedSpaces = [
        ...spaces.filter(({ id }) => id === firstSpaceId),
        ...spaces.filter(({ id }) => id !== firstSpaceId),
    ];
    // A link that a rule opened is already in that Space's history and website data.
    const canOpenPrivately = !link.ruleResult;
    return (
        <RowGroup>
            {sortedSpaces.map(({ id, name }) => (
                <ItemRow
                    key={id}
                    title={name}
                    description={formatSummary(summaries[id])}
                    leading={<SpaceIcon spaceId={id} />}
                    kind="radio"
                    isChecked={!scope.isPrivate && id === scope.spaceId}
                    onPress={() => onChooseScope({ spaceId: id, isPrivate: false })}
                />
            ))}
            {canOpenPrivately && (
                <ItemRow
                    title="Private Browsing"
                    leading={<SpaceIcon spaceId={scope.spaceId} isPrivate />}
                    kind="radio"
                    isChecked={scope.isPrivate}
                    onPress={() => onChooseScope({ ...scope, isPrivate: true })}
                />
            )}
        </RowGroup>
    );
}
