import { shallowEqual } from 'react-redux';
import type { Page } from '../../types/pages';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { selectPages } from './pageSelectors';
import { pagesRemoved } from './pagesSlice';

/** Calls `sendValue` for each page before its view first mounts, and again when its value changes (shallowly). */
export function applyPageSetting<Value>(
    { onStateChange, onAction }: EffectContext,
    selectValue: (state: RootState, page: Page) => Value,
    sendValue: (pageId: string, value: Value) => void,
): void {
    const sentValues = new Map<string, Value>();
    const sendChangedValues = (state: RootState): void => {
        for (const page of selectPages(state).filter(({ isCreated }) => isCreated)) {
            const value = selectValue(state, page);
            if (!shallowEqual(value, sentValues.get(page.id))) {
                sentValues.set(page.id, value);
                sendValue(page.id, value);
            }
        }
    };
    onStateChange(state => state, sendChangedValues);
    onAction(pagesRemoved, pageIds => pageIds.forEach(pageId => sentValues.delete(pageId)));
}
