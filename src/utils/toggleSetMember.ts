/** Returns a copy of `set` without `member` if it has it, and with it otherwise. */
export function toggleSetMember<Member>(set: ReadonlySet<Member>, member: Member): Set<Member> {
    const copy = new Set(set);
    return copy.delete(member) ? copy : copy.add(member);
}
