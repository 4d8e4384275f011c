import type { OpenWork } from '@mizan/domain/api/openWork';
import type { Page } from '@mizan/domain/api/paging';
import type { Invitation, SignedInPhone, User, UserChanges } from '@mizan/domain/api/users';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useUsers(): LoadingList<User> {
  return useServerList('/users');
}

export function useUser(id: string): Loading<User> {
  return useServerRecord(`/users/${id}`);
}

export function usePhones(userId: string): Loading<Page<SignedInPhone>> {
  return useServerRecord(`/users/${userId}/phones`);
}

export function useOpenWork(userId: string): Loading<OpenWork> {
  return useServerRecord(`/users/${userId}/open-work`);
}

interface UserActions {
  invite(invitation: Invitation): Promise<User>;
  change(id: string, changes: UserChanges): Promise<User>;
  reassignWork(id: string, toUserId: string): Promise<OpenWork>;
  handOverTo(id: string): Promise<User>;
  signOutPhone(phoneId: string): Promise<User>;
}

export function useUserActions(): UserActions {
  const send = useSend();
  return {
    invite: (invitation) => send('POST', '/users', invitation),
    change: (id, changes) => send('PATCH', `/users/${id}`, changes),
    reassignWork: (id, toUserId) => send('POST', `/users/${id}/reassign-work`, { toUserId }),
    handOverTo: (id) => send('POST', `/users/${id}/hand-over`),
    signOutPhone: (phoneId) => send('POST', `/phones/${phoneId}/sign-out`),
  };
}
