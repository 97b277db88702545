import type { Unsubscribe } from '../src/types/subscription';

export interface Emitter<Value> {
    emitValue(value: Value): void;
    subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createEmitter<Value = void>(): Emitter<Value> {
    const listeners = new Set<(value: Value) => void>();
    return {
        emitValue: value => listeners.forEach(listener => listener(value)),
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
