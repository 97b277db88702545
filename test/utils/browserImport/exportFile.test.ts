import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { CancellationError } from '../../../src/utils/cancellation';
import {
    CARD_NUMBER,
    createHistoryItem,
    createZip,
    formatBitwardenVault,
    formatProtonVaults,
    formatTakeoutHistory,
    readExport,
    SAFARI_FILES,
} from '../../fixtures/exportFiles';
import { cancelAtProgress } from '../../support/cancelAtProgress';

const PGP_MESSAGE = '-----BEGIN PGP MESSAGE-----\n\nwy4ECQMI';

describe('readExportFile', () => {
    it.each([
        ['bookmarks', 'a bookmark file', SAFARI_FILES['Bookmarks.html']],
        ['logins', 'a password CSV', SAFARI_FILES['Passwords.csv']],
        ['logins', 'a CSV without a header', 'https://mail.example/,ada,secret'],
        ['logins', "Bitwarden's JSON", formatBitwardenVault([])],
        ['logins', "Proton Pass's data.json", formatProtonVaults([])],
        ['logins', "Proton Pass's ZIP", createZip({ 'Proton Pass/data.json': formatProtonVaults([]) })],
        ['history', "Safari's history", SAFARI_FILES['History.json']],
        ['history', "Takeout's history after a byte order mark", `\uFEFF${formatTakeoutHistory([])}`],
    ])('finds %s in %s', async (expectedKind, _description, content) => {
        expect((await readExport(content)).parts).toMatchObject([{ kind: expectedKind }]);
    });

    it("classifies an archive's files by content, whatever their names", async () => {
        const { parts, skippedFiles } = await readExport(
            createZip({
                'Takeout/Archiv_Übersicht.html': '<!DOCTYPE html><a href="https://example.com/">Index</a>',
                'Takeout/Chrome/Verlauf.json': formatTakeoutHistory([createHistoryItem('News')]),
                'Takeout/Chrome/Wörterbuch.csv': 'example.com,word',
                'Takeout/Chrome/Passwörter.csv': SAFARI_FILES['Passwords.csv'],
                'Takeout/Chrome/Lesezeichen.html': SAFARI_FILES['Bookmarks.html'],
            }),
        );

        expect(parts.map(({ kind }) => kind)).toEqual(['bookmarks', 'logins', 'history']);
        expect(skippedFiles.otherFileNames).toEqual(['Archiv_Übersicht.html', 'Wörterbuch.csv']);
    });

    it('reports payment cards, and holds none of their values', async () => {
        const exportFile = await readExport(createZip(SAFARI_FILES));

        expect(exportFile.skippedFiles.hasPaymentCards).toBe(true);
        expect(JSON.stringify(exportFile)).not.toContain(CARD_NUMBER);
    });

    it.each([
        ['History - Old.json', SAFARI_FILES['History.json'].slice(0, -5), /cut off/],
        ['More Passwords.csv', SAFARI_FILES['Passwords.csv'], /import this one by itself/],
    ])('names %s as unusable, and reads the other files', async (fileName, text, expectedMessage) => {
        const { parts, skippedFiles } = await readExport(createZip({ ...SAFARI_FILES, [fileName]: text }));

        expect(parts).toHaveLength(4);
        expect(skippedFiles.refusals).toEqual([{ fileName, message: expect.stringMatching(expectedMessage) }]);
    });

    it.each([
        ['In Bitwarden, export it again', '{"encrypted":true,"passwordProtected":true,"data":"2.abc"}'],
        ['export is encrypted', '{"encrypted": true, "folders": [], "items": [{"type": 1, "name": "2.abc"}]}'],
        ['encrypted with PGP', PGP_MESSAGE],
        ['data.pgp: This export is encrypted with PGP', createZip({ 'Proton Pass/data.pgp': PGP_MESSAGE })],
        ['an Atoll backup', readFileSync(path.join(__dirname, '../../fixtures/backup/version1.atollbackup'))],
        ['payment cards', SAFARI_FILES['PaymentCards.json']],
        ['choose .zip', gzipSync('Takeout')],
        ['UTF-16', Buffer.from(`\uFEFF${SAFARI_FILES['Passwords.csv']}`, 'utf16le')],
        ['is empty', ''],
        ['no bookmarks, passwords or history', createZip({ 'notes.txt': 'Buy milk' })],
        ["doesn't know this kind of file", '{"guid":"root________","children":[]}'],
        ['damaged', `{"Browser History":[],"other":${'['.repeat(100)}${']'.repeat(100)}}`],
    ])('refuses a file with a message that says "%s"', async (expectedText, content) => {
        await expect(readExport(content)).rejects.toThrow(expectedText);
    });

    it("does not quote a damaged file's content in its error", async () => {
        const error = await readExport('{"encrypted":false,"items":[{"password" "hunter2"}]}').catch(reason => reason);

        expect(error.message).toBe('This file is damaged, cut off or not saved as UTF-8. Export it again.');
    });

    it('stops when it is cancelled', async () => {
        await expect(readExport(createZip(SAFARI_FILES), cancelAtProgress(0))).rejects.toThrow(CancellationError);
    });
});
