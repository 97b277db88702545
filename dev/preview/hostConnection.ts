import { logError } from '../../src/utils/log';
import { createEmitter } from '../emitter';
import { SOCKET_PATH, TOKEN_META_NAME, type HostCommands, type HostMessage } from '../protocol';
import { showPersistentNotice } from './systemNotice';

type CommandName = keyof HostCommands;
type CommandParameters<Name extends CommandName> = Parameters<HostCommands[Name]>;
type CommandResult<Name extends CommandName> = Awaited<ReturnType<HostCommands[Name]>>;

export const hostMessages = createEmitter<HostMessage>();

const token = document.querySelector<HTMLMetaElement>(`meta[name="${TOKEN_META_NAME}"]`)!.content;
const socket = new WebSocket(`ws://${location.host}${SOCKET_PATH}?token=${token}`);
const socketOpened = new Promise(resolve => socket.addEventListener('open', resolve));
let callCount = 0;

socket.addEventListener('message', event => hostMessages.emitValue(JSON.parse(event.data)));
socket.addEventListener('close', () => {
    showPersistentNotice('The preview has stopped, or is open in another tab. Reload to use it here.');
});

/** Returns a function that runs the command on the host and resolves its result. */
export function bindQuery<Name extends CommandName>(
    name: Name,
): (...parameters: CommandParameters<Name>) => Promise<CommandResult<Name>> {
    return (...parameters) =>
        new Promise((resolve, reject) => {
            const callId = ++callCount;
            const unsubscribe = hostMessages.subscribe(message => {
                if ('callId' in message && message.callId === callId) {
                    unsubscribe();
                    if (message.kind === 'result') {
                        resolve(message.value as CommandResult<Name>);
                    } else {
                        reject(new Error(message.message));
                    }
                }
            });
            socketOpened.then(() => socket.send(JSON.stringify({ callId, name, parameters })));
        });
}

/** Returns a function that runs the command on the host and logs a failure. */
export function bindCommand<Name extends CommandName>(name: Name): (...parameters: CommandParameters<Name>) => void {
    const runQuery = bindQuery(name);
    return (...parameters) => {
        runQuery(...parameters).catch(error => logError(`Host command ${name} failed`, error));
    };
}
