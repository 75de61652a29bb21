import type { MapBounds } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';
import type { IconName } from '@/components/kit';
import type { Tone } from '@/theme';

export interface MapPin {
  id: string;
  position: Position;
  /** Its accessible name. */
  label: string;
  tone: Tone;
  number?: number;
  icon?: IconName;
  /** Adds a red mark. */
  flagged?: boolean;
  /** Draws it smaller, on a map where others matter more. */
  minor?: boolean;
}

/** What each platform's map is asked to draw. */
export interface MapCanvasProps {
  label: string;
  /** The map moves to show this area whenever it is a new object. */
  frame: MapBounds;
  pins: readonly MapPin[];
  routes: readonly Position[][];
  onPinPress?(id: string): void;
  onPlace?(position: Position): void;
}
