/** A query for the keys on which two sides differ. Each side selects a key and an amount. */
export function agree(first: string, second: string): string {
  return `
    with first(key, amount) as (${first}), second(key, amount) as (${second})
    select key, sum(amount) as difference
    from (select key, amount from first union all select key, -amount from second)
    group by key having difference <> 0`;
}

export const journal = 'journal_lines join journal_entries on journal_entries.seq = entry_seq';
