import './browser.css';
import type { ReactNode } from 'react';
import type { RootViewProps } from './root-view';
import { colors } from '@/theme';

document.documentElement.style.setProperty('--focus-ring', colors.primary.edge);

export function RootView({ onActivity, children }: RootViewProps): ReactNode {
  return (
    <div
      className="flex min-w-0 flex-1 flex-col bg-night"
      onPointerDownCapture={onActivity}
      onKeyDownCapture={onActivity}
      onWheelCapture={onActivity}
    >
      {children}
    </div>
  );
}
