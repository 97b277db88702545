import fc from 'fast-check';
import { parseLoginOrigin } from '../../../src/utils/logins/loginOrigin';
import { getHttpOrigin } from '../../../src/utils/url/url';

describe('parseLoginOrigin', () => {
    it.each([
        ['HTTPS://Example.com:443/login?next=1', 'https://example.com'],
        ['http://example.com:8080', 'http://example.com:8080'],
        [' example.com/login ', 'https://example.com'],
        ['192.168.1.1', 'http://192.168.1.1'],
        ['https://192.168.1.1', 'https://192.168.1.1'],
        ['192.168.1.1:443', 'https://192.168.1.1'],
        ['[::1]:3000', 'http://[::1]:3000'],
        ['printer.local', 'http://printer.local'],
        ['example.com:8443', 'https://example.com:8443'],
        ['router:8080', 'http://router:8080'],
        ['bücher.de', 'https://xn--bcher-kva.de'],
        ['https://a.example\\@b.example/', 'https://a.example'],
    ])('reads %s as %s', (address, expectedOrigin) => {
        expect(parseLoginOrigin(address)).toBe(expectedOrigin);
    });

    it('agrees with the URL parser on any ASCII host', () => {
        const hosts = fc.string({ unit: fc.constantFrom('a', 'Z', '0', '0x', '.', '-', 'xn--', '.com', ':443') });

        fc.assert(
            fc.property(hosts, host => {
                expect(parseLoginOrigin(`https://${host}`)).toBe(getHttpOrigin(`https://${host}`));
            }),
            { numRuns: 2_000 },
        );
    });

    it.each(['', 'http://', 'My bank', 'none', '1.2', 'ada@example.com', 'ftp://example.com', 'mailto:a.b'])(
        'returns null for "%s"',
        address => {
            expect(parseLoginOrigin(address)).toBeNull();
        },
    );
});
