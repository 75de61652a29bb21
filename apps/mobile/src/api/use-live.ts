import type { Topic } from '@roundbook/contract';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

export const useLive = create<{ connected: boolean; hint: { topics: readonly Topic[] } }>(() => ({
  connected: false,
  hint: { topics: [] },
}));

/** Calls back whenever one of the topics may have changed on the server. Queries need no such help. */
export function useLiveTopics(topics: readonly Topic[], onChange: () => void): void {
  const onHint = useEffectEvent((changed: readonly Topic[]) => {
    if (changed.some((topic) => topics.includes(topic))) onChange();
  });
  useEffect(
    () =>
      useLive.subscribe(({ hint }, previous) => {
        if (hint !== previous.hint) onHint(hint.topics);
      }),
    [],
  );
}
