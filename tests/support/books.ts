export function moveMoney(member, kind, amount, fields = {}) {
  return member.post('/money-moves', { kind, branchId: member.branchId, amount, ...fields });
}

export const lockThrough = (member, lockedThrough) =>
  member.post('/period-lock', { lockedThrough });
