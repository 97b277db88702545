import { expect } from '@playwright/test';
import type { EngineCommands } from '../../../dev/protocol';
import type { EngineEvent, EngineEventOf, EngineEventType } from '../../../src/types/engineEvents';
import type { RequestAnswer } from '../../../src/types/pageRequests';
import { createLocateScript, POLL_OPTIONS } from './webPageDriver';

/** Drives one page of the preview's engine, in the role of the app. */
export class EnginePage {
    constructor(
        readonly id: string,
        private readonly engine: { commands: EngineCommands; events: EngineEvent[] },
    ) {}

    /** Mounts the page, and waits until it has loaded. */
    async mountView(expectedState = {}) {
        this.engine.commands.mountPage(this.id, { width: 390, height: 700 });
        await this.takeEvent('pageStateChanged', { ...expectedState, isLoading: false });
    }

    /** Waits for an event of this page that has `fields`, and removes it from the engine's list. */
    async takeEvent<Type extends EngineEventType>(type: Type, fields: Record<string, unknown> = {}) {
        const { events } = this.engine;
        const matcher = expect.objectContaining({ ...fields, type, pageId: this.id });
        await expect.poll(() => events.filter(event => event.type === type), POLL_OPTIONS).toContainEqual(matcher);
        const index = events.findIndex(event => matcher.asymmetricMatch(event));
        return events.splice(index, 1)[0] as EngineEventOf<Type>;
    }

    async answerNextRequest(answer: RequestAnswer) {
        const event = await this.takeEvent('requestOpened');
        this.engine.commands.answerRequest(this.id, event.requestId, answer);
        return event;
    }

    /** Returns the next pop-up of this page, unmounted. */
    async takePopup() {
        return new EnginePage((await this.takeEvent('popupRequested')).popupPageId, this.engine);
    }

    runScript(expression: string) {
        return this.engine.commands.runContentScript(this.id, `String(${expression})`);
    }

    async expectText(text: string) {
        await expect.poll(() => this.runScript('document.body?.innerText').catch(String), POLL_OPTIONS).toContain(text);
    }

    async clickElement(name: string) {
        const { commands } = this.engine;
        const point = JSON.parse(await commands.runContentScript(this.id, createLocateScript(name)));
        const input = { kind: 'mouse', point, clickCount: 1 } as const;
        await commands.sendInput(this.id, { ...input, action: 'mousePressed', isPressed: true });
        await commands.sendInput(this.id, { ...input, action: 'mouseReleased', isPressed: false });
    }

    async scrollBy(deltaY: number) {
        await this.engine.commands.sendInput(this.id, { kind: 'wheel', point: { x: 100, y: 100 }, deltaX: 0, deltaY });
    }
}
