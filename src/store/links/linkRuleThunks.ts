import { markErasurePending } from '../../storage/eraseDeletedText';
import { deleteLinkRule, readLinkRules, writeLinkRule } from '../../storage/linkRules';
import type { LinkRule } from '../../types/links';
import type { AppThunk } from '../core/types';
import { attemptCommit } from '../records/commitChanges';
import { requireSpace } from '../spaces/spaceThunks';

export function listLinkRules(): AppThunk<Promise<LinkRule[]>> {
    return (_dispatch, _getState, { database }) => readLinkRules(database);
}

export interface LinkRuleChange {
    removedRule?: LinkRule;
    addedRule?: LinkRule;
}

/** Resolves whether the change was stored. It runs as a commit, so that it cannot follow its Space's deletion. */
export function changeLinkRules({ removedRule, addedRule }: LinkRuleChange): AppThunk<Promise<boolean>> {
    return attemptCommit(
        async (state, _now, transaction) => {
            if (removedRule) {
                await deleteLinkRule(transaction, removedRule);
                await markErasurePending(transaction);
            }
            if (addedRule) {
                requireSpace(state, addedRule.spaceId);
                await writeLinkRule(transaction, addedRule);
            }
            return {};
        },
        { origin: 'passive' },
    );
}
