/** What the record was when it was written, so that the log reads the same after later changes. */
export interface AuditSummary {
  name?: string;
  number?: number;
  amount?: number;
  /** What the write made of the record, such as `draft`, `rejected` or `deactivated`. */
  outcome?: string;
}

export interface AuditEntry extends AuditSummary {
  id: string;
  userName: string;
  /** The route, such as `PATCH /products/:id`. */
  action: string;
  refId: string | null;
  at: string;
}
