import type { ComponentType, ReactNode } from 'react';
import { OfflineStrip } from '@/components/offline-strip';
import { RunningJobBar } from '@/modes/technician/components/running-job-bar';
import { OfflineProvider } from '@/offline';

interface Slots {
  /** Wraps the navigator, and is mounted afresh for each person who signs in. */
  Provider: ComponentType<{ children: ReactNode }>;
  OfflineStrip: ComponentType;
  /** Shown to technicians, under the header of the screen in view. */
  RunningJobBar: ComponentType;
}

export const slots: Slots = { Provider: OfflineProvider, OfflineStrip, RunningJobBar };
