import type { Connection } from './gateway/call';
import { createGateway, templateOf } from './gateway/createGateway';
import type { EInvoicingParts } from './parts';
import { createVault } from './vault';

export function createEInvoicingParts(connection: Connection, keySecret: string): EInvoicingParts {
  return {
    gateway: createGateway(connection),
    vault: createVault(keySecret, templateOf(connection)),
  };
}
