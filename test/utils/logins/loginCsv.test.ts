import fc from 'fast-check';
import { formatLoginCsv } from '../../../src/utils/logins/loginCsv';
import { validateLoginRecords } from '../../../src/utils/logins/loginRecords';
import { parseCsvRecords } from '../../fixtures/loginImport';
import { TOTP_KEY, TOTP_URI } from '../../fixtures/secrets';

const ADA = { origin: 'https://mail.example.com', username: 'ada', password: 'pw-1' };
const HEADER = 'url,username,password';
const ROW = 'https://mail.example.com/login,ada,pw-1';

const parseLoginCsv = async text => validateLoginRecords(parseCsvRecords(text));
const parseLogins = async text => (await parseLoginCsv(text)).logins;
const parseOrigins = async text => (await parseLogins(text)).map(login => login.origin);

describe('reading a CSV file', () => {
    it.each([
        ['Chrome and Edge', 'name,url,username,password,note', 'Mail,URL,ada,pw-1,'],
        ['Firefox', '"url","username","password","httpRealm","formActionOrigin"', '"URL","ada","pw-1",,""'],
        ['Safari', 'Title,URL,Username,Password,Notes,OTPAuth', 'Mail,URL,ada,pw-1,,'],
        ['Bitwarden', 'type,name,login_uri,login_username,login_password,login_totp', 'login,Mail,URL,ada,pw-1,'],
        ['1Password', 'Title,Url,Username,Password,OTPAuth,Favorite', 'Mail,URL,ada,pw-1,,false'],
        ['LastPass', 'url,username,password,totp,extra,name,grouping,fav', 'URL,ada,pw-1,,,Mail,,0'],
        ['KeePass', '"Account","Login Name","Password","Web Site","Comments"', '"Mail","ada","pw-1","URL",""'],
        ['KeePassXC', '"Group","Title","Username","Password","URL"', '"Root","Mail","ada","pw-1","URL"'],
        ['Dashlane', 'username,username2,username3,title,password,note,url', 'ada,other,,Mail,pw-1,,URL'],
        ['NordPass', 'name,url,additional_urls,username,password,email', 'Mail,URL,,ada,pw-1,'],
        ['Proton Pass', 'type,name,url,email,username,password', 'login,Mail,URL,ada,,pw-1'],
        ['RoboForm', 'Name,Url,MatchUrl,Login,Pwd,Note,Folder,RfFieldsV2', 'Mail,URL,https://b.org,ada,pw-1,,/Work,'],
        ['a spreadsheet', 'Email,User ID,Web Address,Login Password', ',ada,URL,pw-1'],
    ])('reads the columns of %s', async (_exporter, header, row) => {
        expect(await parseLogins(`${header}\n${row.replace('URL', ADA.origin)}\n`)).toMatchObject([ADA]);
    });

    it.each([
        ['a BOM', `\uFEFF"url",username,password\n${ROW}`],
        ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
        ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
        ['semicolons between pairs', `Title;Field;Value\nMail;URL;${ADA.origin};User;ada;Password;pw-1`],
        ['a full-width header', `url,ｕｓｅｒ,password\n${ROW}`],
        ['a space after every comma', `${HEADER}\n${ROW}`.replaceAll(',', ', ')],
        ['spaces in the header only', `URL, User Name, PASSWORD\n${ROW}`],
        ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
        ['CR', `${HEADER}\r${ROW}\r`],
        ['mixed line endings', `${HEADER}\n${ROW}\r\n`],
        ['blank rows', `\n${HEADER}\n\n,,\n${ROW}\n  \n`],
        ['a short row', `${HEADER},note,totp\n${ROW}`],
        ['a title above the header', `My passwords; exported, today\n\n${HEADER}\n${ROW}`],
        ['a URL without a scheme', `${HEADER}\nMail.Example.com/login,ada,pw-1`],
    ])('gives the clean result for a file with %s', async (_quirk, text) => {
        expect(await parseLoginCsv(text)).toMatchObject({ logins: [ADA], skippedRows: [] });
    });

    it('decodes the backslash escapes of KeePass, including one before a closing quote', async () => {
        const row = String.raw`"Mail","ada","a\"b\\","mail.example.com",""`;

        const [login] = await parseLogins(`"Account","Login Name","Password","Web Site","Comments"\n${row}`);

        expect(login.password).toBe('a"b\\');
    });

    it.each([
        [
            'Bitwarden',
            'login_uri',
            '"https://a.example/,https://b.example,androidapp://com.example,https://a.example/x"',
        ],
        ['Proton Pass', 'url', '"https://a.example/, https://b.example/login"'],
        ['NordPass', 'additional_urls', '"[""https://a.example"",""https://b.example""]"'],
    ])('makes one login for each origin in a URL list of %s', async (_exporter, column, cell) => {
        const origins = await parseOrigins(`${column},username,password\n${cell},ada,pw-1`);

        expect(origins).toEqual(['https://a.example', 'https://b.example']);
    });

    it('does not split a single URL at a comma in its query', async () => {
        const origins = await parseOrigins(`${HEADER}\n"https://a.example/?next=x,https://b.example",ada,pw-1`);

        expect(origins).toEqual(['https://a.example']);
    });

    it.each([
        ['noPassword', 'https://a.example,ada,'],
        ['noWebAddress', ',ada,pw'],
        ['noWebAddress', 'android://hash@com.example.app/,ada,pw'],
        ['notLogin', 'http://sn,,'],
        ['malformed', 'https://a.example,ada,pass,word'],
        ['malformed', 'https://a.example,"a"da",pw'],
        ['tooLong', `https://a.example,${'a'.repeat(1_001)},pw`],
        ['invalidEncoding', 'https://a.example,ada,caf\uFFFD'],
    ])('reports a skipped row with its number and the reason %s (case %#)', async (reason, row) => {
        const result = await parseLoginCsv(`Title\n${HEADER}\n\n${row}\n${ROW}`);

        expect(result).toMatchObject({ logins: [ADA], skippedRows: [{ rowNumber: 4, reasons: [reason] }] });
    });

    it('reads the note and the TOTP secret', async () => {
        const logins = await parseLogins(`${HEADER},note,totp\n${ROW},"one\r\ntwo",${TOTP_KEY}`);

        expect(logins).toMatchObject([{ note: 'one\ntwo', totpUri: TOTP_URI }]);
    });

    it.each([
        ['customFields', 'fields', 'PIN: 1234'],
        ['customFields', 'Security answer', 'Rex'],
        ['customFields', 'RfFieldsV2', '"User ID$,,,txt,ada","Pet,,,txt,Rex"'],
        ['unsupportedCode', 'totp', `steam://${TOTP_KEY}`],
        ['invalidNote', 'note', 'caf\uFFFD'],
        ['invalidNote', 'note', 'x'.repeat(50_001)],
    ])('keeps the login and reports %s for the column %s (case %#)', async (reason, header, cell) => {
        const result = await parseLoginCsv(`${HEADER},${header}\n${ROW},${cell}`);

        expect(result).toMatchObject({ logins: [ADA], partialRows: [{ rowNumber: 2, reasons: [reason] }] });
    });

    it.each([
        ['folder,favorite,guid,timePasswordChanged', 'Work,1,{2a5d},1743265493999'],
        ['RfFieldsV2', '"User ID$,,,txt,ada","Password$,,,pwd,pw-1"'],
    ])('reports nothing for the columns %s, which hold no further secret', async (headers, cells) => {
        const result = await parseLoginCsv(`${HEADER},${headers}\n${ROW},${cells}`);

        expect(result).toMatchObject({ logins: [ADA], partialRows: [] });
    });

    it("reads Enpass's pairs of label and value in any order", async () => {
        const logins = await parseLogins(`"Title","Field","Value","Field","Value",.........,"Note"
"Mail","Username","ada","Password","pw-1","URL","${ADA.origin}",""
"Shop","Website","shop.org","Email","bob@shop.org","Password","pw-2","A note",""`);

        expect(logins).toMatchObject([ADA, { username: 'bob@shop.org', password: 'pw-2', note: 'A note' }]);
    });

    it('accepts exactly 5,000 rows', async () => {
        expect(await parseLogins(`${HEADER}\n${`${ROW}\n`.repeat(5_000)}`)).toHaveLength(5_000);
    });

    it.each([
        ['more than 5,000 rows', `${HEADER}\n${`${ROW}\n`.repeat(5_001)}`],
        ['larger than 10 MB', `${HEADER}\n${'x'.repeat(10 * 1024 * 1024)}`],
        ['no header row', 'Dear Ada,\nthis is a letter.'],
        ['no logins', HEADER],
        ['more than 500 columns', `${HEADER}${',x'.repeat(500)}\n${ROW}`],
        ['no header row', ''],
        ['a space after only some', 'url, username, password, note\na.example, ada,"p,w", a note'],
        ['Row 2 has a quotation mark', `${HEADER}\nhttps://a.example,ada,"pw\n${ROW}\n`],
    ])('refuses a file with the message "%s" (case %#)', async (message, text) => {
        await expect(parseLoginCsv(text)).rejects.toThrow(message);
    });
});

describe('formatLoginCsv', () => {
    it("writes Chrome's columns, and one for the code", () => {
        expect(formatLoginCsv([ADA])).toBe(
            'name,url,username,password,note,otpauth\r\nmail.example.com,https://mail.example.com/,ada,pw-1,,\r\n',
        );
    });

    it('writes any password so that an import reads it back unchanged', async () => {
        const character = fc.constantFrom(...'a0 ,;\t"\'\\=\r\n€日', '😀');

        await fc.assert(
            fc.asyncProperty(fc.string({ unit: character, minLength: 1 }), async password => {
                const logins = [{ ...ADA, password }, ADA];
                expect(await parseLogins(formatLoginCsv(logins))).toMatchObject(logins);
            }),
        );
    });
});
