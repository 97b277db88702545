// `npm run sites`: serves the real sites until the process is interrupted.
import type { TestLogin } from '../testSite/testLogins';
import { SINGLE_SIGN_ON_LOGINS, SITE_LOGINS } from './realSiteLogins';
import { startRealSites } from './startRealSites';

function formatLogins(logins: TestLogin[]): string {
    return logins.map(({ username, password }) => `${username} / ${password}`).join(', ');
}

async function serveRealSites(): Promise<void> {
    const interruption = new Promise(resolve => {
        ['SIGHUP', 'SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, resolve));
    });
    const sites = await startRealSites();
    console.log(`Gitea:             ${sites.giteaUrl}`);
    console.log(`Django's admin:    ${sites.djangoUrl}`);
    console.log(`  Logins:          ${formatLogins(SITE_LOGINS)}`);
    console.log(`Identity provider: ${sites.identityProviderUrl} (Gitea's "Sign in with SSO")`);
    console.log(`  Logins:          ${formatLogins(SINGLE_SIGN_ON_LOGINS)}`);

    await interruption;
    await sites.stop();
}

serveRealSites().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
