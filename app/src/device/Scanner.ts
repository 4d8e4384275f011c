import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** Called over and over for as long as a code is in view. */
  onCode(code: string): void;
}

/** The camera as a barcode reader. */
export interface Scanner {
  /** Shows the system's question, where the system still lets the app ask. */
  askPermission(): Promise<void>;
  isAllowed(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
