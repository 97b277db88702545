// The schemas name no field of a payment card, so no record holds one.
import * as v from 'valibot';
import { MAX_LOGIN_FILE_MEGABYTES, MAX_LOGIN_FILE_ROW_COUNT } from '../../constants/loginLimits';
import type { LoginRecord, PartialReason } from '../../types/loginImport';
import type { TransferOptions } from '../../types/progress';
import { assertFileSize, type ByteSource } from '../files/byteSource';
import { readJsonItems } from '../files/jsonItems';
import { formatCount } from '../formatCount';
import { RefusalError } from '../refusalError';

interface VaultFormat {
    itemPath: string;
    itemSchema: v.GenericSchema<unknown, Partial<LoginRecord>>;
    /** Names an item that `itemSchema` rejects. */
    titleSchema: v.GenericSchema<unknown, string>;
}

const EMPTY_RECORD = {
    title: '',
    addresses: [],
    username: '',
    password: '',
    note: '',
    totp: '',
    hasCustomFields: false,
};

const BITWARDEN_LOGIN_TYPE = 1;
/** A regular expression, and a site on which the login must never be filled. */
const BITWARDEN_EXCLUDED_MATCH_TYPES: unknown[] = [4, 5];

const PROTON_TRASHED_STATE = 2;
/** A site on which the login must never be filled, a pattern, and a regular expression. */
const PROTON_EXCLUDED_AUTOFILL_MODES: unknown[] = [2, 4, 5];

const SMALLER_EXPORT_ADVICE = 'Export your passwords in smaller parts.';

const textSchema = v.nullish(v.string(), '');
const listSchema = v.nullish(v.array(v.unknown()), []);

const bitwardenTitleSchema = v.object({ name: textSchema });

const bitwardenItemSchema = v.object({
    ...bitwardenTitleSchema.entries,
    type: v.number(),
    notes: textSchema,
    deletedDate: textSchema,
    fields: listSchema,
    passwordHistory: listSchema,
    login: v.nullish(
        v.object({
            username: textSchema,
            password: textSchema,
            totp: textSchema,
            uris: v.nullish(v.array(v.object({ uri: textSchema, match: v.optional(v.unknown()) })), []),
            fido2Credentials: listSchema,
        }),
        {},
    ),
});

const protonMetadataSchema = v.object({ name: textSchema, note: textSchema });

const protonItemSchema = v.object({
    state: v.nullish(v.number()),
    files: listSchema,
    data: v.object({
        type: v.string(),
        metadata: protonMetadataSchema,
        extraFields: listSchema,
        content: v.object({
            itemUsername: textSchema,
            itemEmail: textSchema,
            // Exports from before version 1.18 have this field in place of the two above.
            username: textSchema,
            password: textSchema,
            totpUri: textSchema,
            urls: v.nullish(v.array(v.string()), []),
            autofillUrls: v.nullish(v.array(v.object({ url: textSchema, mode: v.optional(v.unknown()) })), []),
            passkeys: listSchema,
        }),
    }),
});

function listOmissions(...candidates: [reason: PartialReason, values: unknown[]][]): PartialReason[] {
    return candidates.filter(([, values]) => values.length > 0).map(([reason]) => reason);
}

function convertBitwardenItem(item: v.InferOutput<typeof bitwardenItemSchema>): Partial<LoginRecord> {
    const { name: title, login } = item;
    if (item.deletedDate || item.type !== BITWARDEN_LOGIN_TYPE) {
        return { title, skipReason: item.deletedDate ? 'trashed' : 'notLogin' };
    }
    return {
        title,
        addresses: login.uris
            .filter(({ match }) => !BITWARDEN_EXCLUDED_MATCH_TYPES.includes(match))
            .map(({ uri }) => uri),
        username: login.username,
        password: login.password,
        note: item.notes,
        totp: login.totp,
        hasCustomFields: item.fields.length > 0,
        omissions: listOmissions(['passkey', login.fido2Credentials], ['oldPasswords', item.passwordHistory]),
    };
}

function convertProtonItem({ state, files, data }: v.InferOutput<typeof protonItemSchema>): Partial<LoginRecord> {
    const { metadata, content } = data;
    if (state === PROTON_TRASHED_STATE || data.type !== 'login') {
        return { title: metadata.name, skipReason: state === PROTON_TRASHED_STATE ? 'trashed' : 'notLogin' };
    }
    const username = content.itemUsername || content.itemEmail || content.username;
    const emailLine = content.itemEmail && content.itemEmail !== username ? `Email: ${content.itemEmail}` : '';
    const autofillUrls = content.autofillUrls.filter(({ mode }) => !PROTON_EXCLUDED_AUTOFILL_MODES.includes(mode));
    return {
        title: metadata.name,
        addresses: [...content.urls, ...autofillUrls.map(({ url }) => url)],
        username,
        password: content.password,
        note: [metadata.note, emailLine].filter(Boolean).join('\n'),
        totp: content.totpUri,
        hasCustomFields: data.extraFields.length > 0,
        omissions: listOmissions(['passkey', content.passkeys], ['attachments', files]),
    };
}

const VAULT_FORMATS = {
    bitwardenJson: {
        itemPath: '$.items.*',
        itemSchema: v.pipe(bitwardenItemSchema, v.transform(convertBitwardenItem)),
        titleSchema: v.pipe(
            bitwardenTitleSchema,
            v.transform(({ name }) => name),
        ),
    },
    protonPassJson: {
        itemPath: '$.vaults.*.items.*',
        itemSchema: v.pipe(protonItemSchema, v.transform(convertProtonItem)),
        titleSchema: v.pipe(
            v.object({ data: v.object({ metadata: protonMetadataSchema }) }),
            v.transform(({ data }) => data.metadata.name),
        ),
    },
} satisfies Record<string, VaultFormat>;

function convertItem({ itemSchema, titleSchema }: VaultFormat, item: unknown): Partial<LoginRecord> {
    const result = v.safeParse(itemSchema, item);
    return result.success
        ? result.output
        : { title: v.parse(v.fallback(titleSchema, ''), item), skipReason: 'unreadable' };
}

/** Reads a password manager's JSON export. Each item gives one record, numbered in the order of the file. */
export async function parseVaultJson(
    source: ByteSource,
    formatName: keyof typeof VAULT_FORMATS,
    options: TransferOptions,
): Promise<LoginRecord[]> {
    assertFileSize(source.byteCount, MAX_LOGIN_FILE_MEGABYTES, SMALLER_EXPORT_ADVICE);
    const format = VAULT_FORMATS[formatName];
    const records: LoginRecord[] = [];
    const addItem = (item: unknown): void => {
        if (records.length === MAX_LOGIN_FILE_ROW_COUNT) {
            const limit = formatCount(MAX_LOGIN_FILE_ROW_COUNT, 'item');
            throw new RefusalError(`This file has more than ${limit}. ${SMALLER_EXPORT_ADVICE}`);
        }
        records.push({ ...EMPTY_RECORD, ...convertItem(format, item), rowNumber: records.length + 1 });
    };
    await readJsonItems(source, [format.itemPath], addItem, options);
    return records;
}
