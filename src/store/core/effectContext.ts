import { addListener, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { GenericSchema } from 'valibot';
import type { EngineEventOf, EngineEventType } from '../../types/engineEvents';
import type { Page } from '../../types/pages';
import type { Unsubscribe } from '../../types/subscription';
import { createPageEventRouter, type ScriptMessageSender } from './pageEventRouter';
import type { AppDispatch, AppStore, RootState, ThunkDependencies } from './types';

interface ActionMatcher<Payload> {
    match(action: unknown): action is PayloadAction<Payload>;
}

/** What an effect can observe. Every subscription ends when the app stops. */
export interface EffectContext extends ThunkDependencies {
    dispatch: AppDispatch;
    getState(): RootState;
    /** `handler` runs synchronously after the reducers, before React renders. */
    onAction<Payload>(actionCreator: ActionMatcher<Payload>, handler: (payload: Payload) => unknown): void;
    /** Compares an array by its elements, and any other value by identity. Skips the initial value. */
    onStateChange<Value>(selector: (state: RootState) => Value, handler: (value: Value, previous: Value) => void): void;
    /** `page` is the page that sent the event, as it was before the event. Take the Space from it and nowhere else. */
    onPageEvent<Type extends EngineEventType>(
        type: Type,
        handler: (event: EngineEventOf<Type>, page: Page) => unknown,
    ): void;
    /** Calls `handler` when a page's document is replaced by another, or lost with its renderer. */
    onDocumentEnded(handler: (pageId: string) => unknown): void;
    /** Calls `handler` for each content script message that satisfies `schema`. */
    onScriptMessage<Message>(
        schema: GenericSchema<unknown, Message>,
        handler: (message: Message, sender: ScriptMessageSender) => unknown,
    ): void;
    onForeground(handler: () => void): void;
    onBackground(handler: () => void): void;
    addCleanup(cleanup: Unsubscribe): void;
}

/** One long-running side effect. Effects start once, after the stored data has loaded. */
export type Effect = (context: EffectContext) => void;

/** Starts `effects` in order, and returns a function that stops them. */
export function startEffects(
    store: AppStore,
    dependencies: ThunkDependencies,
    effects: readonly Effect[],
): Unsubscribe {
    const { appLifecycle, webEngine } = dependencies.services;
    const router = createPageEventRouter(pageId => store.getState().pages.pagesById[pageId]);
    const cleanups: Unsubscribe[] = [webEngine.subscribe(router.routeEvent)];

    const context: EffectContext = {
        ...dependencies,
        dispatch: store.dispatch,
        getState: store.getState,
        onPageEvent: router.addEventHandler,
        onDocumentEnded(handler) {
            router.addEventHandler(
                'navigationCommitted',
                ({ pageId, navigationType }) => navigationType !== 'sameDocument' && handler(pageId),
            );
            router.addEventHandler('rendererCrashed', ({ pageId }) => handler(pageId));
        },
        onScriptMessage: router.addScriptMessageHandler,
        addCleanup: cleanup => cleanups.push(cleanup),
        onForeground: handler => cleanups.push(appLifecycle.subscribeToState(state => state === 'active' && handler())),
        onBackground: handler =>
            cleanups.push(appLifecycle.subscribeToState(state => state === 'background' && handler())),
        onAction(actionCreator, handler) {
            const listener = addListener({
                predicate: actionCreator.match,
                effect: async action => {
                    await handler(action.payload);
                },
            });
            // The listener middleware answers this action with the function that removes the listener.
            cleanups.push(store.dispatch(listener) as unknown as Unsubscribe);
        },
        onStateChange(selector, handler) {
            let value = selector(store.getState());
            let isHandling = false;
            // A handler can cause the next change. Nested calls would overflow the stack.
            const handleStoreUpdate = (): void => {
                while (!isHandling) {
                    const previous = value;
                    value = selector(store.getState());
                    if (Array.isArray(value) ? shallowEqual(value, previous) : value === previous) {
                        return;
                    }
                    isHandling = true;
                    try {
                        handler(value, previous);
                    } finally {
                        isHandling = false;
                    }
                }
            };
            cleanups.push(store.subscribe(handleStoreUpdate));
        },
    };
    effects.forEach(startEffect => startEffect(context));
    return () => cleanups.forEach(cleanup => cleanup());
}
