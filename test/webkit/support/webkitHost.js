// Runs in gjs: one WebKitGTK view with the script bridge of ScriptMessageChannel.swift. It reads commands from stdin
// and writes results and engine events to stdout, each as a line of JSON. webkitView.ts is the other end.
/* global print, TextDecoder */
import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import JavaScriptCore from 'gi://JavaScriptCore?version=4.1';
import WebKit from 'gi://WebKit2?version=4.1';

const ISOLATED_WORLD = 'atoll';

Gio._promisify(Gio.DataInputStream.prototype, 'read_line_async');
Gio._promisify(WebKit.UserContentFilterStore.prototype, 'save');
Gio._promisify(WebKit.WebView.prototype, 'evaluate_javascript');

Gtk.init(null);
const webView = new WebKit.WebView({ web_context: WebKit.WebContext.new_ephemeral() });
const contentManager = webView.get_user_content_manager();
let pendingRequest = null;
let isFormSubmission = false;

function writeMessage(message) {
    print(JSON.stringify(message));
}

/** Resolves the promise that `postMessage` returned in the page. */
function sendReply({ reply, context }, body) {
    const { Value } = JavaScriptCore;
    reply.return_value(body === null ? Value.new_null(context) : Value.new_string(context, body));
}

function settlePendingRequest(body) {
    if (pendingRequest) {
        sendReply(pendingRequest, body);
        pendingRequest = null;
    }
}

function addChannel(channelName, receiveMessage) {
    contentManager.register_script_message_handler_with_reply(channelName, ISOLATED_WORLD);
    contentManager.connect(`script-message-with-reply-received::${channelName}`, (_manager, value, reply) => {
        receiveMessage(value.to_string(), { reply, context: value.get_context() });
        return true;
    });
}

addChannel('atollEvent', (body, message) => {
    sendReply(message, null);
    writeMessage({ event: { type: 'scriptMessage', messageId: null, body } });
});

addChannel('atollRequest', (body, message) => {
    settlePendingRequest(null);
    pendingRequest = { ...message, messageId: GLib.uuid_string_random() };
    writeMessage({ event: { type: 'scriptMessage', messageId: pendingRequest.messageId, body } });
});

webView.connect('decide-policy', (_view, decision, decisionType) => {
    if (decisionType === WebKit.PolicyDecisionType.NAVIGATION_ACTION) {
        isFormSubmission = decision.get_navigation_action().get_request().get_http_method() === 'POST';
    }
    return false;
});

webView.connect('load-changed', (_view, loadEvent) => {
    if (loadEvent === WebKit.LoadEvent.COMMITTED) {
        settlePendingRequest(null);
        const httpStatus = webView.get_main_resource().get_response().get_status_code();
        // The tests load every page themselves, apart from the answer to a form.
        const initiator = isFormSubmission ? 'user' : 'app';
        const commit = { url: webView.uri, navigationType: 'newDocument', initiator, isFormSubmission, httpStatus };
        writeMessage({ event: { type: 'navigationCommitted', ...commit } });
    }
    const flags = { canGoBack: webView.can_go_back(), canGoForward: webView.can_go_forward() };
    const isLoading = loadEvent !== WebKit.LoadEvent.FINISHED;
    writeMessage({ event: { type: 'pageStateChanged', title: webView.title ?? '', isLoading, ...flags } });
});

const commands = {
    setProxy(proxyUrl) {
        const settings = new WebKit.NetworkProxySettings(proxyUrl, null);
        webView.get_website_data_manager().set_network_proxy_settings(WebKit.NetworkProxyMode.CUSTOM, settings);
    },
    addDocumentStartScript(source) {
        const frames = WebKit.UserContentInjectedFrames.ALL_FRAMES;
        const time = WebKit.UserScriptInjectionTime.START;
        contentManager.add_script(WebKit.UserScript.new_for_world(source, frames, time, ISOLATED_WORLD, null, null));
    },
    async addRuleList(storeDirectory, rulesJson) {
        const store = WebKit.UserContentFilterStore.new(storeDirectory);
        contentManager.add_filter(await store.save(GLib.uuid_string_random(), new GLib.Bytes(rulesJson), null));
    },
    loadUrl(url) {
        webView.load_uri(url);
    },
    async evaluateScript(source, isIsolated) {
        const value = await webView.evaluate_javascript(source, -1, isIsolated ? ISOLATED_WORLD : null, null, null);
        return value.is_undefined() ? undefined : JSON.parse(value.to_json(0));
    },
    replyToMessage(messageId, body) {
        const isPending = pendingRequest?.messageId === messageId;
        if (isPending) {
            settlePendingRequest(body);
        }
        return isPending;
    },
};

async function runCommand({ commandId, name, parameters }) {
    try {
        writeMessage({ commandId, result: await commands[name](...parameters) });
    } catch (error) {
        writeMessage({ commandId, error: `${name} failed: ${error.message}` });
    }
}

async function readCommands() {
    const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }) });
    while (true) {
        const [line] = await input.read_line_async(GLib.PRIORITY_DEFAULT, null);
        if (line === null) {
            return;
        }
        runCommand(JSON.parse(new TextDecoder().decode(line)));
    }
}

// With no window manager the window opens at the display's origin, so page coordinates are display coordinates.
const hostWindow = new Gtk.Window({ child: webView, default_width: 390, default_height: 844 });
hostWindow.show_all();
hostWindow.present();
webView.grab_focus();
readCommands().finally(() => Gtk.main_quit());
Gtk.main();
