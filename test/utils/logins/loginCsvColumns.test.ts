import { assignColumnRole, detectColumns } from '../../../src/utils/logins/loginCsvColumns';
import { classifyHeader } from '../../../src/utils/logins/loginCsvHeaders';
import { readCsvTable } from '../../../src/utils/logins/loginCsvTable';

describe('classifyHeader', () => {
    it.each([
        ['url', ['Login URL', 'Web Address', 'WEBSITE', 'Password URL', 'hostname', 'Website (required)']],
        ['username', ['User ID', 'Login', 'login_username', 'Sign-in name', 'userName2']],
        ['secondUsername', ['Email', 'E-mail Address']],
        ['password', ['Pwd', 'Login Password', 'Email Password', 'rootpassword']],
        ['totp', ['OTPAuth', 'login_totp', 'otpUrl', '2FA Secret', 'One-time password']],
        ['note', ['Notes', 'extra', 'Secure Note']],
        ['title', ['name', 'Site Name', 'Password Name']],
        ['ignored', ['MatchUrl', 'timePasswordChanged', 'Password Hint', 'cardholdername']],
    ])('recognizes the headers of a %s column', (expectedRole, headers) => {
        expect(headers.map(classifyHeader)).toEqual(headers.map(() => expectedRole));
    });
});

describe('detectColumns', () => {
    it.each([
        [
            'a row has both a user ID and an email',
            'Email,User ID,URL,Password\nada@a.com,ada,a.com,pw',
            ['secondUsername', 'username', 'url', 'password'],
        ],
        [
            'a row has two passwords',
            'URL,User,Old Password,Password\na.com,ada,old,pw',
            ['url', 'username', 'ignored', 'password'],
        ],
        ['no header names a username', 'URL,Who,Password\na.com,ada,pw', ['url', 'ignored', 'password']],
        ['there is no header', 'a.com,https://a.com/,user,password', ['ignored', 'url', 'ignored', 'ignored']],
    ])('asks the user when %s', (_case, text, roles) => {
        expect(detectColumns(readCsvTable(text))).toEqual({ roles, isUncertain: true });
    });

    it('does not ask when each row has only one of a username and an email', () => {
        const table = readCsvTable('url,email,username,password\na.com,ada@a.com,,pw\nb.com,,bob,pw');

        expect(detectColumns(table).isUncertain).toBe(false);
    });
});

describe('assignColumnRole', () => {
    it('moves the password role instead of sharing it', () => {
        expect(assignColumnRole(['url', 'ignored', 'password'], 1, 'password')).toEqual(['url', 'password', 'ignored']);
    });
});
