import type { ReactNode } from 'react';
import { Text } from './text';

/** Shows an element as it is, text or a number as text, and nothing as a dash. */
export function Value({ children, className }: { children: ReactNode; className: string }): ReactNode {
  if (children && typeof children === 'object') return children;
  return (
    <Text tabular className={className}>
      {children || children === 0 ? children : '—'}
    </Text>
  );
}
