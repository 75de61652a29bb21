import type { ReactNode } from 'react';
import { Dialog } from './dialog';
import type { SheetParts } from './sheet-parts';
import { useIsPhone } from '@/hooks';

export function SheetFrame(parts: SheetParts): ReactNode {
  return <Dialog docked={useIsPhone()} {...parts} />;
}
