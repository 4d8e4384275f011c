import type { ImportProgress, ImportResult, RowProblem } from '@mizan/domain/api/imports';
import { canImport } from '@mizan/domain/permissions';
import { Refusal, type FieldProblems } from '@mizan/domain/refusals';
import { recordAudit } from '../../changes/audit';
import { commit, createContext, type Context } from '../../context';
import { requirePermission } from '../../db/scope';
import type { Services } from '../../services';
import { checkImport, type Upload } from './checkImport';
import type { ImportRow } from './fields';
import { inBatches } from './inBatches';
import { unpack } from './packedRows';

/** Writes nothing unless every row is valid, and keeps `progress` up to date as it goes. */
export async function runImport(
  services: Services,
  context: Context,
  upload: Upload,
  progress: ImportProgress,
): Promise<ImportResult> {
  const { list, branchId } = upload;
  const checked = await checkImport(context, upload);
  const { rows, created, updated, unchanged, stockKept, problems } = checked.preview;
  if (problems.length > 0) throw new Refusal('importHasBadRows', toFields(problems));

  // First, so that the log also shows an import that is cut short.
  const result = { rows, created, updated, unchanged, stockKept };
  commit(services, context, () =>
    recordAudit(context, `POST /imports/${list}`, '', { branchId, ...result }),
  );

  progress.stage = 'writing';
  progress.rows = rows;
  await inBatches(unpack<ImportRow>(checked.rows), (batch) => {
    // Other requests run between batches, so the user and each row are looked at afresh.
    const current = createContext(services, context.actor.id);
    requirePermission(current, canImport);
    commit(services, current, () => {
      for (const row of batch) {
        const plan = checked.plan(current, row);
        if ('faults' in plan) throw new Refusal('importInterrupted');
        plan.write();
        progress.written += 1;
      }
    });
  });
  return result;
}

function toFields(problems: RowProblem[]): FieldProblems {
  return Object.fromEntries(
    problems.map(({ row, field, code }) => [
      field ? `rows[${row}].${field}` : `rows[${row}]`,
      code,
    ]),
  );
}
