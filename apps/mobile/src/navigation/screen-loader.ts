import { noop } from '@tanstack/react-query';
import { createElement, use, type ComponentType, type ReactNode } from 'react';
import type { Route } from './route';

const loading = new Map<Route['load'], Promise<ComponentType>>();
const loaded = new Map<Route['load'], ComponentType>();

function loadScreen(load: Route['load']): Promise<ComponentType> {
  const screen = loading.get(load) ?? load();
  loading.set(load, screen);
  return screen;
}

/** Fetches screens ahead of need, so that they open at once, and still do after the connection drops. */
export function preloadScreens(routes: Route[]): void {
  for (const { load } of routes) load().then((screen) => loaded.set(load, screen), noop);
}

export function LazyScreen({ load }: Pick<Route, 'load'>): ReactNode {
  return createElement(loaded.get(load) ?? use(loadScreen(load)));
}
