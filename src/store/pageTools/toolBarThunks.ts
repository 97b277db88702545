import type { AppThunk } from '../core/types';
import { findQueryChanged, toolBarClosed, toolBarOpened } from './toolBarSlice';

/** Closes the find or zoom bar, and clears the highlights of a find. */
export function closeToolBar(): AppThunk {
    return (dispatch, getState, { services }) => {
        const toolBar = getState().pageToolBar;
        if (toolBar?.kind === 'find') {
            services.webEngine.stopFinding(toolBar.pageId);
        }
        if (toolBar) {
            dispatch(toolBarClosed());
        }
    };
}

export function openToolBar(kind: 'find' | 'zoom', pageId: string): AppThunk {
    return (dispatch, getState, { services }) => {
        dispatch(closeToolBar());
        dispatch(toolBarOpened({ kind, pageId }));
        if (kind === 'find' && getState().launch.hasSystemFindBar) {
            services.webEngine.findInPage(pageId, '');
        }
    };
}

export function findText(pageId: string, query: string): AppThunk {
    return (dispatch, _getState, { services: { webEngine } }) => {
        dispatch(findQueryChanged(query));
        if (query === '') {
            webEngine.stopFinding(pageId);
        } else {
            webEngine.findInPage(pageId, query);
        }
    };
}
