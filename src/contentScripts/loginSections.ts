import { findOwnerForm, isTextInput, normalizeWords, readAttributeWords, readButtonLabel } from './loginDom';
import { type DescribedInput, describeInput } from './loginInputKinds';
import {
    ACCOUNT_STEP_PATTERN,
    SIDE_ACTION_PATTERN,
    SIGN_IN_PATTERN,
    SIGN_UP_PATTERN,
    SUBMIT_PATTERN,
} from './loginVocabulary';

export type FormPurpose = 'signIn' | 'signUp';

/** Inputs that are submitted together. One `<form>`, or the controls outside any form, can hold several sections. */
export interface FormSection {
    form: HTMLFormElement | null;
    inputs: DescribedInput[];
    /** The buttons that may submit the inputs. */
    buttons: Element[];
    /** The inputs before the first of `buttons`. A page may render later steps of a sign-in after it. */
    firstStepInputs: DescribedInput[];
}

const FORM_HINT_ATTRIBUTES = ['id', 'name', 'aria-label', 'action', 'class'];

function hasSubmitType(button: Element): boolean {
    return button.getAttribute('type') === 'submit';
}

export function isSubmitLabel(label: string): boolean {
    const patterns = [SIGN_IN_PATTERN, SIGN_UP_PATTERN, ACCOUNT_STEP_PATTERN, SUBMIT_PATTERN];
    return !SIDE_ACTION_PATTERN.test(label) && patterns.some(pattern => pattern.test(label));
}

/** Groups `controls` by owner form. The key of the controls outside any form is null. */
export function groupControlsByForm(controls: Element[]): Map<HTMLFormElement | null, Element[]> {
    const controlsByForm = new Map<HTMLFormElement | null, Element[]>();
    for (const control of controls) {
        const form = findOwnerForm(control);
        const formControls = controlsByForm.get(form) ?? [];
        formControls.push(control);
        controlsByForm.set(form, formControls);
    }
    return controlsByForm;
}

function hasPassword(section: FormSection): boolean {
    return section.inputs.some(input => input.kind === 'password');
}

function addInput(section: FormSection, input: DescribedInput): void {
    // Buttons above a password, or after nothing but a search box, belong to another part of the page.
    if (input.kind === 'password' || section.inputs.every(({ kind }) => kind === 'unrelated')) {
        section.buttons = [];
    }
    section.inputs.push(input);
    if (section.buttons.length === 0) {
        section.firstStepInputs.push(input);
    }
}

/** Splits the controls of one form. A section ends with the submit buttons that follow a password. */
export function splitIntoSections(form: HTMLFormElement | null, controls: Element[]): FormSection[] {
    let section: FormSection = { form, inputs: [], buttons: [], firstStepInputs: [] };
    const sections = [section];
    for (const control of controls) {
        if (isTextInput(control)) {
            if (section.buttons.length > 0 && hasPassword(section)) {
                section = { form, inputs: [], buttons: [], firstStepInputs: [] };
                sections.push(section);
            }
            addInput(section, describeInput(control));
        } else if (hasSubmitType(control) || isSubmitLabel(readButtonLabel(control))) {
            section.buttons.push(control);
        }
    }
    return sections;
}

function readFirstHeading(root: ParentNode): string {
    return normalizeWords(root.querySelector('h1, h2, h3, legend')?.textContent);
}

/** Returns the texts that say what a section is for, most reliable first: its buttons, then its form's own. */
export function readSectionHints({ form, buttons }: FormSection): string[] {
    const buttonLabels = [...buttons.filter(hasSubmitType), ...buttons].map(readButtonLabel);
    if (!form) {
        return buttonLabels;
    }
    return [...buttonLabels, readFirstHeading(form), ...readAttributeWords(form, FORM_HINT_ATTRIBUTES)];
}

/** Returns the page's first heading, title and path, as words. */
export function readPageHints(document: Document): string[] {
    return [readFirstHeading(document), normalizeWords(document.title), normalizeWords(document.location?.pathname)];
}

/** Returns the purpose named by the first of `hints` that names exactly one. */
export function findPurpose(hints: string[]): FormPurpose | null {
    const hint = hints.find(candidate => SIGN_IN_PATTERN.test(candidate) !== SIGN_UP_PATTERN.test(candidate));
    if (hint === undefined) {
        return null;
    }
    return SIGN_IN_PATTERN.test(hint) ? 'signIn' : 'signUp';
}
