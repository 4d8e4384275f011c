import { useContext, useState, type ComponentProps, type ReactNode } from 'react';
import { useConfirm } from '../data/useConfirm';
import type { Question } from '../device/Device';
import { GroupAction } from './ActionGroup';
import { Banner } from './Banner';
import { Button } from './Button';
import { Column } from './layout';
import { useAction } from './useAction';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isBusy'> {
  action(): Promise<unknown>;
  /** Asked first, in the phone's own dialog. */
  question?: Question;
}

/** A button whose work takes time and can fail. It shows both. */
export function ActionButton({ action, question, ...button }: Props): ReactNode {
  const confirm = useConfirm();
  const own = useAction();
  const { run } = useContext(GroupAction) ?? own;
  const [isBusy, setIsBusy] = useState(false);

  async function askAndAct(): Promise<void> {
    if (!question || (await confirm(question))) await action();
  }

  function work(): Promise<void> {
    setIsBusy(true);
    return askAndAct().finally(() => setIsBusy(false));
  }

  return (
    <Column gap="sm">
      {own.failure && <Banner tone="danger" text={own.failure} />}
      <Button {...button} isBusy={isBusy} onPress={() => run(work)} />
    </Column>
  );
}
