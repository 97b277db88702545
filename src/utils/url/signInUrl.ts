import { extractHost } from './urlHost';

/** OAuth and OpenID Connect, SAML, OpenID 2 and WS-Federation. */
const SIGN_IN_PARAMETER = /[?&](client_id|redirect_uri|SAMLRequest|openid\.mode|wtrealm)=/i;
const SIGN_IN_SUBDOMAIN = /^(accounts?|auth|id|idp|login|signin|sso)\./;
const SIGN_IN_PATH_SEGMENT = /^[^?#]*\/(auth|authorize|log[-_]?in|oauth2?|saml2?|sign[-_]?in|sso)([/?#.]|$)/i;

/** A heuristic for where to open a link. It must not decide anything about credentials. */
export function isSignInUrl(url: string): boolean {
    return SIGN_IN_PARAMETER.test(url) || SIGN_IN_SUBDOMAIN.test(extractHost(url)) || SIGN_IN_PATH_SEGMENT.test(url);
}
