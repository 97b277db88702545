import { useEffect, useMemo, useState } from 'react';
import { computeOneTimeCode } from '../../store/logins/oneTimeCodes';
import { useAsyncValue } from '../useAsyncValue';

const SECOND_MS = 1000;

interface LiveOneTimeCode {
    /** Undefined while it loads, and null if the secret cannot be read. */
    code: string | null | undefined;
    remainingSeconds: number;
}

/** A login's current code. The time left changes at the start of each second, and the code when it expires. */
export function useOneTimeCode(spaceId: string, loginId: string): LiveOneTimeCode {
    const [tick, setTick] = useState(() => ({ now: Date.now() }));
    useEffect(() => {
        const timer = setTimeout(() => setTick({ now: Date.now() }), SECOND_MS - (tick.now % SECOND_MS));
        return () => clearTimeout(timer);
    }, [tick]);
    const { now } = tick;
    const query = useMemo(() => computeOneTimeCode(spaceId, loginId), [spaceId, loginId]);
    const [lastExpiredAt, setLastExpiredAt] = useState(0);
    const { value, hasFailed } = useAsyncValue(query, lastExpiredAt);
    useEffect(() => {
        if (value && now >= value.expiresAt) {
            setLastExpiredAt(value.expiresAt);
        }
    }, [now, value]);

    if (!value) {
        return { code: hasFailed ? null : value, remainingSeconds: 0 };
    }
    return { code: value.code, remainingSeconds: Math.max(Math.ceil((value.expiresAt - now) / SECOND_MS), 1) };
}
