import { v7 } from 'uuid';

/** Time-ordered, so that new rows land together in an index however large it grows. */
export function newId(): string {
  return v7();
}
