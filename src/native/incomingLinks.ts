import type { IncomingLinks } from '../types/sharing';
import NativeIncomingLinks from './specs/NativeIncomingLinks';
import { toUnsubscribe } from './toUnsubscribe';

export const incomingLinks: IncomingLinks = {
    takeQueuedTexts: () => NativeIncomingLinks.takeQueuedTexts(),
    subscribe: listener => toUnsubscribe(NativeIncomingLinks.onQueueChanged(listener)),
    setShortcuts: shortcuts =>
        NativeIncomingLinks.setShortcuts(
            shortcuts.map(({ title }) => title),
            shortcuts.map(({ url }) => url),
        ),
};
