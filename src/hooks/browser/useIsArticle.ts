import { useEffect, useState } from 'react';
import { detectArticle } from '../../store/pageTools/readerThunks';
import type { Page } from '../../types/pages';
import { useAppDispatch } from '../storeHooks';

/** Checks the page on mount, and again when it navigates or finishes loading. */
export function useIsArticle({ id: pageId, url, isLoading, failure }: Page): boolean {
    const dispatch = useAppDispatch();
    const [articleUrl, setArticleUrl] = useState<string | null>(null);
    useEffect(() => {
        dispatch(detectArticle(pageId)).then(isArticle => setArticleUrl(isArticle ? url : null));
    }, [dispatch, pageId, url, isLoading]);
    return articleUrl === url && failure === null;
}
