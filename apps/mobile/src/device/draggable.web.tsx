import {
  useLayoutEffect,
  useRef,
  type PointerEvent as ReactPointerEvent,
  type ReactNode,
  type RefObject,
} from 'react';
import { HOLD_TO_DRAG_MS, type DraggableProps } from './draggable-props';

const SLOP_PX = 6;

/** Releasing a drag over the place where it began would also press what is there. */
function swallowNextClick(): void {
  window.addEventListener('click', (event) => event.stopPropagation(), {
    capture: true,
    signal: AbortSignal.timeout(0),
  });
}

/** Listens on the window, so that the drag goes on when what it began on scrolls out of a long list. */
function follow(down: ReactPointerEvent<HTMLElement>, props: RefObject<DraggableProps>): void {
  const start = { x: down.clientX, y: down.clientY };
  const { left, top } = down.currentTarget.getBoundingClientRect();
  const isTouch = down.pointerType === 'touch';
  const listening = new AbortController();
  const options = { signal: listening.signal, passive: false };
  const hold = isTouch ? setTimeout(lift, HOLD_TO_DRAG_MS) : undefined;
  let phase: 'pressed' | 'lifted' | 'cancelled' = 'pressed';

  function lift(): void {
    phase = 'lifted';
    props.current.onLift(start, { x: start.x - left, y: start.y - top });
  }

  function cancel(): void {
    if (phase === 'lifted') props.current.onCancel();
    phase = 'cancelled';
  }

  function stop(): void {
    clearTimeout(hold);
    listening.abort();
  }

  function move({ clientX: x, clientY: y }: PointerEvent): void {
    if (phase === 'pressed' && Math.hypot(x - start.x, y - start.y) > SLOP_PX) (isTouch ? stop : lift)();
    if (phase === 'lifted') props.current.onMove({ x, y });
  }

  function release({ type, clientX: x, clientY: y }: PointerEvent): void {
    stop();
    if (type === 'pointercancel') return cancel();
    if (phase !== 'pressed') swallowNextClick();
    if (phase === 'lifted') props.current.onDrop({ x, y });
  }

  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', release, options);
  window.addEventListener('pointercancel', release, options);
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && cancel(), options);
  for (const type of ['touchmove', 'contextmenu', 'selectstart']) {
    window.addEventListener(
      type,
      (event) => phase === 'lifted' && event.cancelable && event.preventDefault(),
      options,
    );
  }
}

/** A browser lets a touch be kept from scrolling only where a listener was waiting before it began. */
function claimTouches(element: HTMLElement | null): void {
  element?.addEventListener('touchmove', () => {}, { passive: false });
}

export function Draggable(props: DraggableProps): ReactNode {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  return (
    <div
      ref={claimTouches}
      className="flex select-none flex-col"
      onPointerDown={(event) =>
        !props.disabled && event.isPrimary && event.button === 0 && follow(event, latest)
      }
    >
      {props.children}
    </div>
  );
}
