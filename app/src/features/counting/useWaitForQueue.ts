import { Unreachable } from '../../data/apiClient';
import { useWorkspace } from '../../data/workspace';
import { UserError } from '../../ui/errorText';
import { strings } from './strings';

/** Makes a function that sends this phone's queue, and throws unless the server now has it all. */
export function useWaitForQueue(): () => Promise<void> {
  const { outbox, sync } = useWorkspace();

  return async () => {
    if (!(await sync())) throw new Unreachable();
    const unposted = await outbox.list(['waiting', 'sent', 'refused']);
    if (unposted.length > 0) throw new UserError(strings.queueNotEmpty);
    const [others] = await outbox.listOthers();
    if (others) throw new UserError(strings.othersQueue(others.userName));
  };
}
