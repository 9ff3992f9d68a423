import { requiredContext } from './required-context';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toaster {
  show(message: string, action?: ToastAction): void;
  showError(error: unknown): void;
  /**
   * Leaves this much of the screen's bottom clear, until the returned function is called. Past half
   * of the window, toasts go to its top edge.
   */
  keepAbove(height: number): () => void;
}

export const [ToastContext, useToast] = requiredContext<Toaster>('Toast');
