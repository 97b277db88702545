import { sql, type RawBuilder } from 'kysely';

/** Binds `values` as one parameter, so that their number is not limited. */
export function buildValueList(values: readonly string[]): RawBuilder<string> {
    return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
