import { clsx } from 'clsx';
import { use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { InView } from '@/api/in-view';

const DOUBLE_TAP_MS = 600;

/** Deaf for a moment as its screen appears: a double tap on the screen before would otherwise end here. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const inView = use(InView);
  const [isListening, setListening] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setListening(inView), inView ? DOUBLE_TAP_MS : 0);
    return () => clearTimeout(timer);
  }, [inView]);

  return <View className={clsx('w-full', !isListening && 'pointer-events-none')}>{children}</View>;
}
