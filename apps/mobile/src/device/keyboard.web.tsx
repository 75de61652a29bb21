import type { KeyboardEvent, ReactNode } from 'react';
import type { SkipLinkProps } from './keyboard-props';

const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** Shows only while it has the focus. */
export function SkipLink({ label, to }: SkipLinkProps): ReactNode {
  function skip(): void {
    const controls = document.querySelectorAll<HTMLElement>(`#${to} :is([tabindex="0"], input)`);
    [...controls]
      .find((control) => control.offsetParent && !control.closest('[aria-hidden="true"]'))
      ?.focus();
  }
  return (
    <button
      type="button"
      onClick={skip}
      className="pointer-events-none absolute left-2 top-2 z-50 rounded-input bg-card px-4 py-2.5 font-semibold text-sm text-primary-pressed opacity-0 shadow-floating focus:opacity-100"
    >
      {label}
    </button>
  );
}

function chooseNeighbour(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key];
  const group = event.currentTarget.closest('[role="radiogroup"]');
  if (!step || !group) return;
  event.preventDefault();
  const radios = [...group.querySelectorAll<HTMLElement>('[role="radio"]')];
  const neighbour = radios.at((radios.indexOf(event.currentTarget) + step) % radios.length);
  neighbour?.focus();
  neighbour?.click();
}

/** Props for each radio of a long group, which Tab then crosses in one press and the arrows choose within. */
export function arrowKeyRadio(isTabStop: boolean): object {
  return { tabIndex: isTabStop ? 0 : -1, onKeyDownCapture: chooseNeighbour };
}
