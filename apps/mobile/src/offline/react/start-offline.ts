import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints, type Api, type SessionUser } from '@roundbook/contract';
import { focusManager, noop, onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { openOffline, type Offline } from '../open-offline';
import type { DeviceClock } from '../ports';
import { announceAnswer } from './announce-answer';
import { queriesReading } from '@/api/topics';
import { keptFiles } from '@/device/kept-files';
import { onStoredElsewhere } from '@/device/other-tabs';
import { onSessionEnd } from '@/stores/session';

const clock: DeviceClock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** Opens a person's offline work on this device, and keeps it in step with the app until `stop`. */
export function startOffline(
  user: Pick<SessionUser, 'id' | 'role'>,
  api: Api,
  queryClient: QueryClient,
): { opening: Promise<Offline>; stop(): void } {
  const ports = { api, storage: AsyncStorage, files: keptFiles, clock, newId: randomUUID };
  const opening: Promise<Offline> = openOffline(user, ports, (ops) =>
    whenOpen(({ dispatch }) => {
      void queryClient.invalidateQueries(
        queriesReading(ops.flatMap(({ entity }) => endpoints[entity].changes)),
      );
      ops.filter(({ id }) => !dispatch.isAwaited(id)).forEach(announceAnswer);
    }),
  );

  function whenOpen(act: (offline: Offline) => unknown): Promise<void> {
    return opening.then(act).then(noop, noop);
  }
  const syncIf = (isBack: boolean): void => void (isBack && whenOpen(({ sync }) => sync()));

  const subscriptions = [
    onlineManager.subscribe(syncIf),
    focusManager.subscribe(syncIf),
    onStoredElsewhere((key) => whenOpen(({ reload }) => reload(key))),
    onSessionEnd(({ reason }) =>
      whenOpen(({ close, forgetJobs }) => {
        close();
        return reason !== 'expired' && forgetJobs();
      }),
    ),
  ];
  syncIf(true);

  return {
    opening,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      void whenOpen(({ close }) => close());
    },
  };
}
