import { Keyboard } from 'react-native';
import { create } from 'zustand';

type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Confirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Shows the confirmation dialog. Resolves to false when it is cancelled or replaced by another. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...options, resolve } }),
  );
}

export function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useConfirmationStore.getState();
  useConfirmationStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}
