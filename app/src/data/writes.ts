import { isFinalRefusal } from '@mizan/domain/refusals';
import { useRef } from 'react';
import type { Write } from './apiClient';
import { isOfflineAtom } from './atoms';
import { newId } from './ids';
import { changePreferences, usePhone } from './phone';
import type { QueuedRecord } from './queuedRecords';
import { submit } from './submit';
import { useWorkspace } from './workspace';

/** For records that can be made offline. They go through the outbox, online too. */
export function useSubmit(): (record: QueuedRecord) => Promise<void> {
  const phone = usePhone();
  const workspace = useWorkspace();

  return async (record) => {
    if ('branchId' in record.body) {
      await changePreferences(phone, { lastBranchId: record.body.branchId });
    }
    await submit(workspace, record, phone.store.get(isOfflineAtom));
    phone.device.signalSuccess();
  };
}

export type Send = <Answer>(
  method: Write['method'],
  path: string,
  body?: object,
) => Promise<Answer>;

/** For writes that need the server. By the time one answers, every list shows its effect. */
export function useSend(): Send {
  const workspace = useWorkspace();
  // Kept until the server says yes or no, so that trying again never writes twice.
  const undecided = useRef(new Map<string, { idempotencyKey: string; attempt: number }>());

  return async <Answer>(method: Write['method'], path: string, body?: object) => {
    const target = `${method} ${path}`;
    const last = undecided.current.get(target) ?? { idempotencyKey: newId(), attempt: 0 };
    const sending = { ...last, attempt: last.attempt + 1 };
    undecided.current.set(target, sending);
    try {
      const answer = await workspace.api.write<Answer>({ method, path, body, ...sending });
      undecided.current.delete(target);
      await workspace.refresh();
      return answer;
    } catch (error) {
      if (isFinalRefusal(error)) undecided.current.delete(target);
      throw error;
    }
  };
}
