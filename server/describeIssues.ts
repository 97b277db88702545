import * as v from 'valibot';

/** Returns one line per issue, each starting with the path of the invalid value. */
export function describeIssues(issues: readonly v.BaseIssue<unknown>[], rootName?: string): string {
    return issues
        .map(issue => `${[rootName, v.getDotPath(issue)].filter(Boolean).join('.')}: ${issue.message}`)
        .join('\n');
}
