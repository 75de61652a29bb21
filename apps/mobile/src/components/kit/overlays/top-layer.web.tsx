import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Draws above any open sheet, and lets clicks through to what it covers. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div className="fixed inset-x-0 top-0 z-[10000] [&_*]:!pointer-events-none">{children}</div>,
    document.body,
  );
}
