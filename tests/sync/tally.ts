// What users were told, written down with none of the app's or the server's code.

export const labelOf = ({ body }) => body.note ?? body.name;

/** Notes a save and, once the app answers, whether it took. A killed app never answers. */
export function noteSave(tally, record, earlier, saving) {
  const { kind, body, amount } = record;
  if (!tally.has(body.id)) {
    tally.set(body.id, { id: body.id, kind, versions: [], draftLabels: new Set() });
  }
  const replaces = earlier && earlier.state !== 'sent' ? labelOf(earlier) : undefined;
  const version = { label: labelOf(record), body, amount, replaces, outcome: 'unknown' };
  tally.get(body.id).versions.push(version);
  saving.then(
    () => version.outcome === 'unknown' && (version.outcome = 'saved'),
    (error) => Object.assign(version, { outcome: 'turnedDown', error }),
  );
}

export function noteDiscard(tally, entry) {
  for (const version of tally.get(entry.body.id).versions) {
    if (version.label === labelOf(entry)) version.outcome = 'discarded';
  }
}

export function postedRecords(server) {
  const rows = server.rows(`
    select id, note as label, total as amount, number, held_for_owner as isHeld from documents
    union all select id, note, amount, number, 0 from vouchers where note like 'version %'
    union all select id, note, amount, null, 0 from expenses
    union all select id, name, null, null, 0 from parties where name like 'version %'`);
  return new Map(rows.map((row) => [row.id, row]));
}
