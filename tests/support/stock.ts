/** Sends one product out of the member's own branch. */
export function transfer(member, product, qty, toBranch, fields = {}) {
  return member.post('/stock-transfers', {
    fromBranchId: member.branchId,
    toBranchId: toBranch.id,
    lines: [{ productId: product.id, qty }],
    ...fields,
  });
}
