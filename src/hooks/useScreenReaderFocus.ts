import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { MOTION_DURATION_MS } from '../theme/tokens';

/** Screen readers ignore a focus event for a view that is not mounted natively, or is still transparent or off screen. */
const FOCUS_DELAY_MS = 2 * MOTION_DURATION_MS;

/**
 * Moves the screen reader's focus to the `accessible` view that takes the returned ref, on mount and whenever
 * `contentKey` changes. A `contentKey` of null leaves the focus where it is.
 */
export function useScreenReaderFocus<Target extends HostInstance>(contentKey: string | null): RefObject<Target | null> {
    const { screenReader } = useServices();
    const targetRef = useRef<Target>(null);
    useEffect(() => {
        if (contentKey !== null) {
            const timer = setTimeout(
                () => targetRef.current && screenReader.moveFocus(targetRef.current),
                FOCUS_DELAY_MS,
            );
            return () => clearTimeout(timer);
        }
    }, [screenReader, contentKey]);
    return targetRef;
}
