export interface BranchPhone {
  userName: string;
  deviceName: string | null;
  lastSyncAt: string;
}

/** What the books may still be missing when a branch counts its stock or its cash. */
export interface Readiness {
  heldSales: number;
  /** The longest silent comes first. */
  otherPhones: BranchPhone[];
}
