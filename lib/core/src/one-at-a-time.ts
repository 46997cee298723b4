/**
 * Returns the way to ask for a run of `work`. Runs never overlap, and all who ask during one share
 * the next. So each gets the outcome of a run that began after they asked.
 */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;

  function begin(): Promise<Result> {
    waiting = undefined;
    return work();
  }

  return () => (latest = waiting ??= latest.then(begin, begin));
}
