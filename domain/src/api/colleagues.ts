import type { User } from './users';

/** What any member of a company may know of another. */
export type Colleague = Pick<
  User,
  'id' | 'displayName' | 'role' | 'branchIds' | 'isSupportAgent' | 'active'
>;
