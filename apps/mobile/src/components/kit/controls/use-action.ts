import { useRef, useState } from 'react';
import { toast } from '../overlays/toast';

/** Runs a press handler. While one that returns a promise is under way it cannot start again, and its failure is shown. */
export function useAction(action: () => unknown): { run(): void; isRunning: boolean } {
  const [isRunning, setRunning] = useState(false);
  const started = useRef(false);

  function run(): void {
    if (started.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    started.current = true;
    setRunning(true);
    void result.catch(toast.error).finally(() => {
      started.current = false;
      setRunning(false);
    });
  }

  return { run, isRunning };
}
