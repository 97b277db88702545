import { listFolderChoices, validateFolderName } from '../../../src/utils/sidebar/folders';
import { assembleFolderTree } from '../../../src/utils/sidebar/folderTree';
import { buildTabLists } from '../../../src/utils/sidebar/tabLists';
import { buildRecords, toOutline } from '../../fixtures/sidebar';

const OUTLINE = { pinned: ['p'], folders: [{ A: ['a', { B: [{ Café: ['c'] }] }, 'z'] }], today: ['t', 'u'] };
const { folders, tabs } = buildRecords(OUTLINE);

function setParent(folderId: string, parentId: string) {
    return folders.map(folder => (folder.id === folderId ? { ...folder, parentId } : folder));
}

const buildFolderTree = (folderList, tabList) => assembleFolderTree(folderList, buildTabLists(tabList));

describe('assembleFolderTree', () => {
    it('sorts pages and subfolders together by order', () => {
        const tree = buildFolderTree([...folders].reverse(), [...tabs].reverse());

        expect(toOutline(tree)).toEqual(OUTLINE);
    });

    it('shows the children of a missing folder at the root', () => {
        const tree = buildFolderTree(folders.slice(1), tabs);

        expect(toOutline(tree)).toMatchObject({ pinned: ['a', 'p', 'z'], folders: [{ B: [{ Café: ['c'] }] }] });
    });

    it('shows each folder of a cycle at the root, with its other children', () => {
        const tree = buildFolderTree(setParent('A', 'B'), tabs);

        expect(toOutline(tree).folders).toEqual([{ A: ['a', 'z'] }, { B: [{ Café: ['c'] }] }]);
    });

    it('shows a folder that is its own parent at the root', () => {
        expect(toOutline(buildFolderTree(setParent('A', 'A'), tabs))).toEqual(OUTLINE);
    });
});

describe('listFolderChoices', () => {
    it.each([
        ['lists every folder with its depth', '', [], ['A 0', 'B 1', 'Café 2']],
        ['matches a name regardless of case and accents', 'CAFE', [], ['Café 2']],
        ['omits an excluded folder and its subfolders', '', ['B'], ['A 0']],
    ])('%s', (_title, query, excludedIds, expectedChoices) => {
        const choices = listFolderChoices(buildFolderTree(folders, tabs), query, excludedIds);

        expect(choices.map(({ folder, depth }) => `${folder.name} ${depth}`)).toEqual(expectedChoices);
    });
});

describe('validateFolderName', () => {
    it.each([
        ['a blank name', '  ', 'Enter a name.'],
        ['101 characters', 'x'.repeat(101), 'Use 100 characters or fewer.'],
        ['100 emoji', '🏝'.repeat(100), null],
    ])('checks %s', (_title, name, expectedError) => {
        expect(validateFolderName(name)).toBe(expectedError);
    });
});
