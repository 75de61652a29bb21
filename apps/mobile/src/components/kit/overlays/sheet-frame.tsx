import { useState, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { BottomSheet } from './bottom-sheet';
import { Dialog } from './dialog';
import type { SheetParts } from './sheet-parts';
import { widths } from '@/theme';

function isPhoneWindow(): boolean {
  const { width, height } = Dimensions.get('window');
  return Math.min(width, height) < widths.tablet;
}

/** The frame is chosen once, on opening: changing it on a resize would remount the content and reset its state. */
export function SheetFrame(parts: SheetParts): ReactNode {
  const [isDocked] = useState(isPhoneWindow);
  return isDocked ? <BottomSheet {...parts} /> : <Dialog {...parts} />;
}
