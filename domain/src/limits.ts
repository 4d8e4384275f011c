export const limits = {
  /** In minor units. Thousands of the largest amounts still add up exactly. */
  amount: 999_999_999_999,
  /** In thousandths of a unit. */
  quantity: 9_999_999_999,
  lines: 2000,
  payments: 10,
  allocations: 500,
  branches: 200,
  /** Mentioned in one comment, or attending one event. */
  people: 200,
  eventMinutes: 92 * 24 * 60,
  reminderMinutes: 28 * 24 * 60,
  /** Scheduled on a phone at one time. iOS keeps only 64 notifications of any kind. */
  eventReminders: 50,
  nameLength: 120,
  codeLength: 64,
  noteLength: 2000,
  messageLength: 10_000,
  /** E-invoices in one state are counted no further. */
  eInvoiceCount: 1000,
  /** A plain zip holds 65,535 files. */
  eInvoiceExport: 50_000,
  importRows: 50_000,
  importColumns: 200,
  importSheets: 20,
  /** Listed in one answer. The rest are only counted. */
  importProblems: 1000,
  importBytes: 20 * 1024 * 1024,
  importUnpackedBytes: 80 * 1024 * 1024,
  pageSize: 200,
  /** For each user, never each address, since a shop's phones share one. */
  requestsPerMinute: 60_000,
  /** For each website connection. Only signed ones count, so a stranger cannot use them up. */
  deliveriesPerMinute: 6000,
  streamsPerUser: 50,
  /** At once, on the whole server. Each is a process, with memory of its own. */
  companyExports: 2,
  bodyBytes: 1024 * 1024,
  bodyDepth: 32,
  photoBytes: 10 * 1024 * 1024,
};
