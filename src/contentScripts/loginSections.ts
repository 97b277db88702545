import { isTextInput, type LabelIndex, normalizeWords, readAttributeWords, readButtonLabel } from './loginDom';
import { type DescribedInput, describeInput, type InputKind } from './loginInputKinds';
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

function isSecret({ kind }: DescribedInput): boolean {
    return kind === 'password' || kind === 'pin';
}

function addInput(section: FormSection, input: DescribedInput): void {
    // Buttons above a password, or after nothing but a search box, belong to another part of the page.
    if (isSecret(input) || section.inputs.every(({ kind }) => kind === 'unrelated')) {
        section.buttons = [];
    }
    section.inputs.push(input);
    if (section.buttons.length === 0) {
        section.firstStepInputs.push(input);
    }
}

/** A PIN is the password of a form that names an account and has no other. Elsewhere it is a second factor or a card's. */
function resolvePins(section: FormSection): void {
    const hasKind = (...kinds: InputKind[]): boolean =>
        section.inputs.some(({ kind, element }) => kinds.includes(kind) && element.matches(':read-write'));
    const pins = section.inputs.filter(({ kind }) => kind === 'pin');
    const isPassword =
        pins.length > 0 &&
        !hasKind('password') &&
        (hasKind('username') ||
            (hasKind('email', 'phone', 'unknown') && findPurpose(readSectionHints(section)) !== null));
    for (const pin of pins) {
        pin.kind = isPassword ? 'password' : 'unrelated';
    }
}

/** Splits the controls of one form. A section ends with the submit buttons that follow a password. */
export function splitIntoSections(
    form: HTMLFormElement | null,
    controls: Element[],
    labelIndex: LabelIndex,
): FormSection[] {
    let section: FormSection = { form, inputs: [], buttons: [], firstStepInputs: [] };
    const sections = [section];
    for (const control of controls) {
        if (isTextInput(control)) {
            if (section.buttons.length > 0 && section.inputs.some(isSecret)) {
                section = { form, inputs: [], buttons: [], firstStepInputs: [] };
                sections.push(section);
            }
            addInput(section, describeInput(control, labelIndex));
        } else if (hasSubmitType(control) || isSubmitLabel(readButtonLabel(control))) {
            section.buttons.push(control);
        }
    }
    sections.forEach(resolvePins);
    return sections;
}

/** Lists the inputs that are shown or hidden along with `input`, which leaves out decoys and other steps. */
export function listPeers(input: DescribedInput, section: FormSection): DescribedInput[] {
    return section.inputs.filter(peer => peer.isVisible === input.isVisible);
}

export function findPeer(input: DescribedInput, section: FormSection, offset: number): DescribedInput | undefined {
    const peers = listPeers(input, section);
    return peers[peers.indexOf(input) + offset];
}

function readFirstHeading(root: ParentNode): string {
    return normalizeWords(root.querySelector('h1, h2, h3, legend')?.textContent);
}

/** Those with `type=submit` come first. */
export function readButtonLabels({ buttons }: FormSection): string[] {
    return [...buttons.filter(hasSubmitType), ...buttons].map(readButtonLabel);
}

export function readFormHints({ form }: FormSection): string[] {
    return form ? [readFirstHeading(form), ...readAttributeWords(form, FORM_HINT_ATTRIBUTES)] : [];
}

/** Returns the texts that say what a section is for, most reliable first. */
export function readSectionHints(section: FormSection): string[] {
    return [...readButtonLabels(section), ...readFormHints(section)];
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
