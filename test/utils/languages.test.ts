import { chooseTargetLanguage, formatLanguageName, isSameLanguage } from '../../src/utils/languages';

it.each([
    ['es', 'Spanish'],
    ['en-GB', 'English (GB)'],
    ['zh-Hans', 'Chinese, Simplified'],
    ['zh-TW', 'Chinese, Traditional (TW)'],
    ['tlh', 'tlh'],
])('formatLanguageName formats %s as %s', (tag, expectedName) => {
    expect(formatLanguageName(tag)).toBe(expectedName);
});

it.each([
    ['en', 'en-GB', true],
    ['zh-TW', 'zh-Hant', true],
    ['zh', 'zh-TW', false],
    ['es', 'et', false],
])('isSameLanguage(%s, %s) is %s', (firstTag, secondTag, expected) => {
    expect(isSameLanguage(firstTag, secondTag)).toBe(expected);
});

it.each([
    ['en-GB', 'en-GB'],
    ['de-AT', 'de'],
    ['zh-Hant-HK', 'zh-TW'],
    ['is-IS', 'en'],
])('chooseTargetLanguage maps the locale %s to %s', (locale, expectedLanguage) => {
    expect(chooseTargetLanguage(['de', 'en', 'en-GB', 'zh', 'zh-TW'], locale)).toBe(expectedLanguage);
});
