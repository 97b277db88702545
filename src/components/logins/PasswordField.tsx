import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { generatePassword } from '../../utils/logins/generatePassword';
import { FormField } from '../FormField';
import { IconAction } from '../IconAction';
import { VERBATIM_INPUT_PROPS } from '../inputProps';

/** With these types, Android's keyboard learns no words, and iOS's substitutes no typographic quotes or dashes. */
const REVEALED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface PasswordFieldProps extends ComponentProps<typeof FormField> {
    canGenerate?: boolean;
    onChangeText: (password: string) => void;
}

/** A masked field with buttons that generate and reveal its value. */
export function PasswordField({ canGenerate = true, ...fieldProps }: PasswordFieldProps): ReactNode {
    const [isRevealed, setIsRevealed] = useState(false);
    const insertGeneratedPassword = (): void => {
        fieldProps.onChangeText(generatePassword());
        setIsRevealed(true);
    };
    return (
        <FormField
            {...VERBATIM_INPUT_PROPS}
            {...fieldProps}
            secureTextEntry={!isRevealed}
            keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : 'default'}
            trailing={
                <>
                    {canGenerate && (
                        <IconAction
                            icon={Sparkles}
                            size={20}
                            label="Generate password"
                            onPress={insertGeneratedPassword}
                        />
                    )}
                    <IconAction
                        icon={isRevealed ? EyeOff : Eye}
                        size={20}
                        label={isRevealed ? 'Hide password' : 'Show password'}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                </>
            }
        />
    );
}
