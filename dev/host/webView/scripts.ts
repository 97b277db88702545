import type { PageScript } from '../../protocol';
import type { PageSession } from './pageSession';

export interface Scripts {
    /** Calls a function of dev/pageScript in the main frame, or in the document that `uniqueContextId` names. */
    callPageScript<Name extends keyof PageScript>(
        name: Name,
        parameters: Parameters<PageScript[Name]>,
        uniqueContextId?: string,
    ): Promise<void>;
    runContentScript(source: string): Promise<string>;
    /** Ends the captures of every frame. */
    stopCapture(): Promise<void>;
}

export function createScripts({ page, cdp }: PageSession): Scripts {
    async function evaluateExpression(expression: string, uniqueContextId?: string): Promise<unknown> {
        const options = { expression, uniqueContextId, returnByValue: true };
        const { result, exceptionDetails } = await cdp.send('Runtime.evaluate', options);
        if (exceptionDetails) {
            throw new Error(exceptionDetails.exception?.description ?? exceptionDetails.text);
        }
        return result.value;
    }

    return {
        async callPageScript(name, parameters, uniqueContextId) {
            const expression = `globalThis.atollPageScript?.${name}(...${JSON.stringify(parameters)})`;
            await evaluateExpression(expression, uniqueContextId);
        },
        async runContentScript(source) {
            const value = await evaluateExpression(source);
            if (typeof value !== 'string') {
                throw new Error(`The completion value of source has type ${typeof value}; expected string`);
            }
            return value;
        },
        async stopCapture() {
            await Promise.all(page.frames().map(frame => frame.evaluate('globalThis.atollPageScript?.stopCapture()')));
        },
    };
}
