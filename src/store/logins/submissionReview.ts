import { readSiteLogins } from '../../storage/logins';
import { readPassword } from '../../storage/loginSecrets';
import { rankLogins } from '../../utils/logins/loginMatching';
import { type ComparedLogin, decideSubmission, type SubmissionDecision } from '../../utils/logins/loginSubmission';
import type { AppThunk } from '../core/types';
import { getPageDraftId } from './pageDrafts';
import type { SaveCandidate } from './saveCandidates';

export type SubmissionReview = SubmissionDecision & {
    /** True if Atoll generated the submitted password. */
    isGenerated: boolean;
    /** The drafts that saving makes obsolete: those with the password, and the one that the user typed over. */
    draftIds: string[];
};

/** Compares a candidate's submission with the Space's logins for its site. */
export function reviewSubmission({ pageId, spaceId, submission }: SaveCandidate): AppThunk<Promise<SubmissionReview>> {
    const { origin, username, isNewPassword } = submission;
    return async (dispatch, _getState, { database, services }) => {
        const compared: ComparedLogin[] = [];
        for (const login of rankLogins(await readSiteLogins(database, spaceId, [origin]), origin, { username })) {
            compared.push({ login, password: await readPassword(services.secretStore, login.secretRef) });
        }
        const candidates = compared.filter(({ login }) => !login.isDraft);
        const drafts = compared.filter(({ login }) => login.isDraft);
        const replacedDraftId = isNewPassword ? dispatch(getPageDraftId(pageId)) : undefined;
        return {
            ...decideSubmission(submission, candidates),
            isGenerated: drafts.some(({ password }) => password === submission.password),
            draftIds: drafts
                .filter(({ login, password }) => password === submission.password || login.id === replacedDraftId)
                .map(({ login }) => login.id),
        };
    };
}
