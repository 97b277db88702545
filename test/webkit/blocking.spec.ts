import { expect } from '@playwright/test';
import { encodeRules, readBlocklist } from './support/blockingRules';
import { test } from './support/webkitTest';

function addRuleList(view, rulesJson) {
    return view.runCommand('addRuleList', test.info().outputPath('ruleLists'), rulesJson);
}

/** Loads a page on `pageHost` with one image from each of `imageHosts`, and returns the hosts that got the request. */
async function listReachedHosts({ view, site }, pageHost, imageHosts) {
    const pageUrl = `http://${pageHost}/`;
    site.setResponse(pageUrl, imageHosts.map(host => `<img src="http://${host}/image">`).join(''));
    await view.loadUrl(pageUrl);
    return imageHosts.filter(host => site.requestedUrls.includes(`http://${host}/image`));
}

for (const listName of ['ads', 'trackers']) {
    const listedHosts = readBlocklist(listName);
    const imageHosts = [listedHosts[0], listedHosts.at(-1), 'unlisted.test'];

    test(`requests the hosts of ${listName}.txt when no rule list is added`, async ({ view, site }) => {
        expect(await listReachedHosts({ view, site }, 'site.test', imageHosts)).toEqual(imageHosts);
    });

    test(`compiles ${listName}.txt and blocks its hosts`, async ({ view, site }) => {
        await addRuleList(view, encodeRules(listedHosts, readBlocklist('exceptions')));

        expect(await listReachedHosts({ view, site }, 'site.test', imageHosts)).toEqual(['unlisted.test']);
    });
}

for (const [behavior, pageHost, imageHost, isBlocked] of [
    ['blocks a subdomain of a listed host', 'site.test', 'cdn.ads.test', true],
    ['blocks a listed host on any port', 'site.test', 'ads.test:8080', true],
    ['allows a host that only ends with a listed name', 'site.test', 'roads.test', false],
    ['allows a host that only starts with a listed name', 'site.test', 'ads.test.example', false],
    ['allows a listed host on its own site', 'www.ads.test', 'cdn.ads.test', false],
    ['allows a listed host on the site of an exception', 'shop.test', 'ads.test', false],
    ["allows a listed host on a subdomain of an exception's site", 'www.shop.test', 'ads.test', false],
    ["blocks a listed host on a site that only ends with an exception's", 'workshop.test', 'ads.test', true],
]) {
    test(behavior, async ({ view, site }) => {
        await addRuleList(view, encodeRules(['ads.test'], ['shop.test ads.test']));

        expect(await listReachedHosts({ view, site }, pageHost, [imageHost])).toEqual(isBlocked ? [] : [imageHost]);
    });
}
