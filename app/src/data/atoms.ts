import type { Profile } from '@mizan/domain/api/auth';
import { atom } from 'jotai';
import type { Digits } from '../device/Device';

/** What belongs to this phone, whoever is signed in on it. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  digits: Digits | 'device';
  lockEnabled: boolean;
  /** Where this phone last made a record, which is where it most likely stands. */
  lastBranchId?: string;
  /** What this phone prints invoices on. */
  paperSize?: 'a4' | 'receipt';
}

export const preferencesAtom = atom<Preferences>({
  theme: 'system',
  digits: 'device',
  lockEnabled: false,
});
export const tokenAtom = atom<string | null>(null);
export const profileAtom = atom<Profile | null>(null);
export const isOfflineAtom = atom(false);
/** Why the last sync failed, where the connection is not to blame. */
export const syncFaultAtom = atom<'server' | 'phone' | null>(null);

/** Undefined shows all of the user's branches. */
export const branchFilterAtom = atom<string | undefined>(undefined);
