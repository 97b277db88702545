import { execFile, spawn } from 'node:child_process';
import { chownSync, copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { CLIENT_ID, CLIENT_SECRET } from './identityProvider';
import { SITE_LOGINS } from './realSiteLogins';
import { findSiteProgram, waitForServer, type RunningSite } from './serverProcess';

const AUTH_SOURCE_NAME = 'SSO';
export const GITEA_CALLBACK_PATH = `/user/oauth2/${AUTH_SOURCE_NAME}/callback`;

/** Gitea refuses to run as root, so root runs it as `nobody`. */
const UNPRIVILEGED_USER = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : null;

/** The program is copied because `nobody` cannot read root's cache directory. */
function createWorkDirectory(workDirectory: string, url: string): void {
    const configPath = path.join(workDirectory, 'app.ini');
    const baseConfig = readFileSync(path.join(__dirname, 'gitea.ini'), 'utf8');
    mkdirSync(workDirectory);
    copyFileSync(findSiteProgram('gitea'), path.join(workDirectory, 'gitea'));
    writeFileSync(configPath, `${baseConfig}HTTP_PORT = ${new URL(url).port}\nROOT_URL = ${url}\n`);
    if (UNPRIVILEGED_USER) {
        chownSync(workDirectory, UNPRIVILEGED_USER.uid, UNPRIVILEGED_USER.gid);
        chownSync(configPath, UNPRIVILEGED_USER.uid, UNPRIVILEGED_USER.gid);
    }
}

function listSetupCommands(issuerUrl: string): string[][] {
    const userCommands = SITE_LOGINS.map(({ username, password }) => [
        'admin',
        'user',
        'create',
        `--username=${username}`,
        `--password=${password}`,
        `--email=${username}@example.test`,
        '--must-change-password=false',
    ]);
    const authSourceCommand = [
        'admin',
        'auth',
        'add-oauth',
        `--name=${AUTH_SOURCE_NAME}`,
        '--provider=openidConnect',
        `--key=${CLIENT_ID}`,
        `--secret=${CLIENT_SECRET}`,
        `--auto-discover-url=${issuerUrl}/.well-known/openid-configuration`,
    ];
    return [['migrate'], ...userCommands, authSourceCommand];
}

/** Starts a Gitea on `url` that has `SITE_LOGINS`, and offers single sign-on through the provider at `issuerUrl`. */
export async function startGitea(workDirectory: string, url: string, issuerUrl: string): Promise<RunningSite> {
    createWorkDirectory(workDirectory, url);
    const programPath = path.join(workDirectory, 'gitea');
    const configArgument = `--config=${path.join(workDirectory, 'app.ini')}`;
    const options = { ...UNPRIVILEGED_USER, cwd: workDirectory, env: { HOME: workDirectory, PATH: process.env.PATH } };

    for (const command of listSetupCommands(issuerUrl)) {
        await promisify(execFile)(programPath, [configArgument, ...command], options);
    }
    return waitForServer(spawn(programPath, [configArgument, 'web'], options), url);
}
