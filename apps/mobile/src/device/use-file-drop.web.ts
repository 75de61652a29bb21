import { useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedDocument } from './pick-spreadsheet';

/** Whether a file is being dragged over the view. */
export function useFileDrop(target: RefObject<View | null>, onDrop: (file: PickedDocument) => void): boolean {
  const [isOver, setIsOver] = useState(false);

  const follow = useEffectEvent((event: DragEvent) => {
    event.preventDefault();
    setIsOver(event.type === 'dragover');
    const file = event.type === 'drop' && event.dataTransfer?.files[0];
    if (file)
      onDrop({
        name: file.name,
        size: file.size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
      });
  });

  // A layout effect, so that the view is never on screen without its listeners.
  useLayoutEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      element.addEventListener(type, (event) => follow(event), { signal: listening.signal });
    return () => listening.abort();
  }, [target]);

  return isOver;
}
