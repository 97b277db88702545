import './mockTurboModules';
import { NativeModules } from 'react-native';
import { files } from '../../src/native/files';

const { FileAccess, RNDocumentPicker } = NativeModules;

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const PICKED_DOCUMENT = { uri: 'file:///Documents/logins.csv', name: 'logins.csv', size: 4 };

describe('pickFile', () => {
    it('opens the file in place instead of importing a copy', async () => {
        RNDocumentPicker.pick.mockResolvedValue([PICKED_DOCUMENT]);

        await expect(files.pickFile()).resolves.toMatchObject({ name: 'logins.csv', byteCount: 4 });

        expect(RNDocumentPicker.pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'open' }));
    });

    it('releases access to the file after reading it', async () => {
        RNDocumentPicker.pick.mockResolvedValue([PICKED_DOCUMENT]);
        FileAccess.readFile.mockResolvedValue('text');
        const file = await files.pickFile();

        await expect(file.readText()).resolves.toBe('text');

        expect(RNDocumentPicker.releaseSecureAccess).toHaveBeenCalledWith([PICKED_DOCUMENT.uri]);
    });

    it('resolves null when the user cancels', async () => {
        RNDocumentPicker.pick.mockRejectedValue(CANCELLATION);

        await expect(files.pickFile()).resolves.toBeNull();
    });

    it('rejects when the picker fails', async () => {
        RNDocumentPicker.pick.mockRejectedValue(new Error('no activity'));

        await expect(files.pickFile()).rejects.toThrow('no activity');
    });
});

describe('readBytes', () => {
    beforeEach(() => RNDocumentPicker.pick.mockResolvedValue([PICKED_DOCUMENT]));

    it('requests only the bytes before the end of the file', async () => {
        FileAccess.readFileChunk.mockResolvedValue('AP8B');
        const file = await files.pickFile();

        await expect(file.readBytes(1, 100)).resolves.toEqual(Uint8Array.of(0, 255, 1));

        expect(FileAccess.readFileChunk).toHaveBeenCalledWith(PICKED_DOCUMENT.uri, 1, 3, 'base64');
    });

    it('resolves no bytes after the end of the file', async () => {
        const file = await files.pickFile();

        await expect(file.readBytes(5, 100)).resolves.toHaveLength(0);
    });
});

describe('appendBytes', () => {
    it('appends a view without the rest of its buffer', async () => {
        await files.appendBytes('/cache/a.bin', Uint8Array.of(9, 0, 255, 1, 9).subarray(1, 4));

        expect(FileAccess.appendFile).toHaveBeenCalledWith('/cache/a.bin', 'AP8B', 'base64');
    });
});

describe('writeTemporaryFile', () => {
    it('keeps a fileName with path separators inside the temporary directory', async () => {
        await expect(files.writeTemporaryFile('a/../../b.csv', '')).resolves.toMatch(
            /^\/cache\/temporary\/[\w-]+\/[^/]+$/,
        );
    });

    it('gives files of the same name different paths', async () => {
        expect(await files.writeTemporaryFile('a.csv', '')).not.toBe(await files.writeTemporaryFile('a.csv', ''));
    });

    it('deletes a partly written file', async () => {
        FileAccess.writeFile.mockRejectedValue(new Error('disk full'));

        await expect(files.writeTemporaryFile('a.csv', 'secret')).rejects.toThrow('disk full');

        expect(FileAccess.unlink).toHaveBeenCalledWith(FileAccess.mkdir.mock.lastCall[0]);
    });
});

describe('saveFile', () => {
    it('passes the path as a percent-encoded URI', async () => {
        RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: null }]);

        await expect(files.saveFile('/cache/100% #1.csv', 'text/csv')).resolves.toBe(true);

        expect(RNDocumentPicker.writeDocuments.mock.lastCall[0].sourceUris).toEqual([
            'file:///cache/100%25%20%231.csv',
        ]);
    });

    it('resolves false when the user cancels', async () => {
        RNDocumentPicker.writeDocuments.mockRejectedValue(CANCELLATION);

        await expect(files.saveFile('/cache/a.csv', 'text/csv')).resolves.toBe(false);
    });

    it('rejects when the copy fails', async () => {
        RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'disk full' }]);

        await expect(files.saveFile('/cache/a.csv', 'text/csv')).rejects.toThrow('disk full');
    });
});
