import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';
import { findSessionLogin, findSubmittedLogin, renderSignInForm, setSession } from '../session';

const SIGN_OUT_FORM = '<form method="post" action="/sign-out"><button>Sign out</button></form>';

export function registerSignInPage(site: FastifyInstance): void {
    site.get('/', (request, reply) => {
        const login = findSessionLogin(request);
        return login
            ? sendPage(reply, { title: `Signed in as ${login.username}`, body: SIGN_OUT_FORM })
            : sendPage(reply, { title: 'Sign in', body: renderSignInForm(false) });
    });
    site.post('/', (request, reply) => {
        const login = findSubmittedLogin(request);
        return login
            ? setSession(reply, login).redirect('/', 303)
            : sendPage(reply.code(403), { title: 'Sign in', body: renderSignInForm(true) });
    });
    site.post('/sign-out', (_request, reply) => setSession(reply, undefined).redirect('/', 303));
}
