import * as v from 'valibot';
import { MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '../../constants/loginLimits';
import type {
    LoginFieldFocusedMessage,
    LoginFormsShownMessage,
    LoginSignalMessage,
    LoginSubmittedMessage,
    PatternLimits,
} from '../../types/loginMessages';
import { createIntegerSchema } from '../integerSchema';

const MAX_ATTRIBUTE_LENGTH = 1_000;

const usernameSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_USERNAME_LENGTH));
const passwordSchema = v.pipe(v.string(), v.maxLength(MAX_PASSWORD_LENGTH));
const lengthSchema = v.nullable(createIntegerSchema(1));
const attributeSchema = v.fallback(v.pipe(v.string(), v.maxLength(MAX_ATTRIBUTE_LENGTH)), '');

const formSchema = v.object({
    kind: v.picklist(['signIn', 'signUp', 'passwordChange']),
    hasUsernameField: v.boolean(),
    passwordFieldName: attributeSchema,
});

export const focusSchema: v.GenericSchema<unknown, LoginFieldFocusedMessage> = v.object({
    type: v.literal('loginFieldFocused'),
    role: v.nullable(v.picklist(['username', 'currentPassword', 'newPassword'])),
    acceptsCode: v.boolean(),
    username: usernameSchema,
    constraints: v.object({
        minLength: lengthSchema,
        maxLength: lengthSchema,
        rules: attributeSchema,
        pattern: attributeSchema,
    }),
});

export const submissionSchema: v.GenericSchema<unknown, LoginSubmittedMessage> = v.object({
    type: v.literal('loginSubmitted'),
    form: formSchema,
    username: usernameSchema,
    email: usernameSchema,
    currentPassword: passwordSchema,
    newPassword: passwordSchema,
    isPasswordFilled: v.boolean(),
    prefilledPassword: v.optional(passwordSchema),
});

export const shownFormsSchema: v.GenericSchema<unknown, LoginFormsShownMessage> = v.object({
    type: v.literal('loginFormsShown'),
    forms: v.array(formSchema),
    error: v.nullable(v.picklist(['wrongPassword', 'invalidForm'])),
    isNewDocument: v.boolean(),
});

export const patternLimitsSchema: v.GenericSchema<unknown, PatternLimits> = v.object({
    length: createIntegerSchema(1),
    characters: attributeSchema,
});

export function createSignalSchema(type: LoginSignalMessage['type']): v.GenericSchema<unknown, LoginSignalMessage> {
    return v.object({ type: v.literal(type) });
}
