import { useMemo } from 'react';
import { summarizeSiteBySpace, type SiteSummaries } from '../store/links/siteSummaries';
import { useAsyncValue } from './useAsyncValue';

/** Returns what each Space has for the site of `url`. It has no entries while loading or after a failed read. */
export function useSiteSummaries(url: string): SiteSummaries {
    return useAsyncValue(useMemo(() => summarizeSiteBySpace(url), [url])).value ?? {};
}
