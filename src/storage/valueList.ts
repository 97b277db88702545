import { sql, type RawBuilder } from 'kysely';

/** Binds `values` as one parameter, so that their number is not limited. */
export function buildValueList<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
    return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
