import { useLayoutEffect, type ReactNode } from 'react';
import { useAppNavigation } from './use-navigation';

/** Replaces the route's title, and puts its children at the right of the header. */
export function ScreenHeader({ title, children }: { title?: string; children?: ReactNode }): null {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: title, headerRight: () => children });
    return () => navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [children, navigation, title]);
  return null;
}
