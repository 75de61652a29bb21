import { noop } from '@tanstack/react-query';
import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { Route } from './route';

const loaded = new Map<Route['load'], ComponentType>();

/** Fetches screens ahead of need, so that they open at once, and still do after the connection drops. */
export function preloadScreens(routes: Route[]): void {
  for (const { load } of routes) load().then((screen) => loaded.set(load, screen), noop);
}

/** Does not use Suspense, which keeps a fallback for 300 ms and so would delay the screen's queries. */
export function LazyScreen({ load, fallback }: Pick<Route, 'load'> & { fallback: ReactNode }): ReactNode {
  const [{ screen, error }, setResult] = useState<{ screen?: ComponentType; error?: unknown }>({
    screen: loaded.get(load),
  });

  useEffect(() => {
    if (screen) return;
    load().then(
      (screen) => setResult({ screen }),
      (error: unknown) => setResult({ error }),
    );
  }, [load, screen]);

  if (error) throw error;
  return screen ? createElement(screen) : fallback;
}
