import { requiredContext } from './required-context';

export interface Confirmation {
  title: string;
  message: string;
  /** The action's own name, never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Asks in the root dialog, and resolves to whether the learner went ahead. */
export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const [ConfirmContext, useConfirm] = requiredContext<Confirm>('Confirm');
