import type { Unsubscribe } from '../types/subscription';

export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
    return () => subscription.remove();
}
