import { textIndexedTables } from '../../db/textIndex';

/** A table in the export. */
export interface ExportedTable {
  name: string;
  /** SQL that holds for the rows of the company whose id is bound to it. */
  isOurs: string;
}

export const withCompanyId = (name: string): ExportedTable => ({ name, isOurs: 'company_id = ?' });

function under(parent: string, name: string, link: string, key = 'id'): ExportedTable {
  return { name, isOurs: `(select company_id from ${parent} where ${key} = ${name}.${link}) = ?` };
}

export const stampsTable = under('e_invoice_units', 'e_invoice_stamps', 'unit_id');

export const exportedTables: ExportedTable[] = [
  { name: 'companies', isOurs: 'id = ?' },
  ...[
    'allocations',
    'audit_log',
    'branches',
    'comments',
    'counters',
    'documents',
    'drawer_closings',
    'e_invoice_units',
    'e_invoices',
    'events',
    'expense_photos',
    'expenses',
    'hr_actions',
    'journal_entries',
    'leave_requests',
    'message_threads',
    'messages',
    'money_moves',
    'number_gaps',
    'open_items',
    'orders',
    'parties',
    'products',
    'stock_adjustments',
    'stock_counts',
    'stock_moves',
    'stock_transfers',
    'supplier_references',
    'tasks',
    'tickets',
    'users',
    'vouchers',
    'website_connections',
  ].map(withCompanyId),
  under('documents', 'document_lines', 'document_id'),
  under('journal_entries', 'journal_lines', 'entry_seq', 'seq'),
  under('products', 'stock_levels', 'product_id'),
  under('stock_counts', 'stock_count_lines', 'count_id'),
  under('stock_transfers', 'stock_transfer_lines', 'transfer_id'),
  under('website_connections', 'product_matches', 'connection_id'),
  stampsTable,
];

/** Every other table, under the reason why. A test fails on one that is in neither list. */
export const tablesLeftOut = {
  holdSecrets: [
    'e_invoice_secrets',
    'sessions',
    'sign_in_codes',
    'stored_answers',
    'wrong_guesses',
  ],
  followFromTheRest: [
    'account_months',
    'account_totals',
    'expense_months',
    'mentions',
    'open_totals',
    'party_totals',
    'product_totals',
    'tax_totals',
    ...textIndexedTables.map((table) => `${table}_text`),
  ],
  belongToOneUser: ['notifications'],
  serveTheServer: ['__drizzle_migrations', 'changes', 'refused_attempts'],
};

/** Left out of any table: a connection's secret, and what only the server's look-ups use. */
export const columnsLeftOut = [
  'secret',
  'replica_epoch',
  'search_text',
  'sku_key',
  'number_key',
  'phone_tail',
];
