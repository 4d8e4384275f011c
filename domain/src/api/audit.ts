/** What the record was when it was written, so that the log reads the same after later changes. */
export interface AuditSummary {
  /** Where one route makes several, such as `receipt` and `payment`. */
  kind?: string;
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
