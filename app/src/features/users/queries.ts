import type { Invitation, User } from '@mizan/domain/api/users';
import { useServerList, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useUsers(): LoadingList<User> {
  return useServerList('/users');
}

export function useSaveUser(id: string | undefined): (input: Invitation) => Promise<User> {
  const send = useSend();
  return ({ email, ...details }) =>
    id ? send('PATCH', `/users/${id}`, details) : send('POST', '/users', { email, ...details });
}
