import { useEffect, useState } from 'react';
import { TAP_GUARD_DURATION_MS } from '../constants/permissions';

/** True just after mounting. A page chooses when its prompt appears, so a tap in that interval was meant for the page. */
export function useTapGuard(): boolean {
    const [isGuarded, setIsGuarded] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);
    return isGuarded;
}
