import { type DescribedInput, matchesAny } from './loginInputKinds';
import { CODE_PATTERN, ONE_TIME_CODE_PATTERN, OTHER_CODE_PATTERN } from './loginVocabulary';

/** A time-based code has six to eight digits. */
const MIN_CODE_LENGTH = 6;
const MAX_CODE_LENGTH = 8;

/** In CSS pixels. Some pages limit a box to one digit by script, not by `maxlength`. */
const MAX_DIGIT_BOX_WIDTH = 72;

function isDigitBox({ element }: DescribedInput): boolean {
    return element.maxLength === 1 || element.offsetWidth <= MAX_DIGIT_BOX_WIDTH;
}

function isCodeField({ element, hints, autocomplete }: DescribedInput): boolean {
    const isTooShort = element.maxLength > 0 && element.maxLength < MIN_CODE_LENGTH;
    const isNamedCode = matchesAny(hints, CODE_PATTERN) && !matchesAny(hints, OTHER_CODE_PATTERN);
    return !isTooShort && (isNamedCode || matchesAny([...hints, autocomplete], ONE_TIME_CODE_PATTERN));
}

/** Returns the inputs that take a one-time code with `element`: itself, its row of single-digit boxes, or none. */
export function findCodeInputs(element: HTMLInputElement, sectionInputs: DescribedInput[]): HTMLInputElement[] {
    const boxes = sectionInputs.filter(input => input.isVisible && isDigitBox(input)).map(input => input.element);
    if (boxes.includes(element) && boxes.length >= MIN_CODE_LENGTH && boxes.length <= MAX_CODE_LENGTH) {
        return boxes;
    }
    return sectionInputs.some(input => input.element === element && isCodeField(input)) ? [element] : [];
}
