import * as v from 'valibot';

export function createIntegerSchema(
    minimum = Number.MIN_SAFE_INTEGER,
    maximum = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
    return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}
