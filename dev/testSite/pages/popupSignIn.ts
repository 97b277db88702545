import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';
import { getOrigins } from '../origins';
import { findSubmittedLogin, renderSignInForm, setSession } from '../session';
import { TEST_LOGINS } from '../testLogins';

const PROVIDER_TITLE = 'Identity provider';

/** The identity provider is on the second origin, and returns the username through `window.opener`. */
export function registerPopupSignInPages(site: FastifyInstance): void {
    site.get('/popup-sign-in', (request, reply) => {
        const { secondOrigin } = getOrigins(request);
        const body = `
            <button onclick="window.open('${secondOrigin}/provider', 'provider', 'width=480,height=640')">
                Sign in with a pop-up
            </button>
            <script>
                addEventListener('message', event => {
                    if (event.origin === '${secondOrigin}') {
                        location.href = '/popup-sign-in/callback?username=' + event.data;
                    }
                });
            </script>`;
        return sendPage(reply, { title: 'Pop-up sign-in', body });
    });
    site.get<{ Querystring: { username?: string } }>('/popup-sign-in/callback', (request, reply) => {
        const login = TEST_LOGINS.find(({ username }) => username === request.query.username);
        return setSession(reply, login).redirect('/', 303);
    });

    site.get('/provider', (_request, reply) =>
        sendPage(reply, { title: PROVIDER_TITLE, body: renderSignInForm(false) }),
    );
    site.post('/provider', (request, reply) => {
        const login = findSubmittedLogin(request);
        if (!login) {
            return sendPage(reply.code(403), { title: PROVIDER_TITLE, body: renderSignInForm(true) });
        }
        const body = `
            <script>
                window.opener.postMessage('${login.username}', '${getOrigins(request).siteOrigin}');
                window.close();
            </script>`;
        return sendPage(reply, { title: PROVIDER_TITLE, body });
    });
}
