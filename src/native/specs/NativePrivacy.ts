import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** While protected, the app switcher shows no snapshot of the content. */
    setScreenProtected(isProtected: boolean): void;
    /** Android adds `IME_FLAG_NO_PERSONALIZED_LEARNING` to the app's text inputs; iOS does nothing. */
    setKeyboardPrivate(isPrivate: boolean): void;
    /** Copies `secret` to the clipboard, marked as sensitive. */
    writeSecretToClipboard(secret: string): void;
    /** Resolves the existing directory under which JavaScript and native code put every temporary file. */
    getTemporaryDirectory(): Promise<string>;
    /** Empties that directory, and deletes the photos and videos that the engine kept for uploads. */
    deleteTemporaryFiles(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Privacy');
