export function moveMoney(member, kind, amount, fields = {}) {
  return member.post('/money-moves', { kind, branchId: member.branchId, amount, ...fields });
}

export const lockThrough = (member, lockedThrough) =>
  member.post('/period-lock', { lockedThrough });

/** A report's file as text, with its byte order mark. */
export async function download(member, path, query = {}) {
  const response = await member.request('get', path).query(query).responseType('blob');
  return response.body.toString();
}
