import { useEffect, useState } from 'react';

/** Returns the result of `loadValue`, a memoized function: undefined until it settles, and null if it rejects. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): Value | null | undefined {
    const [result, setResult] = useState<{ loadValue: unknown; value: Value | null }>();
    useEffect(() => {
        let isCurrent = true;
        loadValue()
            .catch(() => null)
            .then(value => isCurrent && setResult({ loadValue, value }));
        return () => {
            isCurrent = false;
        };
    }, [loadValue]);
    return result?.loadValue === loadValue ? result.value : undefined;
}
