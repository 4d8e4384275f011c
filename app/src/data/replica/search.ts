import { searchWords } from '@mizan/domain/arabicText';
import { readRecords, type LocalDatabase } from '../localDatabase';

export interface Search {
  search: string;
  limit: number;
}

/** `conditions` are SQL of our own. What the user typed only ever travels as a parameter. */
export function searchTable<Item>(
  database: LocalDatabase,
  table: 'products' | 'parties',
  { search, limit }: Search,
  conditions: string[],
): Promise<Item[]> {
  const words = searchWords(search);
  const where = [...words.map(() => 'instr(search, ?) > 0'), ...conditions].join(' and ');
  return readRecords(database, `select json from ${table} where ${where} order by name limit ?`, [
    ...words,
    limit,
  ]);
}
