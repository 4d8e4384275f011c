import Sqlite from 'better-sqlite3';
import type { Context } from '../../context';
import { columnsLeftOut, type ExportedTable } from './tables';

/** One company's rows as they stood at one moment, whatever is sold while they are read. */
export interface Snapshot {
  /** Those that a CSV file may hold. */
  columnsOf(table: ExportedTable): string[];
  /** Each step takes a short time, and is empty where the rows are other companies'. */
  readInSteps<Row>(table: ExportedTable, columns: string[], rowsAStep: number): Generator<Row[]>;
  close(): void;
}

export function openSnapshot({ db, company }: Context): Snapshot {
  const live = db.$client;
  const client = new Sqlite(live.memory ? live.serialize() : live.name, { readonly: true });
  client.exec('begin');

  return {
    columnsOf: ({ name }) =>
      client
        .prepare<[string], string>("select name from pragma_table_info(?) where type <> 'BLOB'")
        .pluck()
        .all(name)
        .filter((column) => !columnsLeftOut.includes(column)),

    *readInSteps<Row>({ name, isOurs }: ExportedTable, columns: string[], rowsAStep: number) {
      const last = client.prepare<[], number>(`select max(rowid) from ${name}`).pluck().get() ?? 0;
      const step = client.prepare<[number, number, string], Row>(
        `select ${columns.map((column) => `"${column}"`).join()} from ${name} not indexed
         where rowid > ? and rowid <= ? and ${isOurs}`,
      );
      for (let after = 0; after < last; after += rowsAStep) {
        yield step.raw().all(after, after + rowsAStep, company.id);
      }
    },

    close: () => client.close(),
  };
}
