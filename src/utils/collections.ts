export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
    const chunks: Item[][] = [];
    for (let index = 0; index < items.length; index += chunkSize) {
        chunks.push(items.slice(index, index + chunkSize));
    }
    return chunks;
}

/** Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Returns a copy of `set` without `member` if it has it, and with it otherwise. */
export function toggleSetMember<Member>(set: ReadonlySet<Member>, member: Member): Set<Member> {
    const copy = new Set(set);
    return copy.delete(member) ? copy : copy.add(member);
}

/** Of several items with one id, the last is kept. */
export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
    const itemsById = new Map<string, Item>();
    items.forEach(item => itemsById.set(item.id, item));
    return itemsById;
}
