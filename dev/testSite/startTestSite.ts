import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fastify } from 'fastify';
import { listenOnLoopback } from '../listenOnLoopback';
import { registerArticlePages } from './pages/article';
import { registerBlockingPages } from './pages/blocking';
import { registerDialogsPage } from './pages/dialogs';
import { registerFavicon } from './pages/favicon';
import { registerFilePages } from './pages/files';
import { registerHttpAuthPage } from './pages/httpAuth';
import { registerLinksPage } from './pages/links';
import { registerPermissionsPage } from './pages/permissions';
import { registerPopupSignInPages } from './pages/popupSignIn';
import { registerSelfSignedSite } from './pages/selfSigned';
import { registerSignInPage } from './pages/signIn';
import { registerStoragePage } from './pages/storage';

/** Resolves the site's URL. The port is kept in `dataDirectory`, because restored tabs and saved logins name it. */
export async function startTestSite(dataDirectory: string): Promise<string> {
    const site = fastify();
    site.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
        done(null, Object.fromEntries(new URLSearchParams(String(body)))),
    );
    registerArticlePages(site);
    registerBlockingPages(site);
    registerDialogsPage(site);
    registerFavicon(site);
    registerFilePages(site);
    registerHttpAuthPage(site);
    registerLinksPage(site);
    registerPermissionsPage(site);
    registerPopupSignInPages(site);
    registerSignInPage(site);
    registerStoragePage(site);
    await registerSelfSignedSite(site);
    await site.ready();

    const portFilePath = path.join(dataDirectory, 'testSitePort.txt');
    const savedPort = existsSync(portFilePath) ? Number(readFileSync(portFilePath, 'utf8')) : 0;
    const conflictHint = `Stop the preview that uses ${dataDirectory}, or set ATOLL_DEV_DATA_DIRECTORY.`;
    const port = await listenOnLoopback(site.server, savedPort, conflictHint);
    writeFileSync(portFilePath, String(port));
    return `http://localhost:${port}`;
}
