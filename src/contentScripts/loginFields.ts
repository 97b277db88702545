import type { LoginFieldRole } from '../types/loginMessages';
import { groupByKey } from '../utils/collections';
import { findCodeInputs } from './loginCodeFields';
import { findOwnerForm, indexLabels, listControls } from './loginDom';
import { isNewPassword } from './loginPasswordRoles';
import { type FormSection, splitIntoSections } from './loginSections';
import { findUsernames } from './loginUsernames';

export interface LoginField {
    element: HTMLInputElement;
    role: LoginFieldRole;
}

/** The inputs that are submitted together with one input. */
export interface LoginForm {
    fields: LoginField[];
    /** An email field other than the last username field, whose value is the one that is saved. */
    emailInput?: HTMLInputElement;
    /** Empty unless that input takes a one-time code. */
    codeInputs: HTMLInputElement[];
}

/** How many controls on each side of an input are classified with it. The rules compare them in pairs. */
const MAX_CONTROL_DISTANCE = 100;

function classifySection(section: FormSection): LoginField[] {
    const usernames = findUsernames(section);
    return section.inputs.flatMap((input): LoginField[] => {
        const { element } = input;
        if (input.kind === 'password') {
            return [{ element, role: isNewPassword(input, section) ? 'newPassword' : 'currentPassword' }];
        }
        return usernames.includes(input) ? [{ element, role: 'username' }] : [];
    });
}

/** Finds every username and password field, including hidden ones and those in open shadow roots. */
export function findLoginFields(document: Document): LoginField[] {
    const labelIndex = indexLabels(document);
    return [...groupByKey(listControls(document), findOwnerForm)]
        .flatMap(([form, controls]) => splitIntoSections(form, controls, labelIndex))
        .flatMap(classifySection);
}

/** `input` need not be a login field itself. Takes time in proportion to the size of the document. */
export function findLoginForm(input: HTMLInputElement): LoginForm {
    const form = findOwnerForm(input);
    const controls = listControls(document).filter(control => findOwnerForm(control) === form);
    const index = controls.indexOf(input);
    const nearbyControls = controls.slice(Math.max(0, index - MAX_CONTROL_DISTANCE), index + MAX_CONTROL_DISTANCE);
    const section = splitIntoSections(form, nearbyControls, indexLabels(document)).find(({ inputs }) =>
        inputs.some(({ element }) => element === input),
    );
    if (!section) {
        return { fields: [], codeInputs: [] };
    }
    const fields = classifySection(section);
    const otherInputs = section.inputs.filter(({ element }) => !fields.some(field => field.element === element));
    const usernameInput = fields.filter(({ role }) => role === 'username').at(-1)?.element;
    const emailInputs = section.inputs.filter(({ kind, isVisible }) => kind === 'email' && isVisible);
    return {
        fields,
        emailInput: emailInputs.find(({ element }) => element !== usernameInput)?.element,
        codeInputs: findCodeInputs(input, otherInputs),
    };
}

export function listInputs({ fields }: LoginForm, role: LoginFieldRole): HTMLInputElement[] {
    return fields.filter(field => field.role === role).map(field => field.element);
}
