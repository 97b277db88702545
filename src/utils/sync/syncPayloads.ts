import { z } from 'zod';
import { validateSpaceName } from '../records/spaces';
import { MAX_SPLIT_TAB_COUNT, MIN_SPLIT_TAB_COUNT } from '../records/splitGroups';
import { validateSearchEngine } from '../searchEngines';
import { isHttpUrl } from '../url/url';

const recordId = z.uuid();
const hexColor = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

/** The allow-list of sync: a field is sent or accepted only if it is named here. */
export const PAYLOAD_SCHEMAS = {
    spaces: z.object({
        name: z.string().refine(name => validateSpaceName(name) === null),
        iconKind: z.enum(['emblem', 'emoji', 'monogram', 'symbol']),
        iconValue: z.string(),
        themeId: recordId,
        searchEngineId: recordId.nullable(),
        blockingLevel: z.enum(['off', 'standard', 'strict']),
        order: z.int(),
    }),
    themes: z.object({
        templateName: z.string(),
        emblemColors: z.array(hexColor).length(3),
        sidebarColor: hexColor,
    }),
    tabs: z.object({
        spaceId: recordId,
        /** `savedUrl` for a saved page. */
        url: z.string().refine(isHttpUrl),
        title: z.string(),
        hasCustomTitle: z.boolean(),
        state: z.enum(['today', 'pinned', 'archived']),
        folderId: recordId.nullable(),
        splitGroupId: recordId.nullable(),
        splitIndex: z.int().nullable(),
        order: z.int(),
        filedAt: z.int(),
        archivedAt: z.int().min(0).max(Date.UTC(9999, 0)).nullable(),
    }),
    folders: z.object({ spaceId: recordId, parentId: recordId.nullable(), name: z.string(), order: z.int() }),
    splitGroups: z.object({
        spaceId: recordId,
        columnWidths: z.array(z.number().gt(0).lt(1)).min(MIN_SPLIT_TAB_COUNT).max(MAX_SPLIT_TAB_COUNT),
    }),
    searchEngines: z
        .object({ name: z.string(), template: z.string() })
        .refine(engine => validateSearchEngine(engine, []).template === null),
    searchDefaults: z.object({ globalId: recordId, privateId: recordId }),
};
