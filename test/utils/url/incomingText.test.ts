import { MAX_URL_LENGTH } from '../../../src/constants/pageLimits';
import { parseIncomingText } from '../../../src/utils/url/incomingText';

const LINK_URL = 'https://a.example/x?y=1%262&z=3#top';

describe('parseIncomingText', () => {
    it.each([
        `atoll://open?url=${encodeURIComponent(LINK_URL)}`,
        `ATOLL://open/?url=${LINK_URL}`,
        `atoll://open?space=Work&url=${encodeURIComponent(LINK_URL)}&private=1`,
    ])('reads only the link from %s', text => {
        expect(parseIncomingText(text)).toEqual({ kind: 'openLink', url: LINK_URL });
    });

    it.each([
        'atoll://open',
        'atoll://open?url=%E0',
        'atoll://open?url=javascript:alert(1)',
        'atoll://open?url=file:///notes.txt',
        'atoll://open?url=atoll://space/1',
        `atoll://other?url=${LINK_URL}`,
    ])('refuses %s', text => {
        expect(parseIncomingText(text)).toBeNull();
    });

    it('refuses a link longer than MAX_URL_LENGTH', () => {
        expect(parseIncomingText(`atoll://open?url=https://a.example/${'x'.repeat(MAX_URL_LENGTH)}`)).toBeNull();
    });
});
