import type { ComponentProps, ReactNode } from 'react';
import { useConfirm } from '../data/useConfirm';
import type { Question } from '../device/Device';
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
  const { run, isBusy, failure } = useAction();

  async function askAndAct(): Promise<void> {
    if (!question || (await confirm(question))) await action();
  }

  return (
    <Column gap="sm">
      {failure && <Banner tone="danger" text={failure} />}
      <Button {...button} isBusy={isBusy} onPress={() => run(askAndAct)} />
    </Column>
  );
}
