import type { SignIn } from '@mizan/domain/api/auth';
import { createApiClient } from './apiClient';
import { branchFilterAtom, isOfflineAtom, profileAtom, syncFaultAtom, tokenAtom } from './atoms';
import type { Phone } from './phone';
import { readProfile, resetReplica } from './replica/applyChanges';
import { openWorkspace, workspaceAtom } from './workspace';

const TOKEN_KEY = 'token';

/** Asks nothing of the network, so the app opens with no signal. */
export async function resumeSession(phone: Phone): Promise<void> {
  const token = await phone.device.secureStorage.get(TOKEN_KEY);
  const profile = await readProfile(phone.database);
  if (token && profile) await enter(phone, { token, profile });
}

export async function startSession(phone: Phone, signIn: SignIn): Promise<void> {
  // The token first: iOS keeps an old one through a reinstall, and it must not meet this profile.
  await phone.device.secureStorage.set(TOKEN_KEY, signIn.token);
  await resetReplica(phone.database, signIn.profile);
  await enter(phone, signIn);
}

export async function signOut(phone: Phone): Promise<void> {
  const api = createApiClient(phone.device, { token: phone.store.get(tokenAtom) ?? undefined });
  await endSession(phone);
  // Signing out works offline too: by now the token is gone from this phone.
  await api.write({ method: 'POST', path: '/auth/sign-out' }).catch(() => undefined);
}

async function enter(phone: Phone, { token, profile }: SignIn): Promise<void> {
  const onTokenRefused = (): void => void endSession(phone);
  const workspace =
    profile && (await openWorkspace(phone, { token, user: profile.user, onTokenRefused }));
  phone.store.set(tokenAtom, token);
  phone.store.set(profileAtom, profile);
  phone.store.set(workspaceAtom, workspace);
}

/** Keeps the user's queue for their next sign-in, and clears everything else. */
async function endSession({ device, database, store }: Phone): Promise<void> {
  store.get(workspaceAtom)?.close();
  await device.secureStorage.remove(TOKEN_KEY);
  await resetReplica(database, null);

  store.set(workspaceAtom, null);
  store.set(profileAtom, null);
  store.set(tokenAtom, null);
  store.set(branchFilterAtom, undefined);
  store.set(isOfflineAtom, false);
  store.set(syncFaultAtom, null);
  await device.notifications.clear();
}
