import type { Visitor } from './createVisitor';

/** What each file in `dev/tours` is handed, as it walks through one feature's screens. */
export interface Tour extends Visitor {
  capture(name: string): Promise<void>;
}
