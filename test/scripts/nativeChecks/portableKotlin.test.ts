import { listPortableFiles } from '../../../scripts/nativeChecks/portableKotlin';

const PLATFORM_SOURCE = 'package app.atoll.browser.view\nimport android.view.View\nclass PageView : View()';
const PORTABLE_SOURCE = 'package app.atoll.browser.util\nfun getHost(url: String) = url';

function isPortable(packageSuffix: string, code: string) {
    const sourceByPath = new Map([
        ['PageView.kt', PLATFORM_SOURCE],
        ['Session.kt', 'package app.atoll.browser.view\nclass Session(val view: PageView)'],
        ['Urls.kt', PORTABLE_SOURCE],
        ['Subject.kt', `package app.atoll.browser.${packageSuffix}\n${code}`],
    ]);
    return listPortableFiles(sourceByPath).includes('Subject.kt');
}

describe('listPortableFiles', () => {
    it.each([
        ['imports the JDK', 'engine', 'import java.io.File'],
        ['imports a portable file', 'engine', 'import app.atoll.browser.util.getHost'],
        ['names a platform class in a comment only', 'view', '/** See [PageView]. */\nclass Rules'],
    ])('includes a file that %s', (_, packageSuffix, code) => {
        expect(isPortable(packageSuffix, code)).toBe(true);
    });

    it.each([
        ['imports Android', 'engine', 'import android.os.Bundle'],
        ['imports a generated class', 'engine', 'import app.atoll.browser.R'],
        ['uses a platform class of its own package', 'view', 'val view = PageView()'],
        ['reaches Android through two files', 'engine', 'import app.atoll.browser.view.Session'],
    ])('excludes a file that %s', (_, packageSuffix, code) => {
        expect(isPortable(packageSuffix, code)).toBe(false);
    });
});
