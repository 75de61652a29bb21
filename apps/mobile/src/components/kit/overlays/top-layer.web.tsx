import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useOpenDialogs } from './open-dialogs';

/** Moves into the topmost dialog, outside which nothing is seen or read aloud. Clicks pass through it. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  const [layer] = useState(() => document.createElement('div'));
  const host = useOpenDialogs((open) => open.at(-1) ?? document.body);
  useLayoutEffect(() => {
    host.append(layer);
    return () => layer.remove();
  }, [host, layer]);
  return createPortal(
    <div className="fixed inset-x-0 top-0 z-50 [&_*]:!pointer-events-none">{children}</div>,
    layer,
  );
}
