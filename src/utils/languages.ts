import { LANGUAGE_NAMES } from '../constants/languageNames';

const LANGUAGE_TAG = /^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i;
const TRADITIONAL_CHINESE = /^zh-(hant|hk|mo|tw)\b/i;

export function isLanguageTag(text: string): boolean {
    return LANGUAGE_TAG.test(text);
}

/** Reduces a BCP 47 tag to its written language: `en-GB` to `en`, and `zh-TW` to `zh-Hant`. */
function getWrittenLanguage(tag: string): string {
    return TRADITIONAL_CHINESE.test(tag) ? 'zh-Hant' : tag.split('-', 1)[0].toLowerCase();
}

export function isSameLanguage(firstTag: string, secondTag: string): boolean {
    return getWrittenLanguage(firstTag) === getWrittenLanguage(secondTag);
}

/** Returns the English name with any region, as in "English (GB)", or `tag` itself for an unknown language. */
export function formatLanguageName(tag: string): string {
    const name = LANGUAGE_NAMES[getWrittenLanguage(tag)];
    const region = /-([a-z]{2}|\d{3})\b/i.exec(tag)?.[1];
    if (!name) {
        return tag;
    }
    return region ? `${name} (${region.toUpperCase()})` : name;
}

/** Returns the element of `languages` that is closest to `locale`, or English if none is. */
export function chooseTargetLanguage(languages: readonly string[], locale: string): string {
    const findMatch = (tag: string): string | undefined =>
        languages.find(language => language === tag) ?? languages.find(language => isSameLanguage(language, tag));
    return findMatch(locale) ?? findMatch('en') ?? languages[0] ?? 'en';
}
