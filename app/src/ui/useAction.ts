import { useRef, useState } from 'react';
import { errorText } from './errorText';

export interface Action {
  /** Does nothing while an earlier run is still going, so a second tap is harmless. */
  run(work: () => Promise<unknown>): void;
  isRunning(): boolean;
  isBusy: boolean;
  /** Why the last run failed, in Arabic. */
  failure: string | undefined;
}

export function useAction(): Action {
  const running = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  function run(work: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setIsBusy(true);
    setFailure(undefined);
    work()
      .catch((error: unknown) => setFailure(errorText(error)))
      .finally(() => {
        running.current = false;
        setIsBusy(false);
      });
  }

  return { run, isRunning: () => running.current, isBusy, failure };
}
