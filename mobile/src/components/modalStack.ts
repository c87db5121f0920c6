import type { ReactNode } from 'react';
import { create } from 'zustand';

interface ModalEntry {
  id: string;
  content: ReactNode;
}

/** The open sheets and dialogs, from the bottom one to the top one. */
export const useModalStack = create<{ modals: ModalEntry[] }>(() => ({ modals: [] }));

/** Replaces the content of modal `id`, or puts the modal on top if it is not open yet. */
export function setModalContent(id: string, content: ReactNode): void {
  useModalStack.setState(({ modals }) => ({
    modals: modals.some((modal) => modal.id === id)
      ? modals.map((modal) => (modal.id === id ? { id, content } : modal))
      : [...modals, { id, content }],
  }));
}

export function removeModal(id: string): void {
  useModalStack.setState(({ modals }) => ({ modals: modals.filter((modal) => modal.id !== id) }));
}
