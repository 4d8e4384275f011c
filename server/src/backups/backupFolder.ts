import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Only scheduled backups are ever deleted. */
export type Occasion = 'scheduled' | 'manual' | 'upgrade';

export interface Backup {
  file: string;
  at: Date;
  isScheduled: boolean;
}

export interface Folders {
  DATA_DIR: string;
  BACKUP_DIR: string;
}

const NAME = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)-(\w+)\.sqlite\.gz$/;

const KEPT = { latest: 24, days: 14, months: 12 };

export function backupFile(folder: string, at: Date, occasion: Occasion): string {
  return path.resolve(folder, `${timeInName(at)}-${occasion}.sqlite.gz`);
}

// Some disks and object stores refuse a colon.
export function timeInName(at: Date): string {
  return at.toISOString().replaceAll(':', '-');
}

/** Oldest first. */
export function listBackups(folder: string): Backup[] {
  const names = existsSync(folder) ? readdirSync(folder).sort() : [];
  return names.flatMap((name) => {
    const [, hour, minute, second, occasion] = NAME.exec(name) ?? [];
    if (!occasion) return [];
    const at = new Date(`${hour}:${minute}:${second}`);
    return { file: path.resolve(folder, name), at, isScheduled: occasion === 'scheduled' };
  });
}

/** Counts back from the newest backup and not from today, so that a long stop deletes nothing. */
export function findExpired(backups: Backup[]): Backup[] {
  const scheduled = backups.filter((backup) => backup.isScheduled);
  const lastOfEach = (period: string): Backup[] => {
    const periodOf = ({ at }: Backup): string => at.toISOString().slice(0, period.length);
    return [...new Map(scheduled.map((backup) => [periodOf(backup), backup])).values()];
  };
  const kept = new Set([
    ...scheduled.slice(-KEPT.latest),
    ...lastOfEach('YYYY-MM-DD').slice(-KEPT.days),
    ...lastOfEach('YYYY-MM').slice(-KEPT.months),
  ]);
  return scheduled.filter((backup) => !kept.has(backup));
}
