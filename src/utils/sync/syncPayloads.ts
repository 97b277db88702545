import * as v from 'valibot';
import { createIntegerSchema } from '../integerSchema';
import { validateSpaceName } from '../records/spaces';
import { MAX_SPLIT_TAB_COUNT, MIN_SPLIT_TAB_COUNT } from '../records/splitGroups';
import { validateSearchEngine } from '../searchEngines';
import { isHttpUrl } from '../url/url';

const recordId = v.pipe(v.string(), v.uuid());
const integer = createIntegerSchema();
const hexColor = v.pipe(v.string(), v.regex(/^#[0-9A-Fa-f]{6}$/));
const columnWidth = v.pipe(v.number(), v.gtValue(0), v.ltValue(1));

/** The allow-list of sync: a field is sent or accepted only if it is named here. */
export const PAYLOAD_SCHEMAS = {
    spaces: v.object({
        name: v.pipe(
            v.string(),
            v.check(name => validateSpaceName(name) === null),
        ),
        iconKind: v.picklist(['emblem', 'emoji', 'monogram', 'symbol']),
        iconValue: v.string(),
        themeId: recordId,
        searchEngineId: v.nullable(recordId),
        blockingLevel: v.picklist(['off', 'standard', 'strict']),
        order: integer,
    }),
    themes: v.object({
        templateName: v.string(),
        emblemColors: v.pipe(v.array(hexColor), v.length(3)),
        sidebarColor: hexColor,
    }),
    tabs: v.object({
        spaceId: recordId,
        /** `savedUrl` for a saved page. */
        url: v.pipe(v.string(), v.check(isHttpUrl)),
        title: v.string(),
        hasCustomTitle: v.boolean(),
        state: v.picklist(['today', 'pinned', 'archived']),
        folderId: v.nullable(recordId),
        splitGroupId: v.nullable(recordId),
        splitIndex: v.nullable(integer),
        order: integer,
        archivedAt: v.nullable(createIntegerSchema(0, Date.UTC(9999, 0))),
    }),
    folders: v.object({ spaceId: recordId, parentId: v.nullable(recordId), name: v.string(), order: integer }),
    splitGroups: v.object({
        spaceId: recordId,
        columnWidths: v.pipe(v.array(columnWidth), v.minLength(MIN_SPLIT_TAB_COUNT), v.maxLength(MAX_SPLIT_TAB_COUNT)),
    }),
    searchEngines: v.pipe(
        v.object({ name: v.string(), template: v.string() }),
        v.check(engine => validateSearchEngine(engine, []).template === null),
    ),
    searchDefaults: v.object({ globalId: recordId, privateId: recordId }),
};
