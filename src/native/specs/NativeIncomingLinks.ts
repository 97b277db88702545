import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    takeQueuedTexts(): Promise<string[]>;
    /** `titles[index]` belongs to `urls[index]`. */
    setShortcuts(titles: string[], urls: string[]): void;
    /** Resolves whether Atoll is the default browser afterwards; always false on iOS. */
    requestDefaultBrowserRole(): Promise<boolean>;
    /** Emits when the queue may have new items. */
    readonly onQueueChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('IncomingLinks');
