import { accessCases } from './access';
import { companyCases } from './company';
import { documentCases } from './documents';
import { eInvoicingCases } from './eInvoicing';
import { importCases } from './imports';
import { moneyCases } from './money';
import { reportCases } from './reports';
import { stockCases } from './stock';
import { teamworkCases } from './teamwork';
import { websiteCases } from './website';

/**
 * One valid request for each route. A case has:
 * - `role`: the lowest that may send it. Below staff are `newcomer`, who has no company yet, and
 *   `anyone`. A `website` signs its body.
 * - `id`: the name, in `records.ts`, of the record in the path.
 * - `query`, `filters`, `body`: functions of those records' ids. Filters may be left out.
 * - `isCompanyWide`: the answer may change with another branch's work.
 * - `notes`: tables in which even a refused request leaves a trace.
 * - `prepare`: what the sender's team has to do first.
 */
export const cases = Object.entries({
  ...accessCases,
  ...companyCases,
  ...documentCases,
  ...eInvoicingCases,
  ...importCases,
  ...moneyCases,
  ...reportCases,
  ...stockCases,
  ...teamworkCases,
  ...websiteCases,
}).map(([route, details]) => {
  const [method, path] = route.split(' ');
  return { route, method, path, ...details };
});

export function requestOf({ id, query, filters, body, ...routeCase }, ids) {
  return {
    ...routeCase,
    id: id && ids[id],
    query: { ...query?.(ids), ...filters?.(ids) },
    body: body?.(ids),
  };
}

/** Rows for `test.each`, which names each test after its route. */
export const casesWhere = (matches) => cases.filter(matches).map((each) => [each.route, each]);

/** The names of the records that a case's request refers to. */
export function namesIn(routeCase) {
  const names = new Set();
  requestOf(routeCase, new Proxy({}, { get: (_ids, name) => void names.add(name) }));
  return [...names];
}
