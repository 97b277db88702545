import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';
import { TEST_LOGINS } from '../testLogins';

export function registerHttpAuthPage(site: FastifyInstance): void {
    site.get('/http-auth', ({ headers }, reply) => {
        const login = TEST_LOGINS.find(
            ({ username, password }) => headers.authorization === `Basic ${btoa(`${username}:${password}`)}`,
        );
        if (login) {
            return sendPage(reply, { title: `Authenticated as ${login.username}`, body: '' });
        }
        reply.code(401).header('WWW-Authenticate', 'Basic realm="Test site"');
        return sendPage(reply, { title: 'Not authenticated', body: '' });
    });
}
