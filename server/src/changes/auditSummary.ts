import type { AuditSummary } from '@mizan/domain/api/audit';

type Fields = Record<string, unknown>;

// A record goes by the first of these that it has.
const NAMES = [
  'name',
  'displayName',
  'title',
  'subject',
  'partyName',
  'customerName',
  'userName',
  'category',
  'reason',
];
const AMOUNTS = ['total', 'amount', 'price'];

const isText = (value: unknown): value is string => typeof value === 'string' && value !== '';
const isNumber = (value: unknown): value is number => typeof value === 'number';

export function summarize(input: Fields, answer: Fields): AuditSummary {
  // An invoice or a bill goes by its party's name.
  const party: Fields = typeof answer.party === 'object' ? { ...answer.party } : {};
  return {
    kind: [answer.kind, answer.type].find(isText),
    name: NAMES.map((field) => answer[field] ?? party[field] ?? input[field]).find(isText),
    number: isNumber(answer.number) ? answer.number : undefined,
    amount: AMOUNTS.map((field) => answer[field]).find(isNumber),
    outcome: outcomeOf(input, answer),
  };
}

function outcomeOf({ status, active }: Fields, { archived }: Fields): string | undefined {
  if (isText(status)) return status;
  if (active !== undefined) return active ? 'activated' : 'deactivated';
  return archived ? 'archived' : undefined;
}

/** A numbered document stands alone. A comment or a stock adjustment is seen on its record. */
export function recordIdOf(pathId: string, { id, number, productId }: Fields): string | null {
  const candidates = isNumber(number) ? [id] : [pathId, productId, id];
  return candidates.find(isText) ?? null;
}
