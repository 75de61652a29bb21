import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Dialog } from './dialog';
import type { SheetParts } from './sheet-parts';
import { widths } from '@/theme';

export function SheetFrame(parts: SheetParts): ReactNode {
  return <Dialog docked={useWindowDimensions().width < widths.tablet} {...parts} />;
}
