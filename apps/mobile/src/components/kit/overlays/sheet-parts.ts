import type { ReactNode } from 'react';

/** What a dialog and a bottom sheet each lay out in their own way. */
export interface SheetParts {
  title: string;
  header: ReactNode;
  footer: ReactNode;
  size: 'narrow' | 'regular' | 'wide';
  tall?: boolean;
  /** May decline to close, after asking. */
  onClose(): void | Promise<void>;
  children: ReactNode;
}
