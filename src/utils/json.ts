import * as v from 'valibot';

/** Returns undefined for invalid JSON, which no schema accepts. */
export function parseUntrustedJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/** Returns undefined unless `text` is JSON that satisfies `schema`. Issues are dropped, because they quote the input. */
export function parseJsonAs<Value>(schema: v.GenericSchema<unknown, Value>, text: string): Value | undefined {
    const result = v.safeParse(schema, parseUntrustedJson(text));
    return result.success ? result.output : undefined;
}
