import { useMemo, useState } from 'react';
import { useDialogs } from '../context/DialogsContext';
import { changeLinkRules, listLinkRules, type LinkRuleChange } from '../store/links/linkRuleThunks';
import { noticeShown } from '../store/notice/noticeSlice';
import { selectSpaceName } from '../store/spaces/spaceSelectors';
import type { LinkRule } from '../types/links';
import { formatLinkPattern, isSamePattern, parseLinkPattern } from '../utils/url/linkPatterns';
import { useAppStore } from './storeHooks';
import { useAsyncValue } from './useAsyncValue';

interface LinkRuleList {
    /** Undefined while loading, and after a failed read. */
    rules: LinkRule[] | undefined;
    hasFailed: boolean;
    reloadRules(): void;
    /** Asks for a pattern, which replaces `editedRule` or becomes a new rule. */
    askForRule(editedRule?: LinkRule): Promise<void>;
    removeRule(rule: LinkRule): Promise<void>;
}

/** One Space's link rules, and the actions on them. */
export function useLinkRules(spaceId: string): LinkRuleList {
    const { dispatch, getState } = useAppStore();
    const dialogs = useDialogs();
    const [revision, setRevision] = useState(0);
    const { value: allRules, hasFailed } = useAsyncValue(useMemo(listLinkRules, []), revision);

    const reloadRules = (): void => setRevision(previous => previous + 1);
    const applyChange = (change: LinkRuleChange): Promise<boolean> =>
        dispatch(changeLinkRules(change)).finally(reloadRules);

    const validatePattern = (text: string, editedRule?: LinkRule): string | null => {
        const pattern = parseLinkPattern(text);
        if (!pattern) {
            return 'Enter a host and an optional path, such as example.com/team.';
        }
        const equalRule = allRules?.find(rule => rule !== editedRule && isSamePattern(rule, pattern));
        const spaceName = equalRule && selectSpaceName(getState(), equalRule.spaceId);
        return spaceName ? `These links already open in ${spaceName}.` : null;
    };

    return {
        rules: allRules?.filter(rule => rule.spaceId === spaceId),
        hasFailed,
        reloadRules,
        async askForRule(editedRule) {
            const text = await dialogs.askForText({
                title: editedRule ? 'Edit Rule' : 'New Rule',
                fieldLabel: 'Host and optional path',
                confirmLabel: 'Save',
                initialText: editedRule && formatLinkPattern(editedRule),
                isAddress: true,
                validateText: typedText => validatePattern(typedText, editedRule),
            });
            const pattern = text && parseLinkPattern(text);
            if (pattern) {
                await applyChange({ removedRule: editedRule, addedRule: { ...pattern, spaceId } });
            }
        },
        async removeRule(rule) {
            if (await applyChange({ removedRule: rule })) {
                const action = { label: 'Undo', onPress: () => applyChange({ addedRule: rule }) };
                dispatch(noticeShown({ message: 'Rule removed', action }));
            }
        },
    };
}
