/** Leaves out only `https://`, so that an http origin is distinguishable. */
export function formatOrigin(origin: string): string {
    return origin.replace(/^https:\/\//, '');
}
