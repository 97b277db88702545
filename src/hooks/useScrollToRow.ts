import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** Lets the list lay out the rows that it has just rendered. */
const LAYOUT_DELAY_MS = 100;

interface ScrollToRowProps<Item> extends Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> {
    ref: RefObject<FlatList<Item> | null>;
}

/**
 * Returns the props with which a list of rows of unknown height scrolls to `index`, unless that is -1. `onScrolled`
 * should clear the index.
 */
export function useScrollToRow<Item>(index: number, onScrolled: () => void): ScrollToRowProps<Item> {
    const listRef = useRef<FlatList<Item>>(null);
    const hasFailed = useRef(false);

    const attemptScroll = useEffectEvent(() => {
        hasFailed.current = false;
        listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
        if (!hasFailed.current) {
            onScrolled();
        }
    });
    useEffect(() => {
        if (index !== -1) {
            const timer = setInterval(() => attemptScroll(), LAYOUT_DELAY_MS);
            return () => clearInterval(timer);
        }
    }, [index]);

    return {
        ref: listRef,
        // Called synchronously for a row that has not been measured. Scrolling toward it renders more rows.
        onScrollToIndexFailed({ averageItemLength }) {
            hasFailed.current = true;
            listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
        },
    };
}
