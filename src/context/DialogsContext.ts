import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactNode } from 'react';

export interface ConfirmationOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export interface TextRequestOptions {
    title: string;
    fieldLabel: string;
    confirmLabel: string;
    initialText?: string;
    /** Uses the URL keyboard, without autocorrection. */
    isAddress?: boolean;
    /** Uses the email keyboard, without autocorrection. */
    isUsername?: boolean;
    /** Returns the user-facing error for `text`, or null if it is valid. */
    validateText?: (text: string) => string | null;
}

export interface MenuItem {
    label: string;
    icon?: LucideIcon;
    description?: string;
    isDestructive?: boolean;
    /** When given, the item is a radio button. */
    isChecked?: boolean;
    /** Runs after the menu has closed. */
    onPress: () => unknown;
}

export interface MenuOptions {
    title: string;
    subtitle?: string;
    items: MenuItem[];
}

/** Dialogs over the current screen, one at a time. */
export interface Dialogs {
    askConfirmation(options: ConfirmationOptions): Promise<boolean>;
    /** Resolves null if the user cancels. */
    askForText(options: TextRequestOptions): Promise<string | null>;
    showMenu(options: MenuOptions): void;
    /** For an `AlertDialog` with content of its own. */
    showDialog(renderDialog: (closeDialog: () => void) => ReactNode): void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
    const dialogs = useContext(DialogsContext);
    if (!dialogs) {
        throw new Error('useDialogs was called outside DialogsContext');
    }
    return dialogs;
}
