/** Calls made while the task runs share one further run, which starts when this one ends. */
export function singleFlight(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    if (!next) {
      next = running.then(() => {
        next = null;
        return task();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };
}
