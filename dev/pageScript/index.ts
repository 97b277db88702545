// Runs in every frame of a streamed page, before the app's document-start script. It does what a native web view does
// and the DevTools protocol does not.
import type { PageScript } from '../protocol';
import { installChannels, receiveReply } from './channels';
import { findNextMatch, findText, stopFinding } from './find';
import { observeLinks } from './links';
import { interceptPermissions, receivePermissionAnswer } from './permissions';
import { applySettings } from './settings';
import { observeTitle } from './title';

const atollPageScript: PageScript = {
    applySettings,
    findText,
    findNextMatch,
    stopFinding,
    receiveReply,
    receivePermissionAnswer,
};

Object.assign(globalThis, { atollPageScript });
installChannels();
interceptPermissions();
observeLinks();
observeTitle();
