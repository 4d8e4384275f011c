import { canOverrideStock } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { useProfile } from '../../data/profile';
import { useConfirm } from '../../data/useConfirm';
import type { Question } from '../../device/Device';

type Overridable = <Answer>(write: (overrideStock?: true) => Promise<Answer>) => Promise<Answer>;

export function isStockRefusal(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'insufficientStock';
}

/** Runs a write. If the server refuses it for stock, the owner is asked whether to go ahead. */
export function useStockOverride(question: Question): Overridable {
  const confirm = useConfirm();
  const { user } = useProfile();

  return async (write) => {
    try {
      return await write();
    } catch (error) {
      const mayOverride = isStockRefusal(error) && canOverrideStock(user);
      if (!mayOverride || !(await confirm(question))) throw error;
      return write(true);
    }
  };
}
