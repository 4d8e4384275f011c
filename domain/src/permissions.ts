export const roles = ['owner', 'manager', 'staff'] as const;
export type Role = (typeof roles)[number];

export interface Member {
  id: string;
  role: Role;
  branchIds: string[];
}

type Question = (member: Member) => boolean;

const isOwner: Question = (member) => member.role === 'owner';
const isOwnerOrManager: Question = (member) => member.role !== 'staff';

export function canUseBranch(member: Member, branchId: string): boolean {
  return canSeeAllBranches(member) || member.branchIds.includes(branchId);
}

export const canSeeAllBranches: Question = isOwner;
export const canOverrideStock: Question = isOwner;
export const canChangeHeldSale: Question = isOwner;
export const canSendOthersQueue: Question = isOwner;
export const canManageUsers: Question = isOwner;
export const canManageBranches: Question = isOwner;
export const canChangeCompany: Question = isOwner;

export const canSeeCost: Question = isOwnerOrManager;
export const canSeeReports: Question = isOwnerOrManager;
export const canEditProducts: Question = isOwnerOrManager;
export const canAdjustStock: Question = isOwnerOrManager;
export const canTakeReturns: Question = isOwnerOrManager;
export const canVoid: Question = isOwnerOrManager;
