import type { FastifyReply } from 'fastify';

/** `title` and `body` are HTML, so never pass them text from a request. */
export interface PageContent {
    title: string;
    body: string;
    language?: string;
}

const LABEL_BY_PATH = {
    '/': 'Account',
    '/popup-sign-in': 'Pop-up sign-in',
    '/storage': 'Storage',
    '/article': 'Article',
    '/links': 'Links',
    '/permissions': 'Permissions',
    '/dialogs': 'Dialogs',
    '/files': 'Files',
    '/http-auth': 'HTTP authentication',
    '/blocking': 'Blocking',
};

const STYLES = `
    body { max-width: 40rem; margin: 0 auto; padding: 16px 32px; font: 17px/1.5 Arial, sans-serif; color: #1d2329; }
    h1 { font-size: 1.6rem; line-height: 1.2; }
    a { color: #0b5cad; }
    label, input { display: block; box-sizing: border-box; width: 100%; }
    input, button, select { min-height: 44px; margin-bottom: 12px; padding: 0 14px; border-radius: 8px; font: inherit; }
    input, select { border: 1px solid #767f88; align-items: center; }
    button { border: 0; background: #0b5cad; color: #fff; }
    li { margin: 12px 0; }
    nav { display: flex; flex-wrap: wrap; gap: 12px 20px; margin-top: 24px; padding-top: 16px; border-top: 1px solid #ccd; }
    [role='alert'] { color: #b3261e; }
`;

export function sendPage(reply: FastifyReply, { title, body, language = 'en' }: PageContent): FastifyReply {
    const links = Object.entries(LABEL_BY_PATH).map(([path, label]) => `<a href="${path}">${label}</a>`);
    return reply.type('text/html; charset=utf-8').header('Cache-Control', 'no-store').send(`<!doctype html>
        <html lang="${language}">
            <head>
                <meta name="viewport" content="width=device-width, initial-scale=1">
                <title>${title}</title>
                <style>${STYLES}</style>
            </head>
            <body>
                <main><h1>${title}</h1>${body}</main>
                <nav>${links.join(' ')}</nav>
            </body>
        </html>`);
}
