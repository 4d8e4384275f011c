import { Refusal } from '@mizan/domain/refusals';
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
  // Kept until an answer comes, so that trying again after a lost one does not write twice.
  const unansweredKeys = useRef(new Map<string, string>());

  return async <Answer>(method: Write['method'], path: string, body?: object) => {
    const keys = unansweredKeys.current;
    const target = `${method} ${path}`;
    const idempotencyKey = keys.get(target) ?? newId();
    keys.set(target, idempotencyKey);
    try {
      const answer = await workspace.api.write<Answer>({ method, path, body, idempotencyKey });
      keys.delete(target);
      await workspace.refresh();
      return answer;
    } catch (error) {
      if (error instanceof Refusal) keys.delete(target);
      throw error;
    }
  };
}
