import { requiredContext } from './required-context';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toaster {
  show(message: string, action?: ToastAction): void;
  showError(error: unknown): void;
}

export const [ToastContext, useToast] = requiredContext<Toaster>('Toast');
