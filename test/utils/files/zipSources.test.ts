import { readTextChunks } from '../../../src/utils/files/byteSource';
import { listZipSources } from '../../../src/utils/files/zipSources';
import { RefusalError } from '../../../src/utils/refusalError';
import { createMemoryFile } from '../../fakes/fakeFiles';
import { createZip } from '../../fixtures/exportFiles';

const TEXT = 'url,password\nhttps://mail.example/,correct horse';
const DAMAGE_MESSAGE = 'damaged or cut off';

/** Written by Info-ZIP's `zip -X -fz`, which uses Zip64 records. It holds `a.txt` with the text "hello". */
const ZIP64_ARCHIVE = Buffer.from(
    'UEsDBC0AAAAAACc/KF6GphA2//////////8FABQAYS50eHQBABAABQAAAAAAAAAFAAAAAAAAAGhlbGxvUEsBAh4DLQAAAAAAJz8oXoamEDYFAAAA/////wUADAAAAAAAAQAAAKSBAAAAAGEudHh0AQAIAAUAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD8AAAAAAAAAPAAAAAAAAABQSwYHAAAAAHsAAAAAAAAAAQAAAFBLBQYAAAAAAQABAD8AAAD/////AAA=',
    'base64',
);

function listSources(archive: Uint8Array) {
    return listZipSources(createMemoryFile('export.zip', archive));
}

async function readTexts(archive: Uint8Array) {
    const texts: string[] = [];
    for (const source of await listSources(archive)) {
        const chunks: string[] = [];
        await readTextChunks(source, text => chunks.push(text), {});
        texts.push(chunks.join(''));
    }
    return texts;
}

/** Overwrites a field of the first entry in the central directory. */
function patchEntry(archive: Buffer, fieldOffset: number, byteCount: number, value: number) {
    archive.writeUIntLE(value, archive.indexOf('PK\x01\x02') + fieldOffset, byteCount);
    return archive;
}

function declareSize(text: string, byteCount: number) {
    return patchEntry(createZip({ 'a.csv': text }), 24, 4, byteCount);
}

describe('listZipSources', () => {
    it.each([0, 6] as const)('reads entries of several chunks at compression level %i', async level => {
        const longText = Array.from({ length: 100_000 }, (_, index) => `é${index}`).join();

        expect(await readTexts(createZip({ a: longText, b: '', c: TEXT }, { level }))).toEqual([longText, '', TEXT]);
    });

    it('reads a Zip64 archive', async () => {
        expect(await readTexts(ZIP64_ARCHIVE)).toEqual(['hello']);
    });

    it('leaves out directories and the hidden files of macOS', async () => {
        const archive = createZip({
            'Export/': '',
            'Export/Wörter.csv': TEXT,
            'Export/.DS_Store': 'x',
            '__MACOSX/Export/._Wörter.csv': 'x',
        });

        expect((await listSources(archive)).map(({ name }) => name)).toEqual(['Wörter.csv']);
    });

    it.each([
        [
            'more than 1,000 files',
            () => createZip(Object.fromEntries(Array.from({ length: 1001 }, (_, index) => [index, '']))),
        ],
        ['more than 500 MB', () => declareSize(TEXT, 501 * 2 ** 20)],
        ['protected with a password', () => patchEntry(createZip({ 'a.csv': TEXT }), 8, 2, 1)],
    ])('refuses an archive before unpacking it, with the reason "%s"', async (expectedText, createArchive) => {
        await expect(listSources(createArchive())).rejects.toThrow(expectedText);
    });

    it('refuses an unknown compression method', async () => {
        await expect(readTexts(patchEntry(createZip({ 'a.csv': TEXT }), 10, 2, 14))).rejects.toThrow("can't unpack");
    });

    it.each([0, TEXT.length - 1, TEXT.length + 1])(
        'refuses an entry that falsely declares %i bytes',
        async byteCount => {
            await expect(readTexts(declareSize(TEXT, byteCount))).rejects.toThrow(DAMAGE_MESSAGE);
        },
    );

    it('stops at the first chunk that exceeds the declared size', async () => {
        const [source] = await listSources(declareSize('0'.repeat(10_000_000), 100));

        await expect(source.createReader()()).rejects.toThrow(DAMAGE_MESSAGE);
    });

    it('refuses an archive that is cut off at any byte', async () => {
        const archive = createZip({ 'a.csv': TEXT });

        for (let length = 0; length < archive.length; length++) {
            await expect(readTexts(archive.subarray(0, length))).rejects.toThrow(DAMAGE_MESSAGE);
        }
    });

    it.each([0, 6] as const)('never returns other content after one byte is changed, at level %i', async level => {
        const archive = createZip({ list: TEXT }, { level });

        for (let index = 0; index < archive.length; index++) {
            const changedArchive = Buffer.from(archive);
            changedArchive[index] += 1;
            const texts = await readTexts(changedArchive).catch(error =>
                error instanceof RefusalError ? [TEXT] : error,
            );
            expect(texts).toEqual([TEXT]);
        }
    });
});
