import { useCallback, useState } from 'react';

interface PhotoWait {
  /** While it is true, a form that was submitted or left would go without some of its photos. */
  isWaiting: boolean;
  waitFor(adding: Promise<void>): Promise<void>;
}

/** Picked photos take seconds to shrink and store. */
export function usePhotoWait(): PhotoWait {
  const [count, setCount] = useState(0);
  const waitFor = useCallback((adding: Promise<void>) => {
    setCount((before) => before + 1);
    return adding.finally(() => setCount((before) => before - 1));
  }, []);
  return { isWaiting: count > 0, waitFor };
}
