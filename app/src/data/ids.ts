import { v7 } from 'uuid';

/** Made before sending, so that a record is the same record however often it is sent. */
export function newId(): string {
  return v7();
}
