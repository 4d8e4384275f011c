import type { Changes } from '@mizan/domain/api/changes';
import type { User } from '@mizan/domain/api/users';
import { Refusal } from '@mizan/domain/refusals';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { createApiClient, Unreachable, type ApiClient } from './apiClient';
import { branchFilterAtom, isOfflineAtom, profileAtom, syncFaultAtom } from './atoms';
import type { LocalDatabase } from './localDatabase';
import { createOutbox, type Outbox } from './outbox';
import type { Phone } from './phone';
import { createPushQueue } from './pushQueue';
import { createReloader, LOCAL, openQueryCache, SERVER } from './queryCache';
import { isDraft, pathOfKind } from './queuedRecords';
import { createReminderKeeper } from './reminders';
import { syncOnce, type SyncParts } from './sync';
import { createSyncLoop } from './syncLoop';
import { toSystemNotice } from './systemNotice';

export interface LocalData {
  database: LocalDatabase;
  outbox: Outbox;
}

/** What the app holds while a member of a company is signed in. */
export interface Workspace extends LocalData {
  token: string;
  api: ApiClient;
  queryClient: QueryClient;
  watchers: SyncParts['watchers'];
  /** Sends the outbox and pulls the replica. Answers whether it got through. */
  sync(): Promise<boolean>;
  /** Syncs, and reloads what is on screen. */
  refresh(): Promise<void>;
  /** Settles once every notification pulled so far has been handed to the system. */
  pushesSent(): Promise<unknown>;
  close(): void;
}

export const workspaceAtom = atom<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useAtomValue(workspaceAtom);
  if (!workspace) throw new Error('useWorkspace was called with nobody signed in');
  return workspace;
}

interface Member {
  token: string;
  user: User;
  onTokenRefused(): void;
}

export async function openWorkspace(
  phone: Phone,
  { token, user, onTokenRefused }: Member,
): Promise<Workspace> {
  const { device, database, store } = phone;
  const lifetime = new AbortController();
  const queryClient = await openQueryCache(database, lifetime.signal);
  const reload = createReloader(queryClient);
  const keepReminders = createReminderKeeper(device.notifications, lifetime.signal);
  const pushes = createPushQueue(device.notifications, lifetime.signal);

  function onReachable(isReachable: boolean): void {
    const isBack = isReachable && store.get(isOfflineAtom);
    store.set(isOfflineAtom, !isReachable);
    if (isBack) {
      void queryClient.invalidateQueries({ queryKey: [SERVER] }, { cancelRefetch: false });
    }
  }

  let areListsStale = false;
  const parts: SyncParts = {
    api: createApiClient(device, { token, signal: lifetime.signal, onReachable, onTokenRefused }),
    database,
    outbox: createOutbox(database, user, device.now),
    watchers: new Map(),
    onPosted(entry, answer) {
      areListsStale = true;
      const queryKey = [SERVER, `${pathOfKind[entry.kind]}/${entry.body.id}`, {}];
      // Most of a long queue is never opened again, and would only crowd the cache.
      if (parts.watchers.has(entry.key) || isDraft(entry) || queryClient.getQueryData(queryKey)) {
        queryClient.setQueryData(queryKey, answer);
      }
    },
    async onPulled(changes) {
      if (changes.notifications.length > 0) areListsStale = true;
      takeProfile(phone, queryClient, changes);
      for (const each of changes.notifications) pushes.add(toSystemNotice(phone, each));
      await keepReminders(changes.reminders.map((each) => toSystemNotice(phone, each)));
    },
  };

  async function trySync(): Promise<boolean> {
    try {
      await syncOnce(parts);
      store.set(syncFaultAtom, null);
      return true;
    } catch (error) {
      store.set(syncFaultAtom, faultOf(error));
      return false;
    } finally {
      if (areListsStale) void reload();
      areListsStale = false;
      await queryClient.invalidateQueries({ queryKey: [LOCAL] });
    }
  }
  const sync = createSyncLoop(trySync, lifetime.signal);

  return {
    ...parts,
    token,
    queryClient,
    sync,
    async refresh() {
      await Promise.all([sync(), reload()]);
    },
    pushesSent: pushes.settled,
    close: () => lifetime.abort(),
  };
}

function faultOf(error: unknown): 'server' | 'phone' | null {
  if (error instanceof Unreachable) return null;
  return error instanceof Refusal ? 'server' : 'phone';
}

function takeProfile(
  { store }: Phone,
  queryClient: QueryClient,
  { profile, reset }: Changes,
): void {
  store.set(profileAtom, (current) => replaceEqualDeep(current, profile));
  const filtered = profile.branches.find(({ id }) => id === store.get(branchFilterAtom));
  if (reset || filtered?.archived) store.set(branchFilterAtom, undefined);
  if (reset) void queryClient.resetQueries({ queryKey: [SERVER] });
}
