/** Leaves room for about 30 insertions into the same gap before a list has to be renumbered. */
export const ORDER_GAP = 2 ** 32;

export interface OrderedItem {
    id: string;
    order: number;
}

export function compareByOrder(first: OrderedItem, second: OrderedItem): number {
    return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** Returns `sortedItems` itself if there is nothing to add. */
export function mergeByOrder<Item extends OrderedItem>(sortedItems: Item[], addedItems: readonly Item[]): Item[] {
    return addedItems.length === 0 ? sortedItems : sortedItems.concat(addedItems).sort(compareByOrder);
}

export function getOrderBeforeAll(items: readonly OrderedItem[]): number {
    return items.reduce((minimum, item) => Math.min(minimum, item.order), ORDER_GAP) - ORDER_GAP;
}

export function getOrderAfterAll(items: readonly OrderedItem[]): number {
    return items.reduce((maximum, item) => Math.max(maximum, item.order), -ORDER_GAP) + ORDER_GAP;
}

/**
 * Inserts `movedItems` at `index` of `sortedSiblings`, which excludes them, and returns the items whose `order` must
 * be written. Those are the moved items only, unless no integers are left between their new neighbors.
 */
export function insertAtIndex<Item extends OrderedItem>(
    sortedSiblings: readonly Item[],
    movedItems: readonly Item[],
    index: number,
): Item[] {
    const previousItem: Item | undefined = sortedSiblings[index - 1];
    const nextItem: Item | undefined = sortedSiblings[index];
    const defaultRange = ORDER_GAP * (movedItems.length + 1);
    const lowerBound = previousItem?.order ?? (nextItem?.order ?? 0) - defaultRange;
    const upperBound = nextItem?.order ?? lowerBound + defaultRange;
    const step = Math.floor((upperBound - lowerBound) / (movedItems.length + 1));
    if (step >= 1) {
        return movedItems.map((item, offset) => ({ ...item, order: lowerBound + step * (offset + 1) }));
    }
    const allItems = [...sortedSiblings.slice(0, index), ...movedItems, ...sortedSiblings.slice(index)];
    return allItems.map((item, itemIndex) => ({ ...item, order: itemIndex * ORDER_GAP }));
}
