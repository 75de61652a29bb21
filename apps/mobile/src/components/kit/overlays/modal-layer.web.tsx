import type { ReactNode, SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';
import type { ModalLayerProps } from './modal-layer';
import { useOpenDialogs } from './open-dialogs';
import { widths } from '@/theme';

function showModal(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  // On a phone, focusing an input would cover half of the sheet with the keyboard.
  const firstInput =
    window.innerWidth < widths.tablet ? null : dialog.querySelector<HTMLElement>('input, textarea');
  (firstInput ?? dialog).focus({ preventScroll: true });
  const stopWatching = useOpenDialogs.subscribe((open) => {
    dialog.ariaHidden = String(open.at(-1) !== dialog);
  });
  useOpenDialogs.setState((open) => [...open, dialog], true);

  return () => {
    stopWatching();
    useOpenDialogs.setState((open) => open.filter((other) => other !== dialog), true);
    dialog.close();
  };
}

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  // The owner may decline to close, so the browser must not do it.
  function askToClose(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return createPortal(
    <dialog
      ref={showModal}
      tabIndex={-1}
      aria-label={label}
      onCancel={askToClose}
      // Browsers let a page refuse `cancel` only once in a row, so Escape is taken before it gets that far.
      onKeyDownCapture={(event) =>
        event.key === 'Escape' && event.currentTarget.contains(event.target as Node) && askToClose(event)
      }
      onClick={(event) => event.stopPropagation()}
      className="flex h-full max-h-none w-full max-w-none flex-col overflow-hidden bg-transparent outline-none backdrop:bg-night/50"
    >
      <div className="absolute inset-0" onClick={askToClose} />
      {children}
    </dialog>,
    document.body,
  );
}
