import type { Role } from '@roundbook/domain';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/kit';
import type { TextKey } from '@/i18n';

export interface Route {
  /** With `:name` for a param. Other params travel in the query string. */
  path: string;
  roles: readonly Role[];
  title: TextKey;
  /** For a destination that the menu lists. */
  menu?: { icon: IconName; label?: TextKey; hint?: TextKey };
  /** The destination that the rail marks when this screen was opened by its address. */
  under?: string;
  /** Reads the params that are not text back from an address. */
  parse?: Record<string, (text: string) => unknown>;
  load(): Promise<ComponentType>;
}

export type Routes<Params> = { [Name in keyof Params]?: Route };

export function parseList(text: string): string[] {
  return text.split(',').filter(Boolean);
}
