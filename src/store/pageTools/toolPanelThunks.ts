import type { AppThunk } from '../core/types';
import { findQueryChanged, toolPanelClosed, toolPanelOpened } from './toolPanelSlice';

/** Closes the find or zoom bar, and clears the highlights of a find. */
export function closeToolPanel(): AppThunk {
    return (dispatch, getState, { services }) => {
        const toolPanel = getState().pageToolPanel;
        if (toolPanel?.kind === 'find') {
            services.webEngine.stopFinding(toolPanel.pageId);
        }
        if (toolPanel) {
            dispatch(toolPanelClosed());
        }
    };
}

export function openToolPanel(kind: 'find' | 'zoom', pageId: string): AppThunk {
    return (dispatch, getState, { services }) => {
        dispatch(closeToolPanel());
        dispatch(toolPanelOpened({ kind, pageId }));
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
