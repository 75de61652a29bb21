import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollPlaneProps, StickyProps } from './scroll-plane-props';

export function ScrollPlane({
  ref,
  label,
  width,
  height,
  initialOffset,
  onScroll,
  children,
}: ScrollPlaneProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const [start] = useState(initialOffset);
  useImperativeHandle(ref, () => ({ scrollTo: ({ x, y }) => scroller.current?.scrollTo(x, y) }), []);
  useLayoutEffect(() => void scroller.current?.scrollTo(start.x, start.y), [start]);
  return (
    <div
      ref={scroller}
      role="region"
      aria-label={label}
      tabIndex={0}
      className="absolute inset-0 overflow-auto overscroll-contain -outline-offset-2 [overflow-anchor:none] [scroll-padding:6rem_0_0_4rem]"
      onScroll={({ currentTarget }) => onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })}
    >
      <div className="relative flex flex-col" style={{ width, height }}>
        {children}
      </div>
    </div>
  );
}

export function Sticky({ edge, children }: StickyProps): ReactNode {
  return (
    <div className={edge === 'top' ? 'sticky top-0 z-10' : 'sticky left-0 z-10 self-start'}>{children}</div>
  );
}
