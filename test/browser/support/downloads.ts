import { readFile } from 'node:fs/promises';
import type { AppDriver } from './appDriver';

/** Presses a control that opens the save or share sheet, and resolves the file that the preview hands over. */
export async function receiveFile(app: AppDriver, controlLabel: string) {
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressControl(controlLabel)]);
    return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function openDownloads(app: AppDriver) {
    await app.pressControl('Menu');
    await app.pressControl('Downloads');
}

/** Saves a file of the open Downloads list, and resolves its content. */
export async function saveListedFile(app: AppDriver, fileName: string) {
    await app.pressControl(`Actions for ${fileName}`);
    return (await receiveFile(app, 'Save')).content;
}

/** The preview treats a right-click as a long-press. */
export async function longPressImage(app: AppDriver, selector: string) {
    const center = await app.webPage.runScript(`{
        const image = document.querySelector(${JSON.stringify(selector)});
        image.scrollIntoView({ block: 'center' });
        const { x, y, width, height } = image.getBoundingClientRect();
        JSON.stringify({ x: x + width / 2, y: y + height / 2 });
    }`);
    await app.webPage.view.click({ position: JSON.parse(center), button: 'right' });
}
