import { isIntranetHost } from '../../../src/utils/url/intranetHost';
import { parseUrl } from '../../../src/utils/url/url';

function parseHostname(host: string) {
    return parseUrl(`https://${host}/`)!.hostname;
}

it.each([
    '10.0.0.1',
    '172.16.0.1',
    '172.31.255.255',
    '192.168.1.1',
    '169.254.7.7',
    '100.64.0.1',
    '127.0.0.1',
    '0xc0.168.1.1',
    '[::1]',
    '[fd12:3456::1]',
    '[FE80::1]',
    'nas',
    'dev',
    'localhost',
    'printer.local',
    'wiki.corp.internal',
    'router.home.arpa',
    'nas.lan.',
    'git.harbourworks',
])('accepts %s', host => {
    expect(isIntranetHost(parseHostname(host))).toBe(true);
});

it.each([
    '203.0.113.7',
    '172.15.0.1',
    '172.32.0.1',
    '192.169.0.1',
    '100.128.0.1',
    '010.0.0.1',
    '[2001:db8::1]',
    '[fd::1]',
    '[::1:1]',
    '[::ffff:203.0.113.7]',
    'example.com',
    'example.com.',
    'example.com..',
    'EXAMPLE。com',
    'ai.',
    'local.example.com',
    '192.168.1.1.example.com',
    'a_b-.example.com',
    'user.github.io',
    'shop.co.za',
    'shop.za',
    'shop.com.np',
    'пример.рф',
])('refuses %s', host => {
    expect(isIntranetHost(parseHostname(host))).toBe(false);
});
