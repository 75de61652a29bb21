import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedDocument } from './pick-spreadsheet';

/** Whether a file is being dragged over the view, which on a phone it never is. */
export function useFileDrop(
  _target: RefObject<View | null>,
  _onDrop: (file: PickedDocument) => void,
): boolean {
  return false;
}
