import { agree } from './agree';

const numbered = `(
  select company_id, kind as series, number from documents where number is not null
  union all select company_id, type, number from vouchers)`;

// Unique indexes already rule out a repeat.
export const numberingChecks = {
  'every number handed out is on a record': agree(
    `select json_array(company_id, series), last from counters`,
    `select json_array(company_id, series), 1 from ${numbered}
     union all select json_array(company_id, series), last - first + 1 from number_gaps`,
  ),

  'no record is numbered past its counter': `
    select series, number from ${numbered} join counters using (company_id, series)
    where number not between 1 and last`,

  'no record has a number that a restore skipped': `
    select series, number from number_gaps join ${numbered} using (company_id, series)
    where number between first and last`,
};
