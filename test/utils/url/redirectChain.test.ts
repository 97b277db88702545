import { addCommitToChain, MAX_CLIENT_REDIRECT_DELAY_MS } from '../../../src/utils/url/redirectChain';

const TICKET_URL = 'https://a.example/issues/7';
const LOGIN_URL = 'https://a.example/login';
const NEXT_URL = 'https://b.example/';

/** Returns the requested URL after a commit that follows a redirect from the ticket to the sign-in page. */
function getUrlAfterCommit(commitFields, delayMs = 0) {
    const chain = { requestedUrl: TICKET_URL, committedUrl: LOGIN_URL, committedAt: 0 };
    const commit = {
        url: NEXT_URL,
        requestedUrl: NEXT_URL,
        initiator: 'user',
        isFormSubmission: false,
        ...commitFields,
    };
    return addCommitToChain(chain, commit, delayMs).requestedUrl;
}

describe('addCommitToChain', () => {
    it.each([
        ['a script redirect', { initiator: 'page' }],
        ['a form that the page submits', { initiator: 'page', isFormSubmission: true }],
        ['a reload', { initiator: 'app', url: LOGIN_URL, requestedUrl: LOGIN_URL }],
        ['a rejected password', { url: LOGIN_URL, requestedUrl: LOGIN_URL, isFormSubmission: true }],
        ['a tap that leads to an identity provider', { url: 'https://b.example/start?client_id=a' }],
    ])('keeps the requested URL across %s', (_name, commitFields) => {
        expect(getUrlAfterCommit(commitFields)).toBe(TICKET_URL);
    });

    it.each([
        ['a tapped link', {}],
        ['a form that the user submits', { requestedUrl: LOGIN_URL, isFormSubmission: true }],
        ['a sign-out link', { requestedUrl: 'https://a.example/users/sign_out' }],
    ])('takes the committed URL after %s', (_name, commitFields) => {
        expect(getUrlAfterCommit(commitFields)).toBe(NEXT_URL);
    });

    it('takes the committed URL when the page navigates after MAX_CLIENT_REDIRECT_DELAY_MS', () => {
        expect(getUrlAfterCommit({ initiator: 'page' }, MAX_CLIENT_REDIRECT_DELAY_MS + 1)).toBe(NEXT_URL);
    });
});
