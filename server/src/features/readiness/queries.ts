import type { BranchPhone, Readiness } from '@mizan/domain/api/readiness';
import { canUseBranch } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { listTeam } from '../../changes/audience';
import type { Context } from '../../context';
import { countHeldSales } from '../documents/countHeldSales';
import { phonesOf } from '../users/phones';

export function getReadiness(context: Context, branchId: string): Readiness {
  return {
    heldSales: countHeldSales(context, branchId),
    otherPhones: listOtherPhones(context, branchId),
  };
}

/** A held sale's goods have left and its cash has come in, but the books know of neither. */
export function requireNoHeldSales(context: Context, branchId: string): void {
  if (countHeldSales(context, branchId) > 0) throw new Refusal('salesStillHeld');
}

// A phone that has never synced has no products, and so has sold nothing.
function listOtherPhones(context: Context, branchId: string): BranchPhone[] {
  return listTeam(context)
    .filter((user) => canUseBranch(user, branchId))
    .flatMap(({ id, displayName: userName }) =>
      phonesOf(context, id).flatMap(({ isCurrent, deviceName, lastSyncAt }) =>
        lastSyncAt && !isCurrent ? [{ userName, deviceName, lastSyncAt }] : [],
      ),
    )
    .sort((first, second) => first.lastSyncAt.localeCompare(second.lastSyncAt));
}
