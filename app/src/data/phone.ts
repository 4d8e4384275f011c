import { createStore } from 'jotai';
import { createContext, useContext } from 'react';
import type { Device } from '../device/Device';
import { preferencesAtom, type Preferences } from './atoms';
import { openLocalDatabase, readRecords, type LocalDatabase } from './localDatabase';

/** What the app holds for as long as it runs. */
export interface Phone {
  device: Device;
  database: LocalDatabase;
  store: ReturnType<typeof createStore>;
}

export async function openPhone(device: Device): Promise<Phone> {
  const database = await openLocalDatabase(await device.openDatabase());
  const [saved] = await readRecords<Preferences>(database, 'select json from preferences');
  const store = createStore();
  store.set(preferencesAtom, (defaults) => ({ ...defaults, ...saved }));
  return { device, database, store };
}

export async function changePreferences(
  { store, database }: Phone,
  changes: Partial<Preferences>,
): Promise<void> {
  const preferences = { ...store.get(preferencesAtom), ...changes };
  store.set(preferencesAtom, preferences);
  await database.run('insert or replace into preferences (rowid, json) values (1, ?)', [
    JSON.stringify(preferences),
  ]);
}

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  const phone = useContext(PhoneContext);
  if (!phone) throw new Error('usePhone was called outside <App>');
  return phone;
}

export function useDevice(): Device {
  return usePhone().device;
}
