import { useEffect, type ReactNode } from 'react';
import { showUnfinishedToast } from './toast';

/** Nothing is drawn over a modal, so each has its own toasts, and hands one on to the next as it closes. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => showUnfinishedToast, []);
  return children;
}
