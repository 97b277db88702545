import { readSiteLogins } from '../../storage/logins';
import { readPassword } from '../../storage/loginSecrets';
import { isSameUsername, rankLogins } from '../../utils/logins/loginMatching';
import {
    type ComparedLogin,
    decideSubmission,
    type LoginSubmission,
    type SubmissionDecision,
} from '../../utils/logins/loginSubmission';
import type { AppThunk } from '../core/types';

export type SubmissionReview = SubmissionDecision & {
    /** The drafts that hold the submitted password. There are some only if Atoll generated it. */
    draftIds: string[];
};

/** Compares `submission` with the Space's logins for its site, reading their passwords one at a time. */
export function reviewSubmission(spaceId: string, submission: LoginSubmission): AppThunk<Promise<SubmissionReview>> {
    const { origin, username, password, oldPassword } = submission;
    return async (_dispatch, _getState, { database, services }) => {
        const logins = rankLogins(await readSiteLogins(database, spaceId, [origin]), origin, { username });
        const candidates: ComparedLogin[] = [];
        const draftIds: string[] = [];
        for (const login of logins) {
            if (username && !login.isDraft && !isSameUsername(login.username, username)) {
                continue;
            }
            const savedPassword = await readPassword(services.secretStore, login.secretRef);
            const hasSubmittedPassword = savedPassword === password;
            if (!login.isDraft) {
                candidates.push({ login, hasSubmittedPassword, hasOldPassword: savedPassword === oldPassword });
            } else if (hasSubmittedPassword) {
                draftIds.push(login.id);
            }
        }
        return { ...decideSubmission(submission, candidates), draftIds };
    };
}
