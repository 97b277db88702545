import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { createEmitter } from '../../../dev/emitter';
import { POLL_OPTIONS } from '../../browser/support/webPageDriver';

/** Stops GTK and WebKit from using a GPU, an accessibility bus or a settings service. */
const HEADLESS_ENVIRONMENT = {
    GDK_BACKEND: 'x11',
    GSETTINGS_BACKEND: 'memory',
    NO_AT_BRIDGE: '1',
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
};

/** Input from the X server is trusted, which the login scripts require. */
async function runXdotool(...parameters: (string | number)[]) {
    await promisify(execFile)('xdotool', parameters.map(String));
}

/** Drives the WebKitGTK view of webkitHost.js. */
export class WebKitView {
    /** The app's engine events, without a `pageId` or the frame of a script message. */
    readonly events = createEmitter<{ type: string }>();
    private readonly responses = new EventEmitter();
    private readonly host = spawn('gjs', ['--module', require.resolve('./webkitHost.js')], {
        env: { ...process.env, ...HEADLESS_ENVIRONMENT },
        stdio: ['pipe', 'pipe', 'inherit'],
    });
    private lastCommandId = 0;

    constructor() {
        createInterface(this.host.stdout).on('line', line => {
            const message = JSON.parse(line);
            if (message.event) {
                this.events.emitValue(message.event);
            } else {
                this.responses.emit(message.commandId, message);
            }
        });
    }

    /** Runs one of the `commands` of webkitHost.js. */
    async runCommand(name: string, ...parameters: unknown[]) {
        const commandId = String(++this.lastCommandId);
        this.host.stdin.write(`${JSON.stringify({ commandId, name, parameters })}\n`);
        const [{ result, error }] = await once(this.responses, commandId);
        if (error) {
            throw new Error(error);
        }
        return result;
    }

    /** Evaluates `source` in the page's own world. */
    runPageScript(source: string) {
        return this.runCommand('evaluateScript', source, false);
    }

    /** Evaluates `source` in the isolated world. */
    runContentScript(source: string) {
        return this.runCommand('evaluateScript', source, true);
    }

    async loadUrl(url: string) {
        await this.runCommand('loadUrl', url);
        await this.waitForUrl(url);
    }

    async waitForUrl(url: string) {
        await expect(async () => {
            expect(await this.runPageScript('[location.href, document.readyState]')).toEqual([url, 'complete']);
        }).toPass(POLL_OPTIONS);
    }

    async clickElement(selector: string) {
        const { x, y, width, height } = await this.runPageScript(
            `document.querySelector(${JSON.stringify(selector)}).getBoundingClientRect().toJSON()`,
        );
        await runXdotool('mousemove', Math.round(x + width / 2), Math.round(y + height / 2), 'click', 1);
    }

    /** Types into an empty field. */
    async typeIntoField(selector: string, text: string) {
        const field = `document.querySelector(${JSON.stringify(selector)})`;
        await this.clickElement(selector);
        await expect.poll(() => this.runPageScript(`${field} === document.activeElement`)).toBe(true);
        await runXdotool('type', '--', text);
        await expect.poll(() => this.runPageScript(`${field}.value`)).toBe(text);
    }

    async close() {
        if (this.host.kill()) {
            await once(this.host, 'exit');
        }
    }
}
