import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@mizan/domain/refusals';
import { EntryFrozen } from '../../app/src/data/outbox';
import { findProducts, stockOf } from '../../app/src/data/replica/products';
import { OPENING_STOCK, RESTOCK } from './company';
import { labelOf, postedRecords } from './tally';

// Each check answers with what it found wrong.

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const qtySold = (sales, productId, branchId) =>
  sum(
    sales.filter((sale) => sale.branchId === branchId).flatMap(({ lines }) => lines),
    (line) => (line.productId === productId ? line.qty : 0),
  );

async function queueOf(phone) {
  const rows = await phone.rows('select state, refusal, kind, body from outbox');
  return rows.map((row) => ({ ...row, body: JSON.parse(row.body) }));
}

/** Every save is in the books as it was last saved, or waits on its phone with a refusal. */
export async function checkRecords({ tally, server, phones }) {
  const posted = postedRecords(server);
  const queue = (await Promise.all(phones.map(queueOf))).flat();
  const problems = [
    ...queue
      .filter((entry) => !needsAttention(entry, queue))
      .map(({ body, state }) => `${body.id} stays ${state}`),
    ...[...posted.keys()].filter((id) => !tally.has(id)).map((id) => `nobody saved ${id}`),
  ];
  for (const record of tally.values()) {
    const refused = queue.filter(({ body }) => body.id === record.id);
    const refusedLabels = refused.map(labelOf);
    const problem = findProblem(record, posted.get(record.id), refusedLabels);
    if (problem) problems.push(`${record.kind} ${record.id} ${problem}`);
  }
  return problems;
}

/** Refused, or waiting for a customer or an invoice that is. */
function needsAttention({ refusal, body }, queue) {
  const neededIds = [body.partyId, ...(body.allocations ?? []).map((each) => each.documentId)];
  const needed = queue.filter((entry) => neededIds.includes(entry.body.id));
  return Boolean(refusal) || needed.some((entry) => needsAttention(entry, queue));
}

function findProblem(record, row, refusedLabels) {
  const { versions } = record;
  const isExpected = (error) => error instanceof Refusal || error instanceof EntryFrozen;
  const failure = versions.find(({ error }) => error && !isExpected(error));
  if (failure) return `failed with ${failure.error}`;

  // A later save on the same phone replaces an entry, and any phone can replace a draft.
  const isLost = (version, index) =>
    version.outcome === 'saved' &&
    ![row?.label, ...refusedLabels].includes(version.label) &&
    !versions.slice(index + 1).some((later) => later.replaces === version.label) &&
    !(row && record.draftLabels.has(version.label));
  const lost = versions.find(isLost);
  if (lost) return `lost ${lost.label}`;
  if (!row) return undefined;

  const version = versions.findLast(({ label }) => label === row.label);
  if (version.amount !== row.amount) return `is posted as ${row.amount}, not ${version.amount}`;
  if (version.body.status === 'issued' && !row.number && !row.isHeld) return 'became a draft';
  if (refusedLabels.includes(row.label)) return 'is both posted and refused';
  if (['discarded', 'turnedDown'].includes(version.outcome)) {
    return `is posted though it was ${version.outcome}`;
  }
  const wasEdited = versions.some(
    ({ replaces, label, outcome }) =>
      replaces === row.label && label !== row.label && outcome === 'saved',
  );
  return wasEdited ? `is posted as ${row.label}, from before an edit` : undefined;
}

/** The server's stock and balances are the sums of what was posted, each counted once. */
export function checkSums({ tally, server }) {
  const numbered = [...postedRecords(server).values()]
    .filter(({ id, number }) => number && tally.has(id))
    .map(({ id, label }) => tally.get(id).versions.find((version) => version.label === label));
  const sales = numbered.map(({ body }) => body).filter(({ lines }) => lines);
  const problems = [];

  for (const level of server.rows('select * from stock_levels')) {
    const sold = qtySold(sales, level.product_id, level.branch_id);
    const expected = OPENING_STOCK + RESTOCK - sold;
    if (sold > OPENING_STOCK) problems.push('more was sold than was in stock');
    if (level.qty !== expected) {
      problems.push(`stock is ${level.qty}, and ${expected} by the tally`);
    }
  }
  for (const { id, balance } of server.rows('select * from parties')) {
    const expected = sum(
      numbered.filter(({ body }) => body.partyId === id),
      ({ body, amount }) =>
        body.lines ? amount - sum(body.payments, (paid) => paid.amount) : -amount,
    );
    if (balance !== expected) {
      problems.push(`a balance is ${balance}, and ${expected} by the tally`);
    }
  }
  return problems;
}

export function checkNumbers({ server }) {
  const hasGap = (table) =>
    server
      .rows(`select number from ${table} where number is not null order by number`)
      .some(({ number }, index) => number !== index + 1);
  return ['documents', 'vouchers'].filter(hasGap).map((table) => `${table} skip a number`);
}

export async function checkReplica(phone, freshPhone) {
  const problems = [];
  for (const part of [
    '* from products',
    '* from parties',
    '* from open_items',
    'profile from replica_state',
  ]) {
    const read = (each) => each.rows(`select ${part} order by 1`);
    if (!isDeepStrictEqual(await read(phone), await read(freshPhone))) {
      problems.push(`${part} differs from a fresh download`);
    }
  }
  return problems;
}

/** At any moment, shown stock is less every unsent sale, and less none that the replica holds. */
export async function checkShownStock({ company, salesAtCursor, tally }, phone) {
  const [state] = await phone.rows('select cursor from replica_state');
  const pulled = salesAtCursor.get(state?.cursor);
  const sales = (await queueOf(phone)).filter(
    ({ body, refusal }) => body.status === 'issued' && !refusal,
  );
  if (!pulled || sales.length === 0) return [];

  // The phone cannot know that another phone has issued the same draft.
  const isBeyondKnowing = (record) => record.draftLabels.size > 0;
  const bodies = (entries) => entries.map(({ body }) => body);
  const unsent = bodies(sales.filter((sale) => sale.state === 'waiting'));
  const unpulled = bodies(sales).filter(
    ({ id }) => !pulled.has(id) || isBeyondKnowing(tally.get(id)),
  );
  const shown = await findProducts(phone.app.database, company.productIds);

  return (await phone.rows('select id, json from products')).flatMap(({ id, json }) =>
    company.branchIds.flatMap((branchId) => {
      const subtracted = stockOf(JSON.parse(json), branchId) - stockOf(shown.get(id), branchId);
      if (subtracted > qtySold(unpulled, id, branchId)) return ['a sale is subtracted twice'];
      return subtracted < qtySold(unsent, id, branchId) ? ['a queued sale is not subtracted'] : [];
    }),
  );
}
