import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Has the screen reader speak `message` on mount and at each change. It replaces `aria-live`, which iOS lacks and
 * `Text` ignores.
 */
export function useAnnouncement(message: string | null | undefined): void {
    const { screenReader } = useServices();
    useEffect(() => {
        if (message) {
            screenReader.announceMessage(message);
        }
    }, [screenReader, message]);
}
