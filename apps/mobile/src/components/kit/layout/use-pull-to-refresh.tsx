import type { ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useAction } from '../controls/use-action';

export function usePullToRefresh(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { run, isRunning } = useAction(() => onRefresh?.());
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={isRunning} onRefresh={run} />;
}
