import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogState {
  open: (Question & { resolve: (confirmed: boolean) => void }) | null;
}

export const useDialog = create<DialogState>(() => ({ open: null }));

export function answerDialog(confirmed: boolean): void {
  const { open } = useDialog.getState();
  useDialog.setState({ open: null });
  open?.resolve(confirmed);
}

/** Asks a yes-or-no question in the app's own dialog. Dismissing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  answerDialog(false);
  return new Promise((resolve) => useDialog.setState({ open: { ...question, resolve } }));
}
