import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest } from '@playwright/test';
import { findChromium } from '../../../dev/findChromium';
import { startEngine } from '../../../dev/host/engineCommands';
import { startTestSite } from '../../../dev/testSite/startTestSite';
import type { EngineEvent } from '../../../src/types/engineEvents';
import { EnginePage } from './enginePage';

/** The preview's engine without the app, on a new data directory. */
export class EngineDriver {
    readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'atoll-engine-'));
    readonly dataStoreId: string = randomUUID();
    readonly events: EngineEvent[] = [];
    siteUrl = '';
    private engine!: ReturnType<typeof startEngine>;

    get commands() {
        return this.engine.commands;
    }

    async start() {
        this.siteUrl ||= await startTestSite(this.dataDirectory);
        this.engine = startEngine(
            this.dataDirectory,
            findChromium(),
            message => message.kind === 'event' && this.events.push(message.event),
        );
        await this.commands.initialize('');
    }

    async restart() {
        await this.engine.close();
        await this.start();
    }

    async dispose() {
        await this.engine.close();
        rmSync(this.dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    }

    /** Creates a page, and leaves it unmounted. `url` is relative to the test site. */
    async createPage(url: string, { dataStoreId = this.dataStoreId, stateId = null as string | null } = {}) {
        const page = new EnginePage(randomUUID(), this);
        await this.commands.createPage(page.id, dataStoreId, new URL(url, this.siteUrl).href);
        this.commands.setPageStateId(page.id, stateId);
        return page;
    }

    async openPage(...parameters: Parameters<EngineDriver['createPage']>) {
        const page = await this.createPage(...parameters);
        await page.mountView();
        return page;
    }
}

export const test = baseTest.extend<{ engine: EngineDriver }>({
    engine: async ({ browserName: _browserName }, runTest) => {
        const engine = new EngineDriver();
        await engine.start();
        await runTest(engine);
        await engine.dispose();
    },
});
