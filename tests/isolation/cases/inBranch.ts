export const inBranch = ({ branch }) => ({ branchId: branch });
