import type { HostInstance } from 'react-native';
import type { DevicePermissionKind } from './pageRequests';
import type { Unsubscribe } from './subscription';

export type AuthenticationResult = 'authenticated' | 'cancelled' | 'passcodeNotSet' | 'failed';

export interface DeviceAuthenticator {
    /** Shows the system's biometric or passcode prompt, with `reason` as its user-facing text. */
    authenticateUser(reason: string): Promise<AuthenticationResult>;
}

/** The operating system's permissions for the app as a whole. */
export interface SystemPermissions {
    /** Resolves true if the permission is granted, prompting the user where the system still allows that. */
    requestPermission(kind: DevicePermissionKind): Promise<boolean>;
    openSystemSettings(): Promise<void>;
}

/** `inactive` occurs on iOS only, under a system prompt or in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
    getState(): LifecycleState;
    subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
    subscribeToMemoryWarnings(listener: () => void): Unsubscribe;
}

export interface Connectivity {
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ScreenPrivacy {
    /** While protected, the app switcher shows no snapshot of the app's content. */
    setProtected(isProtected: boolean): void;
    /** While private, Android's keyboard learns nothing from the app's own text fields. */
    setKeyboardPrivate(isPrivate: boolean): void;
}

export interface ScreenReader {
    /** Calls `listener` with the current value and at each change. */
    subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
    /** Speaks `message` after the current speech. */
    announceMessage(message: string): void;
    moveFocus(view: HostInstance): void;
}

export interface LocaleSettings {
    /** The locale of the device's formats in BCP 47, such as `en-GB`. */
    languageTag: string;
    uses24HourClock: boolean;
}

export interface DeviceLocale {
    getSettings(): LocaleSettings;
}

export type HapticKind = 'selection' | 'impact';

export interface Haptics {
    playFeedback(kind: HapticKind): void;
}

/** A rectangle in dp, relative to the window. */
export interface Rect {
    x: number;
    y: number;
    width: number;
    height: number;
}

/** A fold or hinge that separates the window in two. A vertical one has a left and a right side. */
export interface Fold {
    /** `book` is half opened; `flat` is fully opened with a physical gap between two displays. */
    posture: 'book' | 'flat';
    orientation: 'vertical' | 'horizontal';
    bounds: Rect;
}

export interface FoldMonitor {
    /** Calls `listener` with the current value and at each change; null when nothing separates the window. */
    subscribe(listener: (fold: Fold | null) => void): Unsubscribe;
}
