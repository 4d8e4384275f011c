// Fails unless hledger, given the demo company's exported journal, prints our trial balance.
import { deepStrictEqual, ok } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toDecimalText } from '@mizan/domain/money';
import { parse } from 'papaparse';
import { createContext, type Context } from '../server/src/context';
import { openDatabase } from '../server/src/db/database';
import { companies } from '../server/src/db/schema/companies';
import { getTrialBalance } from '../server/src/features/reports/balances';
import {
  exportJournal,
  hledgerAccounts,
} from '../server/src/features/reports/files/hledgerJournal';
import { createDevServer } from './createDevServer';

function openDemoCompany(dataDir: string): Context {
  createDevServer(dataDir, { send: async () => undefined });
  const db = openDatabase(path.join(dataDir, 'mizan.sqlite'));
  const company = db.select().from(companies).get();
  ok(company, 'There is no demo company');
  return createContext({ db, clock: () => new Date() }, company.ownerId);
}

function balancesByHledger(context: Context): string[][] {
  const printed = execFileSync(
    'hledger',
    ['--file=-', '--strict', 'balance', '--no-total', '--output-format=csv'],
    // hledger reads the Arabic branch names only under a UTF-8 locale.
    { input: exportJournal(context).toBuffer(), env: { ...process.env, LC_ALL: 'C.UTF-8' } },
  );
  return parse<string[]>(printed.toString(), { skipEmptyLines: true }).data.slice(1);
}

function ourBalances(context: Context): string[][] {
  return getTrialBalance(context, {})
    .rows.filter(({ closing }) => closing !== 0)
    .map(({ account, closing }) => [hledgerAccounts[account], `${toDecimalText(closing, 2)} SAR`]);
}

const dataDir = mkdtempSync(path.join(tmpdir(), 'mizan-'));
try {
  const context = openDemoCompany(dataDir);
  const ours = ourBalances(context).sort();
  ok(ours.length > 0, 'The demo company has no balances');
  deepStrictEqual(balancesByHledger(context).sort(), ours);
  console.log(`hledger agrees on ${ours.length} accounts`);
} finally {
  rmSync(dataDir, { recursive: true });
}
