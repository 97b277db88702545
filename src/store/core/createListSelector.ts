import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** Like `createSelector`, but the result keeps its identity while its elements are unchanged. */
export const createListSelector = createSelectorCreator({
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
});
