import { OPAQUE_ORIGIN, SITE_CHOICE_KINDS } from '../constants/permissions';
import type {
    ChoicesByOrigin,
    PermissionKind,
    PermissionQuery,
    PermissionValue,
    SiteChoices,
    SitePermission,
} from '../types/permissions';
import type { BlockingPolicy } from '../types/webEngine';
import { parseOrigin } from './url/url';

function decideKind(kind: PermissionKind, query: PermissionQuery, choicesByOrigin: ChoicesByOrigin): PermissionValue {
    // A frame inherits the top page's denial, but never its grant.
    if (choicesByOrigin.get(query.topOrigin)?.[kind] === 'deny') {
        return 'deny';
    }
    const value = choicesByOrigin.get(query.origin)?.[kind] ?? 'ask';
    if (kind === 'popups') {
        return value === 'ask' && query.hasUserGesture ? 'allow' : value;
    }
    // A prompt could not name an opaque origin, and all of them would share its answer.
    return query.origin === OPAQUE_ORIGIN ? 'deny' : value;
}

/** Makes every permission decision. A query for several kinds is denied if one is, and allowed only if all are. */
export function decidePermission(query: PermissionQuery, choicesByOrigin: ChoicesByOrigin): PermissionValue {
    const values = query.kinds.map(kind => decideKind(kind, query, choicesByOrigin));
    if (values.length === 0 || values.includes('deny')) {
        return 'deny';
    }
    return values.includes('ask') ? 'ask' : 'allow';
}

/** Returns the origins that override their Space's blocking level. */
export function listSiteBlockingLevels(choicesByOrigin: ChoicesByOrigin): BlockingPolicy['siteLevels'] {
    const siteLevels: BlockingPolicy['siteLevels'] = [];
    choicesByOrigin.forEach((_choices, origin) => {
        const value = decidePermission({ kinds: ['blocking'], origin, topOrigin: origin }, choicesByOrigin);
        if (value !== 'ask') {
            siteLevels.push({ origin, level: value === 'allow' ? 'off' : 'strict' });
        }
    });
    return siteLevels;
}

/** Returns the choices other than `ask`, in display order. */
export function listStoredChoices(choices: SiteChoices): Pick<SitePermission, 'kind' | 'value'>[] {
    return SITE_CHOICE_KINDS.flatMap(kind => {
        const value = choices[kind] ?? 'ask';
        return value === 'ask' ? [] : { kind, value };
    });
}

/** Unlike `getHttpOrigin`, this resolves a `blob:` URL to its creator, and `about:blank` to the opaque origin. */
export function getDocumentOrigin(url: string): string {
    return parseOrigin(url)?.origin ?? OPAQUE_ORIGIN;
}
