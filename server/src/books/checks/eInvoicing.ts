import { agree } from './agree';

export const eInvoicingChecks = {
  'every e-invoice counter handed out is on a stamp': agree(
    'select id, last_counter from e_invoice_units',
    'select unit_id, 1 from e_invoice_stamps',
  ),

  'every stamp carries the hash of the one before it': `
    select stamp.unit_id, stamp.counter from e_invoice_stamps as stamp
    left join e_invoice_stamps as earlier
      on earlier.unit_id = stamp.unit_id and earlier.counter = stamp.counter - 1
    where stamp.counter > 1 and stamp.previous_hash is not earlier.hash`,
};
