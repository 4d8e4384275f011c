/** A run that has begun may be past the caller's change, so callers share the one that follows it. */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;

  function start(): Promise<Result> {
    next = undefined;
    return work();
  }

  return () => {
    next ??= running.then(start, start);
    running = next;
    return next;
  };
}
