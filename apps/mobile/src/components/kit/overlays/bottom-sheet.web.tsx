import type { ReactNode } from 'react';
import { Dialog } from './dialog';
import type { SheetParts } from './sheet-parts';

export function BottomSheet(parts: SheetParts): ReactNode {
  return <Dialog docked {...parts} />;
}
