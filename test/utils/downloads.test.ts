import { guessFileName } from '../../src/utils/downloads';

it.each([
    ['https://files.example/a/Q3%20report.pdf?token=secret', 'Q3 report.pdf'],
    ['https://alice:secret@files.example/', 'files.example'],
    ['https://files.example/100%.pdf', '100%.pdf'],
    ['https://files.example/photo%E2%80%AEgnp.exe', 'photo_gnp.exe'],
    ['data:image/png;base64,AAAA', 'Untitled'],
])('guesses that %s is named %s', (url, expectedFileName) => {
    expect(guessFileName(url)).toBe(expectedFileName);
});
