import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * The native side of `ExternalApps`. `src/types/sharing.ts` documents each method. Each resolves false if no app
 * handles its argument, which no error message or log contains.
 */
export interface Spec extends TurboModule {
    openUrl(url: string): Promise<boolean>;
    openAppLink(url: string): Promise<boolean>;
    openFile(filePath: string, mimeType: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExternalApps');
