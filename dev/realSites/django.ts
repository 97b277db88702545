import { spawn } from 'node:child_process';
import path from 'node:path';
import { SITE_LOGINS } from './realSiteLogins';
import { findFreePort, findSiteProgram, waitForServer, type RunningSite } from './serverProcess';

/** Starts Django's admin with each of `SITE_LOGINS` as a superuser. */
export async function startDjango(databasePath: string): Promise<RunningSite> {
    const port = await findFreePort();
    const scriptPath = path.join(__dirname, 'django_site.py');
    const child = spawn(findSiteProgram('python'), [
        scriptPath,
        databasePath,
        String(port),
        JSON.stringify(SITE_LOGINS),
    ]);
    return waitForServer(child, `http://django.localhost:${port}`);
}
