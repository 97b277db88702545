import { millisecondsInDay } from 'date-fns/constants';
import { createFirstLaunchRecords } from '../../../src/utils/records/spaces';
import { createTodayTab } from '../../../src/utils/records/tabs';
import { mergeVersions } from '../../../src/utils/sync/syncMerge';
import { NOON_UTC } from '../../fixtures/wireRecords';

const FIRST_URL = 'https://example.com/';
const BASE_STAMP = { updatedAt: NOON_UTC, changeId: 'base' };
const BASE_TAB = { ...createTodayTab('space-1', FIRST_URL, 0, 0), title: 'First', ...BASE_STAMP };
const BASE_SPACE = { ...createFirstLaunchRecords().spaces[0], ...BASE_STAMP };

const NAVIGATION = { url: 'https://example.com/next', title: 'Next' };
const PIN = { state: 'pinned', savedUrl: FIRST_URL };
const RENAME = { title: 'Mine', hasCustomTitle: true };
const GROUPING = { splitGroupId: 'group-1', splitIndex: 1 };

function applyEdit(base, fields, delayMs) {
    return { ...base, ...fields, updatedAt: base.updatedAt + delayMs, changeId: `edit-${delayMs}` };
}

describe.each([
    ['local', (tableName, base, older, newer) => mergeVersions(tableName, older, newer, base)],
    ['remote', (tableName, base, older, newer) => mergeVersions(tableName, newer, older, base)],
])('when the %s edit is newer', (_side, mergeEdits) => {
    it.each([
        ['a rename and a grouping', RENAME, GROUPING, { ...RENAME, ...GROUPING }],
        ['a rename and a navigation', RENAME, NAVIGATION, { ...RENAME, url: NAVIGATION.url }],
        ['a navigation and a move', NAVIGATION, { order: 5 }, { ...NAVIGATION, order: 5 }],
        ['a navigation and a new title of the old page', NAVIGATION, { title: '(1) First' }, NAVIGATION],
        ['a pin and a navigation', PIN, NAVIGATION, { ...PIN, url: FIRST_URL, title: 'First' }],
        [
            'a change of Space and a navigation',
            { spaceId: 'space-2' },
            NAVIGATION,
            { spaceId: 'space-2', url: FIRST_URL },
        ],
        ['two moves', { order: 1 }, { order: 2 }, { order: 2 }],
        ['a deletion and a rename', { deleted: true }, RENAME, { deleted: true }],
    ])('merges %s of a tab', (_description, olderEdit, newerEdit, expectedFields) => {
        const merged = mergeEdits(
            'tabs',
            BASE_TAB,
            applyEdit(BASE_TAB, olderEdit, 1),
            applyEdit(BASE_TAB, newerEdit, 2),
        );

        expect(merged).toMatchObject(expectedFields);
    });

    it("merges a Space's name and blocking level", () => {
        const renamed = applyEdit(BASE_SPACE, { name: 'Work' }, 1);
        const restricted = applyEdit(BASE_SPACE, { blockingLevel: 'strict' }, 2);

        expect(mergeEdits('spaces', BASE_SPACE, renamed, restricted)).toMatchObject({
            name: 'Work',
            blockingLevel: 'strict',
        });
    });

    it('keeps an edit that was made on the day after a deletion', () => {
        const renamed = applyEdit(BASE_TAB, RENAME, millisecondsInDay);

        expect(mergeEdits('tabs', BASE_TAB, applyEdit(BASE_TAB, { deleted: true }, 1), renamed)).toBe(renamed);
    });

    it('stamps the merged version above both', () => {
        const merged = mergeEdits('tabs', BASE_TAB, applyEdit(BASE_TAB, RENAME, 1), applyEdit(BASE_TAB, GROUPING, 2));

        expect(merged.updatedAt).toBe(NOON_UTC + 3);
    });
});

it('takes the remote version when both sides made the same edit', () => {
    const remote = applyEdit(BASE_TAB, PIN, 1);

    expect(mergeVersions('tabs', remote, applyEdit(BASE_TAB, PIN, 2), BASE_TAB)).toBe(remote);
});

it('keeps an edit whose corrected stamp is older than its base', () => {
    const merged = mergeVersions('tabs', BASE_TAB, applyEdit(BASE_TAB, RENAME, -45_000), BASE_TAB);

    expect(merged).toMatchObject({ ...RENAME, updatedAt: BASE_TAB.updatedAt + 1 });
});
