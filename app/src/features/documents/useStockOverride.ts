import { canOverrideStock } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import type { Question } from '../../device/Device';

type Overridable = <Answer>(write: (overrideStock?: true) => Promise<Answer>) => Promise<Answer>;

export function isStockRefusal(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'insufficientStock';
}

/** Runs a write. If the server refuses it for stock, the owner is asked whether to go ahead. */
export function useStockOverride(question: Question): Overridable {
  const device = useDevice();
  const { user } = useProfile();

  return async (write) => {
    try {
      return await write();
    } catch (error) {
      const mayOverride = isStockRefusal(error) && canOverrideStock(user);
      if (!mayOverride || !(await device.confirm(question))) throw error;
      return write(true);
    }
  };
}
