import { searchWords } from '@mizan/domain/arabicText';
import type Sqlite from 'better-sqlite3';

// A trigram index of `search_text`, for the lists that grow with trade. It only says which rows
// are worth reading: `matchesSearch` still decides. Notifications have none, since every receipt
// would pay for it and no screen searches them.
export const textIndexedTables = [
  'expenses',
  'message_threads',
  'orders',
  'stock_transfers',
  'tasks',
  'tickets',
] as const;
export type TextIndexedName = (typeof textIndexedTables)[number];

const FEW_ROWS = 500;
// A trigram is three characters, and the index's query language ends at a NUL.
const INDEXED_WORD = /^[^\0]{3,}$/u;

/**
 * Builds each index that is missing. They are not in a migration, since Drizzle knows neither
 * virtual tables nor triggers, and loses a table's triggers whenever it rebuilds the table.
 */
export function buildTextIndexes(client: Sqlite.Database): void {
  const triggers = client
    .prepare("select name from sqlite_schema where type = 'trigger'")
    .pluck()
    .all();
  for (const table of textIndexedTables) {
    if (triggers.includes(`${table}_text_insert`)) continue;
    client.transaction(() => client.exec(definitionOf(table)))();
  }
}

function definitionOf(table: TextIndexedName): string {
  const index = `${table}_text`;
  const add = `insert into ${index} (rowid, search_text) values (new.seq, new.search_text);`;
  const remove = `insert into ${index} (${index}, rowid, search_text) values ('delete', old.seq, old.search_text);`;
  return `
    drop table if exists ${index};
    create virtual table ${index} using fts5(
      search_text, content = ${table}, content_rowid = seq, columnsize = 0,
      tokenize = 'trigram case_sensitive 1'
    );
    insert into ${index} (${index}) values ('rebuild');
    create trigger ${index}_insert after insert on ${table} begin ${add} end;
    create trigger ${index}_delete after delete on ${table} begin ${remove} end;
    create trigger ${index}_update after update of search_text on ${table}
      when new.search_text <> old.search_text begin ${remove} ${add} end;`;
}

/** The `seq` of every row that may match, in any company. Undefined where those are many. */
export function findFewMatches(
  client: Sqlite.Database,
  table: TextIndexedName,
  search: string | undefined,
): number[] | undefined {
  const words = searchWords(search).filter((word) => INDEXED_WORD.test(word));
  if (words.length === 0) return undefined;

  const found = client
    .prepare<[string], number>(`select rowid from ${table}_text(?) limit ${FEW_ROWS + 1}`)
    .pluck()
    .all(words.map((word) => `"${word.replaceAll('"', '""')}"`).join(' '));
  return found.length > FEW_ROWS ? undefined : found;
}
