import { addHours } from 'date-fns/addHours';
import { findExpired } from './backupFolder';
import { timeUntilDue } from './keepBackingUp';

const NOW = new Date('2027-03-10T09:00:00Z');
const takenAt = (at, isScheduled = true) => ({ file: '', at: new Date(at), isScheduled });

function keptAfterHours(hours, backups = []) {
  for (let hour = 1 - hours; hour <= 0; hour++) {
    backups.push(takenAt(addHours(NOW, hour)));
    const expired = findExpired(backups);
    backups = backups.filter((backup) => !expired.includes(backup));
  }
  return backups.map(({ at }) => at.toISOString().slice(0, 13));
}

test('400 days leave the last 24 hours, and the last backup of 14 days and of 12 months', () => {
  const kept = keptAfterHours(400 * 24);

  expect(kept).toHaveLength(46);
  expect(kept.slice(0, 2)).toEqual(['2026-04-30T23', '2026-05-31T23']);
  expect(kept.slice(-26, -23)).toEqual(['2027-03-07T23', '2027-03-08T23', '2027-03-09T10']);
});

test('a backup taken by hand or before an upgrade never expires', () => {
  expect(keptAfterHours(72, [takenAt('2027-03-07T01:00:00Z', false)])).toContain('2027-03-07T01');
});

test.each([
  ['there is none', [], 0],
  ['the last is 20 minutes old', ['2027-03-10T08:40:00Z'], 40],
  ['the last is a day old', ['2027-03-09T09:00:00Z'], 0],
  ['the only one is dated next year', ['2028-03-10T09:00:00Z'], 0],
])('when %s (%j), a backup is due in %i minutes', (_case, times, minutes) => {
  const backups = times.map((at) => takenAt(at));

  expect(timeUntilDue(backups, 60, NOW)).toBe(minutes * 60_000);
});
