import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeLocaleSettings = {
    languageTag: string;
    uses24HourClock: boolean;
};

export interface Spec extends TurboModule {
    getLocaleSettings(): NativeLocaleSettings;
    /** Starts both emitters if necessary, and emits the current fold. */
    startMonitoring(): void;
    /** Emits `{ fold: Fold | null }`. */
    readonly onFoldChanged: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
    /** `AppState` reports memory warnings on iOS only; this covers both platforms. */
    readonly onMemoryWarning: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceMonitor');
