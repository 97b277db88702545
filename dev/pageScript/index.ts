// Runs in every frame of a streamed page, before the app's document-start script. It does what a native web view does
// and the DevTools protocol does not.
import type { PageScript } from '../protocol';
import { installChannels, receiveReply } from './channels';
import { findNextMatch, findText, stopFinding } from './find';
import { observeLongPresses } from './longPresses';
import { observeNamedWindows, observeNavigations } from './navigations';
import { interceptPermissions, receivePermissionAnswer, stopCapture } from './permissions';
import { observeScrolling } from './scrolling';
import { applySettings } from './settings';
import { observeTitle } from './title';

const atollPageScript: PageScript = {
    applySettings,
    findText,
    findNextMatch,
    stopFinding,
    stopCapture,
    receiveReply,
    receivePermissionAnswer,
};

// A same-origin pop-up's first page keeps the window of about:blank, with its globals and listeners.
if (!('atollPageScript' in globalThis)) {
    Object.assign(globalThis, { atollPageScript });
    installChannels();
    interceptPermissions();
    observeLongPresses();
    observeNamedWindows();
    observeNavigations();
    observeScrolling();
}
observeTitle();
