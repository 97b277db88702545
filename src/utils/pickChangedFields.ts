/** What an editor saves, so that it does not undo a change that sync made to another field while it was open. */
export function pickChangedFields<Draft extends object>(draft: Draft, initialDraft: Draft): Partial<Draft> {
    const entries = Object.entries(draft).filter(([field, value]) => value !== initialDraft[field as keyof Draft]);
    return Object.fromEntries(entries) as Partial<Draft>;
}
