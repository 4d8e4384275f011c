import { execFile, type ExecFileOptions, type PromiseWithChild } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@mizan/domain/days';
import type { Logger } from 'pino';
import { listBackups, type Backup } from './backupFolder';

interface Schedule {
  BACKUP_DIR: string;
  BACKUP_MINUTES: number;
}

const RETRY_MS = 5 * MINUTE_MS;

/** The schedule follows the folder, so restarts neither skip a backup nor add one. */
export function keepBackingUp(schedule: Schedule, log: Logger, signal: AbortSignal): void {
  const { BACKUP_DIR, BACKUP_MINUTES } = schedule;

  async function repeat(): Promise<void> {
    while (!signal.aborted) {
      try {
        const wait = timeUntilDue(listBackups(BACKUP_DIR), BACKUP_MINUTES, new Date());
        await setTimeout(wait, undefined, { signal });
        const { stdout, stderr } = await backUpInOwnProcess({ signal });
        if (stderr) log.warn(stderr.trim());
        log.info({ file: stdout.trim() }, 'backed up');
      } catch (error) {
        if (signal.aborted) return;
        log.error({ err: error }, 'the backup failed');
        await setTimeout(RETRY_MS);
      }
    }
  }

  if (BACKUP_MINUTES > 0) void repeat();
}

export function timeUntilDue(backups: Backup[], everyMinutes: number, now: Date): number {
  // One dated ahead was taken by a wrong clock, and must not put off the others.
  const latest = backups.filter(({ at }) => at <= now).at(-1);
  return latest ? Math.max(0, latest.at.getTime() + everyMinutes * MINUTE_MS - now.getTime()) : 0;
}

export function backUpInOwnProcess(
  options: Pick<ExecFileOptions, 'env' | 'signal'>,
): PromiseWithChild<{ stdout: string; stderr: string }> {
  const program = ['--import', 'tsx', path.join(__dirname, 'backupProgram.ts'), '--scheduled'];
  return promisify(execFile)(process.execPath, program, options);
}
