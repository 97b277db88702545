/** A POST with a subject as its text body returns an ID token for that subject. */
export const TEST_TOKEN_PATH = '/test-issuer/token';
