// Fills the app's rule templates as BlocklistAssets.swift does.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import ruleTemplates from '../../../assets/blocklists/webkitRules.json';

/** Returns the lines of assets/blocklists/<listName>.txt. */
export function readBlocklist(listName: string) {
    const filePath = path.resolve(__dirname, `../../../assets/blocklists/${listName}.txt`);
    return readFileSync(filePath, 'utf8').trim().split('\n');
}

function fillTemplate(template: object, host: string, site = '') {
    return JSON.stringify(template).replace('{hostPattern}', host.replaceAll('.', '[.]')).replace('{site}', site);
}

/** Returns a rule list as JSON. Each of `exceptions` has the form `<site> <host>`. */
export function encodeRules(hosts: string[], exceptions: string[] = []) {
    const blockRules = hosts.map(host => fillTemplate(ruleTemplates.block, host));
    const exceptionRules = exceptions.map(exception => {
        const [site, host] = exception.split(' ');
        return fillTemplate(ruleTemplates.exception, host, site);
    });
    return `[${[...blockRules, ...exceptionRules].join(',')}]`;
}
