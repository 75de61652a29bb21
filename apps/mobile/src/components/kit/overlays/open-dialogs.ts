import { create } from 'zustand';

/** The browser's open dialogs, the topmost last. */
export const useOpenDialogs = create<HTMLDialogElement[]>(() => []);
