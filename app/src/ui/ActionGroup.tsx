import { createContext, type ReactNode } from 'react';
import { Banner } from './Banner';
import { Column, Pair } from './layout';
import { useAction, type Action } from './useAction';

export const GroupAction = createContext<Action | undefined>(undefined);

/** Its `ActionButton`s run one at a time, and a failure has the whole width above them. */
export function ActionGroup({ children }: { children: ReactNode }): ReactNode {
  const action = useAction();
  return (
    <Column gap="sm">
      {action.failure && <Banner tone="danger" text={action.failure} />}
      <GroupAction value={action}>{children}</GroupAction>
    </Column>
  );
}

export function ActionPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <ActionGroup>
      <Pair>{children}</Pair>
    </ActionGroup>
  );
}
